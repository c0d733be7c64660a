import { reactionSchema } from '@pinweek/contract';
import type { IRouter } from 'express';
import { callerOf } from '../auth/caller';
import type { Context } from '../context';
import { idParam } from '../http/params';
import { findVisibleNotice } from '../notices/visibility';
import { removeReaction, setReaction } from './queries';

export function addReactionRoutes(router: IRouter, { db, countsChanged }: Context): void {
  router.post('/notices/:id/reactions', async (req, res) => {
    const reader = callerOf(req);
    const noticeId = idParam(req);
    const { emoji } = reactionSchema.parse(req.body);
    const changed = emoji
      ? await setReaction(db, reader, noticeId, emoji)
      : await removeReaction(db, reader, noticeId);
    if (changed) countsChanged(noticeId);
    res.json(await findVisibleNotice(db, reader, noticeId));
  });
}
