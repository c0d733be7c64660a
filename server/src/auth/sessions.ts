import type { Actor } from '@pinweek/contract';
import type { Db } from '../db/database';
import { refuse } from '../http/refusal';
import { hashSecret, randomToken } from './secrets';

/** Who is making a request, read afresh for each one. */
export interface Caller extends Actor {
  sessionId: string;
}

const SESSION_IS_CURRENT = `s.last_used_at > now() - interval '180 days'`;

export const signedOut = () => refuse('signed_out', 'Sign in to continue.');

export async function createSession(db: Db, userId: string): Promise<string> {
  const token = randomToken();
  await db.run(`INSERT INTO sessions (token_hash, user_id) VALUES ($1, $2)`, [
    hashSecret(token),
    userId,
  ]);
  return token;
}

/** Last use is written at most once an hour, so that reading the board is no write. */
export async function findCaller(db: Db, authorization = ''): Promise<Caller> {
  const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1];
  if (!token) throw signedOut();

  const caller = await db.first<Caller & { isRenewalDue: boolean }>(
    `SELECT u.id, u.role, u.department_id AS "departmentId", u.space, s.id AS "sessionId",
            s.last_used_at < now() - interval '1 hour' AS "isRenewalDue"
     FROM sessions s
     JOIN users u ON u.id = s.user_id
     WHERE s.token_hash = $1 AND ${SESSION_IS_CURRENT}`,
    [hashSecret(token)],
  );
  if (!caller) throw signedOut();

  if (caller.isRenewalDue) {
    await db.run(`UPDATE sessions SET last_used_at = now() WHERE id = $1`, [caller.sessionId]);
  }
  return caller;
}

export async function deleteSession(db: Db, sessionId: string): Promise<void> {
  await db.run(`DELETE FROM sessions WHERE id = $1`, [sessionId]);
}

export async function deleteLapsedSessions(db: Db): Promise<void> {
  await db.run(`DELETE FROM sessions s WHERE NOT (${SESSION_IS_CURRENT})`);
}
