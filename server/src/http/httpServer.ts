import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';

/** Node's own five minutes would cut a large upload on a poor link. Only a stalled one is cut. */
const LONGEST_REQUEST_MS = 3 * 60 * 60_000;
const LONGEST_SILENCE_MS = 60_000;
/** Longer than a proxy's usual 60 s, so that it never reuses a connection that we are closing. */
const KEEP_ALIVE_MS = 65_000;
const SHUTDOWN_GRACE_MS = 8000;

export function createHttpServer(app: RequestListener): Server {
  const timeouts = { keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: LONGEST_REQUEST_MS };
  return createServer(timeouts, app).setTimeout(LONGEST_SILENCE_MS);
}

/** Takes no new connections, and gives the requests under way a few seconds to finish. */
export async function drain(http: Server): Promise<void> {
  const idleSweep = setInterval(() => http.closeIdleConnections(), 50);
  const deadline = setTimeout(() => http.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await once(http.close(), 'close');
  clearInterval(idleSweep);
  clearTimeout(deadline);
}
