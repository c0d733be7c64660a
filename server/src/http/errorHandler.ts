import type { RefusalBody } from '@pinweek/contract';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ZodError } from 'zod';
import { isDatabaseOutage, isDeadlock, isMissingReference } from '../db/errors';
import { Refusal, refuse } from './refusal';

/** Express and its body parser mark the caller's mistakes with a 4xx status. */
function statusOf(error: unknown) {
  return error instanceof Error && 'status' in error ? Number(error.status) : 500;
}

export function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError) {
    return refuse('invalid_input', error.issues[0]?.message ?? 'The request is not valid.');
  }
  if (statusOf(error) === 413) return refuse('too_large', 'The request is too large.');
  if (statusOf(error) === 400 && error instanceof SyntaxError) {
    return refuse('invalid_input', 'The request is not valid JSON.');
  }
  if (statusOf(error) < 500) return refuse('invalid_input', "The request couldn't be read.");
  if (isMissingReference(error)) return refuse('not_found', 'That no longer exists.');
  if (isDatabaseOutage(error) || isDeadlock(error)) {
    return refuse('unavailable', 'Pinweek is unavailable just now. Try again in a moment.', error);
  }
  return refuse('server_error', 'Something went wrong on our side. Try again.', error);
}

export function errorHandler(log: Logger): ErrorRequestHandler {
  return (error, req, res, _next) => {
    const { status, code, message, cause } = asRefusal(error);
    if (status >= 500) log.error({ err: cause, method: req.method, path: req.path }, message);
    if (res.headersSent) res.destroy();
    else res.status(status).json({ code, message } satisfies RefusalBody);
  };
}
