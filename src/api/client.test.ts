import { createApi } from './createApi';
import { describeError } from './describeError';

const USER = { id: 'user' };
const NEW_TOKENS = {
  status: 200,
  data: { accessToken: 'new', refreshToken: 'next', user: USER },
};

function createError(status, code) {
  return { status, data: { code, message: 'technical text' } };
}

/** A server that accepts only the access token `new`. */
function setUp(refreshResponse = NEW_TOKENS) {
  let tokens = { accessToken: 'old', refreshToken: 'refresh' };
  const context = {
    requests: [],
    session: {
      getTokens: () => tokens,
      setTokens: newTokens => (tokens = newTokens),
      onAuthExpired: jest.fn(),
    },
  };
  function getResponse({ url, headers }) {
    if (url === '/auth/refresh') {
      return refreshResponse;
    }
    return headers.Authorization === 'Bearer new'
      ? { status: 200, data: USER }
      : createError(
          401,
          url === '/auth/login' ? 'invalid_credentials' : 'unauthorized',
        );
  }
  context.api = createApi({
    serverUrl: 'http://server.test',
    getAuthSession: () => context.session,
    adapter: async config => {
      context.requests.push(config);
      return { ...getResponse(config), headers: {}, config };
    },
  });
  return context;
}

test('concurrent 401s share one refresh and are then repeated', async () => {
  const { api, requests } = setUp();
  expect(await Promise.all([api.account.get(), api.account.get()])).toEqual([
    USER,
    USER,
  ]);
  expect(requests.filter(({ url }) => url === '/auth/refresh')).toHaveLength(1);
});

test('a rejected refresh ends the session', async () => {
  const { api, session } = setUp(createError(401, 'invalid_refresh_token'));
  await expect(api.account.get()).rejects.toMatchObject({ status: 401 });
  expect(session.onAuthExpired).toHaveBeenCalledTimes(1);
});

test.each([
  ['a 503', createError(503, 'service_unavailable')],
  ['a portal page with status 200', { status: 200, data: '<html>' }],
  ['a portal page with status 401', { status: 401, data: '<html>' }],
])(
  'a refresh that meets %s keeps the session and its tokens',
  async (_name, response) => {
    const { api, session } = setUp(response);
    await expect(api.account.get()).rejects.toMatchObject({
      isTransient: true,
    });
    expect(session.onAuthExpired).not.toHaveBeenCalled();
    expect(session.getTokens().refreshToken).toBe('refresh');
  },
);

test('a request is repeated only once', async () => {
  const { api, requests } = setUp({
    status: 200,
    data: { ...NEW_TOKENS.data, accessToken: 'other' },
  });
  await expect(api.account.get()).rejects.toMatchObject({
    code: 'unauthorized',
  });
  expect(requests.map(({ url }) => url)).toEqual([
    '/account',
    '/auth/refresh',
    '/account',
  ]);
});

test('a request is not repeated as the next user', async () => {
  const context = setUp();
  const request = context.api.account.get();
  context.session = { getTokens: () => NEW_TOKENS.data };
  await expect(request).rejects.toMatchObject({ code: 'unauthorized' });
});

test('a wrong password starts no refresh', async () => {
  const { api, requests } = setUp();
  await expect(api.auth.logIn({})).rejects.toMatchObject({
    code: 'invalid_credentials',
  });
  expect(requests).toHaveLength(1);
});

test('a request times out after 10 seconds', async () => {
  const { api, requests } = setUp();
  await api.account.get();
  expect(requests[0].timeout).toBe(10_000);
});

test.each(['service_unavailable', 'code_of_a_newer_server'])(
  'the description of %s holds no text from the server',
  async code => {
    const error = await setUp(createError(503, code))
      .api.account.get()
      .catch(reason => reason);
    expect(describeError(error).message).toMatch(/Try again/);
    expect(describeError(error).message).not.toMatch(/technical|_/);
  },
);
