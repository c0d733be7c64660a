import { pushRegistrationSchema, type MissedPushes } from '@pinweek/contract';
import type { IRouter } from 'express';
import { callerOf } from '../auth/caller';
import type { Context } from '../context';
import { announce } from '../realtime/changes';
import { listMissedPushes, register, unregister } from './queries';

export function addPushRoutes(router: IRouter, { db }: Context): void {
  router.put('/push/registration', async (req, res) => {
    const caller = callerOf(req);
    const { token } = pushRegistrationSchema.parse(req.body);
    await db.transaction(async (tx) => {
      await register(tx, caller.sessionId, token);
      await announce(tx, { type: 'sessions.changed', userId: caller.id });
    });
    res.sendStatus(204);
  });

  router.delete('/push/registration', async (req, res) => {
    const caller = callerOf(req);
    await db.transaction(async (tx) => {
      await unregister(tx, caller.sessionId);
      await announce(tx, { type: 'sessions.changed', userId: caller.id });
    });
    res.sendStatus(204);
  });

  router.get('/push/missed', async (req, res) => {
    const pushes = await listMissedPushes(db, callerOf(req).sessionId);
    res.json({ pushes } satisfies MissedPushes);
  });
}
