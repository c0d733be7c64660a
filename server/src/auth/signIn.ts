import type { SignIn } from '@pinweek/contract';
import { findOrCreateUser } from '../account/queries';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { refuse } from '../http/refusal';
import { sendOrRefuse, type Mail } from '../mail/mailer';
import {
  CODE_LIFETIME_MINUTES,
  countFailedTry,
  countRequest,
  holdSignInState,
  LIMIT_MINUTES,
  lockAddress,
  replaceCode,
  spendCode,
  uncountRequest,
  type SignInState,
} from './codeQueries';
import { createSession } from './sessions';

const MAX_CODE_REQUESTS = 5;
const MAX_FAILED_TRIES = 5;

function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: `${code} is your Pinweek code`,
    text:
      `Your Pinweek sign-in code is ${code}\n\n` +
      `It works once, for ${CODE_LIFETIME_MINUTES} minutes.\n` +
      `If you didn't ask for it, you can ignore this email.\n`,
  };
}

function refuseIfLocked({ lockedMinutes }: SignInState) {
  if (lockedMinutes === 0) return;
  const wait = lockedMinutes === 1 ? 'a minute' : `${lockedMinutes} minutes`;
  throw refuse('too_many_requests', `Too many wrong codes. Try again in ${wait}.`);
}

/** A mail that cannot be sent changes nothing: the last code stands, and the request is free. */
export async function sendSignInCode(
  { db, mailer, newSignInCode }: Context,
  email: string,
): Promise<void> {
  await db.transaction(async (tx) => {
    const state = await holdSignInState(tx, email);
    refuseIfLocked(state);
    if (state.recentRequests >= MAX_CODE_REQUESTS) {
      throw refuse(
        'too_many_requests',
        `Too many codes were asked for. Use the last one, or try again in ${LIMIT_MINUTES} minutes.`,
      );
    }
    await countRequest(tx, email);
  });

  const code = newSignInCode(email);
  try {
    await sendOrRefuse(mailer, codeMail(email, code));
  } catch (refusal) {
    await uncountRequest(db, email);
    throw refusal;
  }
  await replaceCode(db, email, code);
}

export async function signInWithCode(db: Database, email: string, code: string): Promise<SignIn> {
  const signIn = await db.transaction(async (tx) => {
    const state = await holdSignInState(tx, email);
    refuseIfLocked(state);

    if (await spendCode(tx, email, code)) {
      const user = await findOrCreateUser(tx, email);
      return { token: await createSession(tx, user.id), user };
    }

    if (state.failedTries + 1 < MAX_FAILED_TRIES) await countFailedTry(tx, email);
    else await lockAddress(tx, email);
    return null;
  });

  // Thrown out here, since a throw in the transaction would undo the counting of the try.
  if (!signIn) throw refuse('wrong_code', 'That code is wrong or has expired.');
  return signIn;
}
