import { createApi } from '../../src/api/createApi';
import { seedDemoClub } from './seedDemoClub';
import { ADMIN_LOGIN, TEST_LOGINS } from './testLogins';

const serverUrl = process.env.TEST_SERVER_URL;

async function pullAs({ email, password }) {
  const tokens = await createApi({
    serverUrl,
    getAuthSession: () => undefined,
  }).auth.logIn({ email, password });
  const session = { getTokens: () => tokens };
  return createApi({
    serverUrl,
    getAuthSession: () => session,
  }).documents.pull();
}

beforeAll(() => seedDemoClub(serverUrl), 120_000);

test.each(TEST_LOGINS)(
  'the $role login has that role in the club',
  async login => {
    const { user, memberships } = await pullAs(login);
    expect(memberships.find(({ userId }) => userId === user.id)).toMatchObject({
      role: login.role,
      status: 'active',
    });
  },
);

test('the club has documents of every type', async () => {
  const { documents } = await pullAs(ADMIN_LOGIN);
  expect(new Set(documents.map(document => document.documentType))).toEqual(
    new Set(['exercise', 'session', 'matchSetup', 'event', 'note', 'team']),
  );
});

test('a second run changes no document', async () => {
  const { documents } = await pullAs(ADMIN_LOGIN);
  await seedDemoClub(serverUrl);
  expect((await pullAs(ADMIN_LOGIN)).documents).toEqual(documents);
});
