import { HEARTBEAT_INTERVAL_MS, type ServerEvent } from '@pinweek/contract';
import { device } from '../device';
import { createSignal } from '../utils/signal';

const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 30_000;
const LONGEST_SILENCE_MS = 2.5 * HEARTBEAT_INTERVAL_MS;

export const serverEvents = createSignal<ServerEvent>();

/** Events sent while the socket was closed are lost, so this is the moment to refetch. */
export const socketOpened = createSignal();

/** Random, so that a department's phones do not all come back at once after a server restart. */
function retryDelay(failures: number): number {
  const typical = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS);
  return typical * (0.25 + 1.5 * Math.random());
}

/** Keeps a socket open until `stop`, reconnecting with backoff. */
export function keepSocketOpen(token: string) {
  let socket: WebSocket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function connect() {
    hangUp();
    socket = device().openSocket(`${device().apiUrl.replace(/^http/, 'ws')}/events`, token);
    socket.onopen = () => {
      failures = 0;
      socketOpened.emit();
    };
    socket.onmessage = (message) => {
      watchForSilence();
      serverEvents.emit(JSON.parse(message.data));
    };
    socket.onclose = retryLater;
    watchForSilence();
  }

  function watchForSilence() {
    clearTimeout(timer);
    timer = setTimeout(retryLater, LONGEST_SILENCE_MS);
  }

  function retryLater() {
    hangUp();
    timer = setTimeout(connect, retryDelay(failures));
    failures += 1;
  }

  function hangUp() {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    socket = null;
  }

  connect();
  return { reconnect: connect, stop: hangUp };
}
