/** What the phone's system tells the app: the network, the foreground, and links. */
import { EventEmitter } from 'node:events';
import { AppState, Linking, type AppStateStatus } from 'react-native';

const events = new EventEmitter().setMaxListeners(0);
let isConnected = true;

function listen(event: string, listener: (value: never) => void) {
  events.on(event, listener);
  return { remove: () => void events.off(event, listener) };
}

const networkState = () => ({
  type: isConnected ? 'wifi' : 'none',
  isConnected,
  isInternetReachable: isConnected,
});

export const netInfo = {
  configure: jest.fn(),
  fetch: async () => networkState(),
  addEventListener(listener: (state: object) => void) {
    listener(networkState());
    return listen('network', listener).remove;
  },
};

export function tellNetwork(connected: boolean) {
  isConnected = connected;
  events.emit('network', networkState());
}

export function tellAppState(state: AppStateStatus) {
  AppState.currentState = state;
  events.emit('change', state);
}

export function tellLink(url: string) {
  events.emit('url', { url });
}

export function resetSystem() {
  isConnected = true;
  AppState.currentState = 'active';
  AppState.addEventListener = jest.fn(listen);
  Linking.addEventListener = jest.fn(listen);
  Linking.getInitialURL = jest.fn(async () => null);
}
