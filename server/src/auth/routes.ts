import { codeRequestSchema, verifyRequestSchema } from '@pinweek/contract';
import type { IRouter } from 'express';
import type { Context } from '../context';
import { limitPerAddress } from '../http/rateLimits';
import { announce } from '../realtime/changes';
import { authenticate, callerOf } from './caller';
import { deleteSession } from './sessions';
import { sendSignInCode, signInWithCode } from './signIn';

export function addAuthRoutes(router: IRouter, context: Context): void {
  const { db } = context;
  const addressLimit = limitPerAddress();

  router.post('/auth/request-code', addressLimit, async (req, res) => {
    const { email } = codeRequestSchema.parse(req.body);
    await sendSignInCode(context, email);
    res.sendStatus(204);
  });

  router.post('/auth/verify', addressLimit, async (req, res) => {
    const { email, code } = verifyRequestSchema.parse(req.body);
    res.json(await signInWithCode(db, email, code));
  });

  router.post('/auth/sign-out', authenticate(db), async (req, res) => {
    const caller = callerOf(req);
    await db.transaction(async (tx) => {
      await deleteSession(tx, caller.sessionId);
      await announce(tx, { type: 'sessions.changed', userId: caller.id });
    });
    res.sendStatus(204);
  });
}
