import type { IncomingMessage } from 'node:http';

const LOOPBACK = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

/** The dev server listens to the whole network, for phones. Its dev routes do not. */
export const isFromThisComputer = ({ socket }: IncomingMessage) =>
  LOOPBACK.includes(socket.remoteAddress ?? '');
