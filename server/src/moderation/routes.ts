import type { IRouter } from 'express';
import { callerOf, requireStaff } from '../auth/caller';
import { lockVisibleComment } from '../comments/access';
import type { Context } from '../context';
import { idParam } from '../http/params';
import { hide, report, restore } from './actions';
import { readModeration } from './queries';

export function addModerationRoutes(router: IRouter, { db, countsChanged }: Context): void {
  router.get('/moderation', async (req, res) => {
    res.json(await readModeration(db, requireStaff(req)));
  });

  for (const [name, act] of Object.entries({ report, hide, restore })) {
    router.post(`/comments/:id/${name}`, async (req, res) => {
      const caller = callerOf(req);
      const { before, after } = await db.transaction(async (tx) => {
        const comment = await lockVisibleComment(tx, caller, idParam(req));
        return { before: comment, after: await act(tx, caller, comment) };
      });
      if (after.status !== before.status) countsChanged(after.noticeId);
      res.json(after);
    });
  }
}
