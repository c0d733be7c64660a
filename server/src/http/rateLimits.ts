import type { RequestHandler } from 'express';
import { rateLimit, type Options } from 'express-rate-limit';
import { callerOf } from '../auth/caller';
import { refuse } from './refusal';

interface Limit {
  limit: number;
  minutes: number;
  message: string;
}

/** These limits stop floods, and each server process counts for itself. */
function optionsFor({ limit, minutes, message }: Limit): Partial<Options> {
  return {
    limit,
    windowMs: minutes * 60_000,
    handler: (_req, _res, next) => next(refuse('too_many_requests', message)),
    // Its advice on proxies would go to the console, outside the JSON log.
    validate: false,
  };
}

export function limitPerUser(limit: Limit): RequestHandler {
  return rateLimit({ ...optionsFor(limit), keyGenerator: (req) => callerOf(req).id });
}

/** Leaves room for a lecture hall of 500 behind one campus address, with ten tries each. */
export function limitPerAddress(): RequestHandler {
  const message = 'There have been too many tries from this network. Wait a few minutes.';
  return rateLimit(optionsFor({ limit: 5000, minutes: 10, message }));
}
