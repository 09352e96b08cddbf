import { LiveUpdates } from './LiveUpdates';

let sockets;
let requestSync;
let liveUpdates;

beforeEach(async () => {
  jest.useFakeTimers();
  sockets = [];
  globalThis.WebSocket = function FakeWebSocket(url) {
    Object.assign(this, { url, send: jest.fn(), close: () => this.onclose() });
    sockets.push(this);
  };
  requestSync = jest.fn(async () => true);
  liveUpdates = new LiveUpdates({
    serverUrl: 'https://server.test',
    getAccessToken: () => 'access',
    requestSync,
  });
  liveUpdates.connect();
  await jest.advanceTimersByTimeAsync(0);
  requestSync.mockClear();
});

afterEach(() => jest.useRealTimers());

test('the token goes in the first message and not in the URL', () => {
  sockets[0].onopen();
  expect(sockets[0].url).toBe('wss://server.test/ws');
  expect(sockets[0].send).toHaveBeenCalledWith('{"accessToken":"access"}');
});

test('a message starts a sync', () => {
  sockets[0].onmessage();
  expect(requestSync).toHaveBeenCalledTimes(1);
});

test('a closed socket is reopened after a delay', async () => {
  sockets[0].close();
  await jest.advanceTimersByTimeAsync(400);
  expect(sockets).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(600);
  expect(sockets).toHaveLength(2);
});

test('no socket is opened while the server is unreachable', async () => {
  requestSync.mockResolvedValue(false);
  sockets[0].close();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(sockets).toHaveLength(1);
});

test('a disconnected socket stays closed', async () => {
  liveUpdates.disconnect();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(sockets).toHaveLength(1);
});
