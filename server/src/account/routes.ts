import { profileChangesSchema } from '@pinweek/contract';
import type { IRouter } from 'express';
import { callerOf } from '../auth/caller';
import type { Context } from '../context';
import { deleteAccount } from './deletion';
import { changeProfile } from './profile';
import { getUser } from './queries';

export function addAccountRoutes(router: IRouter, { db, countsChanged }: Context): void {
  router.get('/me', async (req, res) => {
    res.json(await getUser(db, callerOf(req).id));
  });

  router.patch('/me', async (req, res) => {
    const changes = profileChangesSchema.parse(req.body);
    const user = await db.transaction((tx) => changeProfile(tx, callerOf(req).id, changes));
    res.json(user);
  });

  router.delete('/me', async (req, res) => {
    const recountedNoticeIds = await db.transaction((tx) => deleteAccount(tx, callerOf(req).id));
    recountedNoticeIds.forEach(countsChanged);
    res.sendStatus(204);
  });
}
