import PhoneWebSocket from 'react-native/Libraries/WebSocket/WebSocket';
import NativeWebSocket from 'react-native/Libraries/WebSocket/NativeWebSocketModule';
import { openSocket } from './openSocket';

test("the token travels in the handshake's header, and not in the address", () => {
  globalThis.WebSocket = PhoneWebSocket;

  openSocket('wss://board.test/events', 'secret');

  const [url, , options] = NativeWebSocket.connect.mock.lastCall;
  expect(url).toBe('wss://board.test/events');
  expect(options.headers).toEqual({ Authorization: 'Bearer secret' });
});
