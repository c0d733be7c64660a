import type { Db } from '../db/database';
import { hashSecret } from './secrets';

export const CODE_LIFETIME_MINUTES = 10;
/** How long a lock lasts, and how long a request for a code counts against the address. */
export const LIMIT_MINUTES = 15;

export interface SignInState {
  failedTries: number;
  recentRequests: number;
  /** Zero when the address is not locked. */
  lockedMinutes: number;
}

const hashCode = (email: string, code: string) => hashSecret(`${email} ${code}`);

/** Holds the address's row until the transaction ends, so that parallel tries take turns. */
export function holdSignInState(tx: Db, email: string): Promise<SignInState> {
  return tx.one(
    `INSERT INTO sign_in_codes AS c (email) VALUES ($1)
     ON CONFLICT (email) DO UPDATE
     SET last_used_at = now(),
         requested_at = ARRAY(
           SELECT moment FROM unnest(c.requested_at) moment
           WHERE moment > now() - make_interval(mins => $2)
         )
     RETURNING failed_tries AS "failedTries",
               cardinality(requested_at) AS "recentRequests",
               greatest(ceil(extract(epoch FROM locked_until - clock_timestamp()) / 60), 0)::int
                 AS "lockedMinutes"`,
    [email, LIMIT_MINUTES],
  );
}

export async function countRequest(db: Db, email: string): Promise<void> {
  await db.run(`UPDATE sign_in_codes SET requested_at = now() || requested_at WHERE email = $1`, [
    email,
  ]);
}

export async function uncountRequest(db: Db, email: string): Promise<void> {
  await db.run(`UPDATE sign_in_codes SET requested_at = requested_at[2:] WHERE email = $1`, [
    email,
  ]);
}

export async function replaceCode(db: Db, email: string, code: string): Promise<void> {
  await db.run(
    `UPDATE sign_in_codes
     SET code_hash = $2, expires_at = now() + make_interval(mins => $3)
     WHERE email = $1`,
    [email, hashCode(email, code), CODE_LIFETIME_MINUTES],
  );
}

/** Resolves to whether the code was right. A right code is used up. */
export async function spendCode(db: Db, email: string, code: string): Promise<boolean> {
  const spent = await db.run(
    `UPDATE sign_in_codes
     SET code_hash = NULL, failed_tries = 0
     WHERE email = $1 AND code_hash = $2 AND now() < expires_at`,
    [email, hashCode(email, code)],
  );
  return spent > 0;
}

export async function countFailedTry(db: Db, email: string): Promise<void> {
  await db.run(`UPDATE sign_in_codes SET failed_tries = failed_tries + 1 WHERE email = $1`, [
    email,
  ]);
}

export async function lockAddress(db: Db, email: string): Promise<void> {
  await db.run(
    `UPDATE sign_in_codes
     SET locked_until = now() + make_interval(mins => $2), failed_tries = 0, code_hash = NULL
     WHERE email = $1`,
    [email, LIMIT_MINUTES],
  );
}

/** Mistyped addresses, and those of deleted accounts, are not kept for longer than a day. */
export async function deleteIdleSignInCodes(db: Db): Promise<void> {
  await db.run(`DELETE FROM sign_in_codes WHERE last_used_at < now() - interval '1 day'`);
}
