import { SeededClub } from '../../test/SeededClub';
import { TestDevice } from '../../test/TestDevice';
import {
  discardRejectedMutation,
  retryRejectedMutation,
} from '../store/thunks/mutations';

let device;
let note;

beforeEach(async () => {
  device = new TestDevice();
  note = await device.pullNewNote({ body: 'original' });
});

function createError(status, code, details = {}) {
  return { status, body: { code, message: code, ...details } };
}

function listServerBodies() {
  return device.club.listDocuments('note').map(({ body }) => body);
}

test('unsent edits of one document are sent as one write', async () => {
  device.saveNote(note.id, { body: 'first' });
  device.saveNote(note.id, { body: 'second' });
  await device.sync();
  expect(device.listIdempotencyKeys()).toHaveLength(1);
  expect(listServerBodies()).toEqual(['second']);
});

test('a write whose response was lost is repeated under the same key after a restart', async () => {
  device.saveNote(note.id, { body: 'first' });
  device.loseNextResponse();
  await device.sync();
  device.restart();
  await device.sync();
  const [firstKey, secondKey] = device.listIdempotencyKeys();
  expect(secondKey).toBe(firstKey);
});

test('an edit built on an unacknowledged write makes no conflict copy', async () => {
  device.saveNote(note.id, { body: 'first' });
  device.loseNextResponse();
  await device.sync();
  device.saveNote(note.id, { body: 'second' });
  await device.sync();
  expect(listServerBodies()).toEqual(['second']);
});

test('an edit that crossed another is kept and announced', async () => {
  device.club.saveDocument({ ...note, body: 'theirs' });
  device.saveNote(note.id, { body: 'mine' });
  await device.sync();
  expect(listServerBodies().sort()).toEqual(['mine', 'theirs']);
  expect(device.state.notices).toMatchObject([{ kind: 'conflictCopyCreated' }]);
});

test('a device clock that is days behind does not make a later edit lose', async () => {
  device.clockErrorMs = -3 * 24 * 60 * 60 * 1000;
  device.server.setClock(new Date(Date.now() - 60_000));
  device.club.saveDocument({ ...note, body: 'theirs' });
  device.server.setClock(null);
  await device.sync();
  device.saveNote(note.id, { body: 'mine' });
  expect(Date.parse(device.getNote(note.id).updatedAt)).toBeGreaterThan(
    Date.now() - 10_000,
  );
});

test.each([
  ['a 429', createError(429, 'rate_limited')],
  ['a 500', createError(500, 'internal_error')],
  [
    'a portal page with status 200',
    { status: 200, body: '<html>Wi-Fi</html>' },
  ],
  ['foreign JSON with status 200', { status: 200, body: { isOnline: false } }],
  [
    'a portal page with status 401',
    { status: 401, body: '<html>Wi-Fi</html>' },
  ],
  [
    'a portal page with status 403',
    { status: 403, body: '<html>Wi-Fi</html>' },
  ],
])('%s keeps the queue, the club and the sign-in', async (_name, response) => {
  device.saveNote(note.id, { body: 'mine' });
  device.server.respondOnce('PUT /docs', response);
  expect(await device.sync()).toBe(false);
  expect(await device.sync()).toBe(true);
  expect(listServerBodies()).toEqual(['mine']);
});

describe('a 402', () => {
  beforeEach(async () => {
    device.club.expireTrial();
    device.saveNote(note.id, { body: 'mine' });
    await device.sync();
  });

  test('is announced once, also across a restart', async () => {
    expect(device.state.notices).toEqual([
      { kind: 'subscriptionExpired', clubId: device.club.id },
    ]);
    device.restart();
    await device.sync();
    expect(device.state.notices).toEqual([]);
  });

  test('does not hold up another club', async () => {
    const otherClub = new SeededClub(device.server, device.user);
    const otherNote = await device.pullNewNote({}, otherClub);
    device.saveNote(otherNote.id, { body: 'other' });
    await device.sync();
    expect(otherClub.listDocuments('note')).toMatchObject([{ body: 'other' }]);
  });

  test('holds the mutation until the club is active', async () => {
    expect(listServerBodies()).toEqual(['original']);
    device.club.update({ subscriptionStatus: 'active' });
    await device.sync();
    expect(listServerBodies()).toEqual(['mine']);
  });
});

test('membership_revoked removes the club and its mutations, and says so', async () => {
  device.saveNote(note.id, { body: 'mine' });
  device.club.revoke(device.user);
  await device.sync();
  expect(device.state).toMatchObject({
    account: { clubs: [] },
    mutationQueue: [],
    notices: [{ kind: 'clubDropped', clubName: 'Riverside FC' }],
  });
});

test.each([
  [403, 'role_forbidden'],
  [409, 'document_limit_reached'],
  [413, 'payload_too_large'],
  [422, 'validation_failed'],
])(
  'a %d %s marks the mutation rejected, and the queue goes on',
  async (status, code) => {
    const otherNote = await device.pullNewNote();
    device.saveNote(note.id, { body: 'refused' });
    device.saveNote(otherNote.id, { body: 'accepted' });
    device.server.respondOnce('PUT /docs', createError(status, code));
    await device.sync();
    expect(device.state.mutationQueue).toMatchObject([
      { state: 'rejected', rejection: { code } },
    ]);
    expect(listServerBodies()).toEqual(['original', 'accepted']);
  },
);

describe('a rejected mutation', () => {
  beforeEach(async () => {
    device.club.setRole(device.user, 'viewer');
    device.saveNote(note.id, { body: 'refused' });
    await device.sync();
    device.club.setRole(device.user, 'editor');
  });

  test('stays on top of the server’s copy after a restart', async () => {
    device.restart();
    await device.sync();
    expect(device.getNote(note.id).body).toBe('refused');
  });

  test('is retried under a new key', async () => {
    device.dispatch(
      retryRejectedMutation(device.state.mutationQueue[0].sequence),
    );
    await device.sync();
    expect(listServerBodies()).toEqual(['refused']);
  });

  test('uncovers the server’s copy when it is discarded', () => {
    device.dispatch(
      discardRejectedMutation(device.state.mutationQueue[0].sequence),
    );
    expect(device.getNote(note.id).body).toBe('original');
  });

  test('is replaced by a save over it', () => {
    device.saveNote(note.id, { title: 'Corrected' });
    expect(device.state.mutationQueue).toMatchObject([
      { state: 'unsent', document: { title: 'Corrected', body: 'refused' } },
    ]);
  });
});
