import { isStaffMember } from '@pinweek/contract';
import type { Request, RequestHandler } from 'express';
import type { Db } from '../db/database';
import { refuse } from '../http/refusal';
import { findCaller, signedOut, type Caller } from './sessions';

declare module 'express-serve-static-core' {
  interface Request {
    caller?: Caller;
  }
}

/** A caller who is in a department. */
export interface MemberCaller extends Caller {
  departmentId: string;
}

/** Every route mounted after this needs a session. */
export function authenticate(db: Db): RequestHandler {
  return async (req, _res, next) => {
    req.caller = await findCaller(db, req.headers.authorization);
    next();
  };
}

export function callerOf(req: Request): Caller {
  if (!req.caller) throw signedOut();
  return req.caller;
}

const isMember = (caller: Caller): caller is MemberCaller => caller.departmentId !== null;

export function requireMember(req: Request): MemberCaller {
  const caller = callerOf(req);
  if (!isMember(caller)) throw refuse('forbidden', 'Join a department first.');
  return caller;
}

/** Where a route names a thing, find it first: outsiders get 404, and only its readers 403. */
export function requireStaff(req: Request): MemberCaller {
  const member = requireMember(req);
  if (!isStaffMember(member)) throw refuse('forbidden', 'Only staff can do this.');
  return member;
}
