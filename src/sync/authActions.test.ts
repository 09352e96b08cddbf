import { PASSWORD } from '../../test/SeededClub';
import { TestDevice } from '../../test/TestDevice';
import { selectAuthStatus } from '../store/selectors/account';
import { createAuthActions } from './authActions';

let device;
let note;
let actions;

beforeEach(async () => {
  device = new TestDevice();
  note = await device.pullNewNote();
  device.saveNote(note.id, { body: 'unsent' });
  actions = createAuthActions(device.dataLayer);
});

function signIn({ email }) {
  return actions.signIn({ email, password: PASSWORD });
}

test('a returning user is ready without a network', async () => {
  device.server.isOffline = true;
  device.restart();
  await device.sync();
  expect(selectAuthStatus(device.state)).toBe('ready');
});

test('a rejected refresh signs the user out', async () => {
  device.server.database.endSignIns(device.user.id);
  await device.sync();
  expect(selectAuthStatus(device.state)).toBe('signedOut');
});

test.each([
  ['a sign-out', async () => actions.signOut()],
  [
    'a loss of the keychain’s key',
    async () => {
      device.storages.secureStorage.remove('v1/credentials');
      device.restart();
      actions = createAuthActions(device.dataLayer);
    },
  ],
  [
    'a rejected refresh',
    async () => {
      device.server.database.endSignIns(device.user.id);
      await device.sync();
    },
  ],
])(
  'after %s the queue is sent at the same user’s next sign-in',
  async (_name, endSession) => {
    await endSession();
    await signIn(device.user);
    await device.sync();
    expect(device.club.listDocuments('note')).toMatchObject([
      { body: 'unsent' },
    ]);
  },
);

test('another user neither sees nor sends the queue', async () => {
  actions.signOut();
  await signIn(device.club.owner);
  await device.sync();
  expect(device.getNote(note.id).body).toBe('');
});

test('a sign-out removes the tokens and the club’s documents', () => {
  actions.signOut();
  expect(device.storages.secureStorage.getAllKeys()).toEqual([]);
  expect(device.storages.cacheStorage.getAllKeys()).toEqual([]);
});

test('a sign-out ends the sign-in on the server', () => {
  actions.signOut();
  expect(device.server.database.signIns.size).toBe(0);
});

test('a response that arrives after a sign-out is not stored', async () => {
  const sync = device.sync();
  actions.signOut();
  await sync;
  expect(device.storages.cacheStorage.getAllKeys()).toEqual([]);
});

test('deleting the account leaves nothing on the device', async () => {
  await actions.deleteAccount();
  expect(
    Object.values(device.storages).flatMap(storage => storage.getAllKeys()),
  ).toEqual([]);
});
