/** What the browser preview needs from the server, and a phone does not. */
import type { IncomingMessage } from 'node:http';
import cors from 'cors';
import { Router } from 'express';

const LOCAL_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
const TOKEN_COOKIE = /(?:^|;\s*)pinweek_preview_token=([\w-]+)/;

/** A browser sends no Bearer header with a socket handshake, or for an image or a player. */
export function acceptCookieAsBearer({ headers }: IncomingMessage): void {
  const token = TOKEN_COOKIE.exec(headers.cookie ?? '')?.[1];
  const isFromAnotherSite = headers.origin && !LOCAL_ORIGIN.test(headers.origin);
  if (token && !isFromAnotherSite) headers.authorization ??= `Bearer ${token}`;
}

export function browserSupport(): Router {
  const router = Router();
  router.use(cors({ origin: LOCAL_ORIGIN, credentials: true, maxAge: 3600 }));
  router.get('/files/:key', (req, res, next) => {
    acceptCookieAsBearer(req);
    res.set('Cross-Origin-Resource-Policy', 'cross-origin');
    next();
  });
  return router;
}
