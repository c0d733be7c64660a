import { HEARTBEAT_INTERVAL_MS, type ServerEvent } from '@pinweek/contract';
import { device } from '../device';
import { createSignal } from '../utils/signal';
import { TIMEOUT_MS } from './http';

const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 30_000;
const LONGEST_SILENCE_MS = 2.5 * HEARTBEAT_INTERVAL_MS;
const FAILURES_BEFORE_POLLING = 3;

export const serverEvents = createSignal<ServerEvent>();

/** Events sent while the socket was closed are lost, so this is the moment to refetch. */
export const socketOpened = createSignal();

/** The server answers calls but no socket gets through, as on some campus networks. */
export const pollDue = createSignal();

/** Random, so that a department's phones do not all come back at once after a server restart. */
function retryDelay(failures: number): number {
  const typical = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS);
  return typical * (0.25 + 1.5 * Math.random());
}

/** Keeps a socket open until `stop`, with backoff. While it keeps failing, each try calls `poll`. */
export function keepSocketOpen(token: string, poll: () => void) {
  let socket: WebSocket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function connect() {
    hangUp();
    socket = device().openSocket(`${device().apiUrl.replace(/^http/, 'ws')}/events`, token);
    socket.onopen = () => {
      watchForSilence();
      socketOpened.emit();
    };
    socket.onmessage = (message) => {
      // Not on opening: a proxy may accept each socket and drop it at once.
      failures = 0;
      watchForSilence();
      serverEvents.emit(JSON.parse(message.data));
    };
    socket.onclose = retryLater;
    timer = setTimeout(retryLater, TIMEOUT_MS);
  }

  function watchForSilence() {
    clearTimeout(timer);
    timer = setTimeout(retryLater, LONGEST_SILENCE_MS);
  }

  function retryLater() {
    hangUp();
    timer = setTimeout(connect, retryDelay(failures));
    failures += 1;
    if (failures >= FAILURES_BEFORE_POLLING) poll();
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
