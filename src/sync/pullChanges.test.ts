import { TestDevice } from '../../test/TestDevice';
import { selectAuthStatus } from '../store/selectors/account';
import { listLiveSummaries } from '../store/selectors/summaries';
import { enqueueSupportMessage } from '../store/thunks/supportOutbox';

let device;

beforeEach(() => {
  device = new TestDevice();
});

async function interruptDownloadAfterOnePage() {
  Array.from({ length: 520 }, () => device.club.createDocument('note'));
  device.adapter = config =>
    config.params.since
      ? Promise.reject(new Error('offline'))
      : device.server.adapter(config);
  await device.sync();
  device.adapter = device.server.adapter;
}

test('a download reports its progress until the last page', async () => {
  await interruptDownloadAfterOnePage();
  expect(selectAuthStatus(device.state)).toBe('downloading');
  expect(device.state.sync.download).toEqual({
    downloadedCount: 500,
    remainingCount: 20,
  });
});

test('an interrupted download continues from its cursor after a restart', async () => {
  await interruptDownloadAfterOnePage();
  device.restart();
  await device.sync();
  expect(device.server.requests).toHaveLength(2);
  expect(listLiveSummaries(device.getSource('note'))).toHaveLength(520);
});

test('a pull with nothing new writes nothing', async () => {
  await device.pullNewNote();
  const writes = Object.values(device.storages).map(storage =>
    jest.spyOn(storage, 'set'),
  );
  await device.sync();
  writes.forEach(write => expect(write).not.toHaveBeenCalled());
});

test('a club that is absent from a pull leaves nothing in the cache', async () => {
  await device.pullNewNote();
  device.club.revoke(device.user);
  await device.sync();
  expect(device.storages.cacheStorage.getAllKeys()).toEqual([
    expect.stringMatching(/cursor$/),
  ]);
});

test('a member who returns before the next pull gets the whole club again', async () => {
  const note = await device.pullNewNote({ body: 'original' });
  device.saveNote(note.id, { body: 'dropped' });
  device.server.respondOnce('PUT /docs', {
    status: 403,
    body: { code: 'membership_revoked', message: '' },
  });
  await device.sync();
  expect(device.getNote(note.id).body).toBe('original');
});

test('a support message written offline is sent after a restart', async () => {
  device.server.isOffline = true;
  device.dispatch(enqueueSupportMessage('How do I export?'));
  await device.sync();
  device.restart();
  device.server.isOffline = false;
  await device.sync();
  expect([...device.server.database.supportMessages.values()]).toMatchObject([
    { body: 'How do I export?' },
  ]);
});
