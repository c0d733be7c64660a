import { STATUS_CODES, type IncomingMessage, type Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { HEARTBEAT_INTERVAL_MS, type ServerEvent } from '@pinweek/contract';
import type { Logger } from 'pino';
import { WebSocketServer, type WebSocket } from 'ws';
import { findCaller, signedOut } from '../auth/sessions';
import type { Context } from '../context';
import { asRefusal } from '../http/errorHandler';
import { refuse } from '../http/refusal';
import { openChangeFeed } from './changeFeed';
import { createConnections, type Listener } from './connections';
import { createDelivery } from './delivery';
import { findListeners } from './queries';

/** Phones only listen, so anything that they send is ignored. */
const MAX_FRAME_BYTES = 1024;
const HEARTBEAT = JSON.stringify({ type: 'heartbeat' } satisfies ServerEvent);

function refuseHandshake(stream: Duplex, error: unknown, log: Logger) {
  const { status, code, message, cause } = asRefusal(error);
  if (cause) log.error({ err: cause, path: '/events' }, message);
  const body = JSON.stringify({ code, message });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json; charset=utf-8',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  stream.end([...head, '', body].join('\r\n'), () => stream.destroy());
}

/**
 * Serves the WebSocket at /events. An open socket has missed nothing: whenever it might have, it
 * is dropped, and the phone refetches as it reconnects.
 */
export async function serveSockets(http: Server, { db, log, settings }: Context) {
  const sockets = new WebSocketServer({ noServer: true, maxPayload: MAX_FRAME_BYTES });
  const connections = createConnections();
  const awaitingPong = new WeakSet<WebSocket>();
  const dropAll = () => sockets.clients.forEach((socket) => socket.terminate());

  const feed = await openChangeFeed({
    databaseUrl: settings.databaseUrl,
    log,
    onChange: createDelivery(connections),
    onGap: dropAll,
  });

  function admit(socket: WebSocket, listener: Listener) {
    const connection = { socket, listener };
    connections.add(connection);
    socket.on('close', () => connections.remove(connection));
    socket.on('pong', () => awaitingPong.delete(socket));
    socket.on('error', (err) => log.debug({ err }, 'A socket broke the protocol'));
  }

  async function shakeHands(req: IncomingMessage, stream: Duplex, head: Buffer) {
    if (req.url?.split('?')[0] !== '/events')
      throw refuse('not_found', 'The socket is at /events.');
    const { sessionId } = await findCaller(db, req.headers.authorization);

    // In turn with the changes, so that none slips between reading the rights and using them.
    await feed.inTurn(async (feedDb) => {
      const [listener] = await findListeners(feedDb, [sessionId]);
      if (!listener) throw signedOut();
      sockets.handleUpgrade(req, stream, head, (socket) => admit(socket, listener));
    });
  }

  function dropBrokenStream(this: Duplex) {
    this.destroy();
  }

  http.on('upgrade', (req, stream, head) => {
    stream.on('error', dropBrokenStream);
    shakeHands(req, stream, head).catch((error) => refuseHandshake(stream, error, log));
  });

  function checkPulse(socket: WebSocket) {
    if (awaitingPong.has(socket)) return socket.terminate();
    awaitingPong.add(socket);
    socket.ping();
    socket.send(HEARTBEAT);
  }

  const heartbeat = setInterval(() => {
    feed.probe();
    sockets.clients.forEach(checkPulse);
  }, HEARTBEAT_INTERVAL_MS);

  return {
    async close() {
      clearInterval(heartbeat);
      await feed.close();
      dropAll();
    },
  };
}
