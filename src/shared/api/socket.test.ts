import { installDevice } from '../device';
import { keepSocketOpen, serverEvents, socketOpened } from './socket';

let sockets;
let connection;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  sockets = [];
  installDevice({
    apiUrl: 'https://board.example.edu',
    openSocket(url, token) {
      sockets.push({ url, token, close: jest.fn() });
      return sockets.at(-1);
    },
  });
  connection = keepSocketOpen('secret', jest.fn());
});

afterEach(() => {
  connection.stop();
  Math.random.mockRestore();
  jest.useRealTimers();
});

const hearHeartbeat = () => sockets.at(-1).onmessage({ data: '{"type":"heartbeat"}' });

function timeToReconnect() {
  const closedAt = Date.now();
  sockets.at(-1).onclose();
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

test('the token stays out of the address', () => {
  expect(sockets).toMatchObject([{ url: 'wss://board.example.edu/events', token: 'secret' }]);
});

test('a message reaches listeners as an event', () => {
  const listener = jest.fn();
  serverEvents.listen(listener);

  sockets[0].onmessage({ data: '{"type":"account.changed"}' });

  expect(listener).toHaveBeenCalledWith({ type: 'account.changed' });
});

test('the wait doubles with each failure, up to half a minute', () => {
  const waits = Array.from({ length: 6 }, timeToReconnect);

  expect(waits).toEqual([2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
});

test('a socket that hears from the server starts the waits afresh', () => {
  timeToReconnect();
  timeToReconnect();

  hearHeartbeat();

  expect(timeToReconnect()).toBe(2_000);
});

test('a socket that is dropped as soon as it opens goes on backing off', () => {
  timeToReconnect();

  sockets.at(-1).onopen();

  expect(timeToReconnect()).toBe(4_000);
});

test('a handshake that hangs is given up after 15 seconds', () => {
  jest.advanceTimersByTime(15_000);

  expect(sockets[0].close).toHaveBeenCalled();
});

test('phones that lose the server together come back at different times', () => {
  Math.random.mockReturnValue(0);
  const earliest = timeToReconnect();
  hearHeartbeat();
  Math.random.mockReturnValue(1);
  const latest = timeToReconnect();

  expect([earliest, latest]).toEqual([500, 3_500]);
});

test('each reconnect is announced, so that screens refetch', () => {
  const listener = jest.fn();
  socketOpened.listen(listener);

  sockets[0].onopen();
  timeToReconnect();
  sockets[1].onopen();

  expect(listener).toHaveBeenCalledTimes(2);
});

test('a socket that misses its heartbeats is replaced', () => {
  sockets[0].onopen();

  jest.advanceTimersByTime(80_000);

  expect(sockets).toHaveLength(2);
});

test('heartbeats keep a quiet socket open', () => {
  sockets[0].onopen();

  for (let beat = 0; beat < 10; beat += 1) {
    jest.advanceTimersByTime(30_000);
    hearHeartbeat();
  }

  expect(sockets).toHaveLength(1);
});

test('a stopped socket never reconnects', () => {
  sockets[0].onclose();

  connection.stop();
  jest.advanceTimersByTime(600_000);

  expect(sockets).toHaveLength(1);
});
