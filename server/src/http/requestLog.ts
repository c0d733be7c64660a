import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** One line a request. Headers, queries and bodies hold tokens, codes and names, and stay out. */
export function requestLog(log: Logger): RequestHandler {
  return (req, res, next) => {
    const { method, path } = req;
    const startedAt = Date.now();
    res.on('finish', () => {
      log.info({ method, path, status: res.statusCode, ms: Date.now() - startedAt }, 'Request');
    });
    next();
  };
}
