import { commentListQuerySchema, newCommentSchema } from '@pinweek/contract';
import type { IRouter } from 'express';
import { callerOf } from '../auth/caller';
import type { Context } from '../context';
import { idParam } from '../http/params';
import { limitPerUser } from '../http/rateLimits';
import { findVisibleNotice, lockVisibleNotice } from '../notices/visibility';
import { lockVisibleComment } from './access';
import { deleteComment, postComment } from './commenting';
import { readComments, readRemovedComments } from './queries';

export const COMMENT_LIMIT = {
  limit: 120,
  minutes: 5,
  message: "You've sent a lot of comments in a short time. Wait a few minutes.",
};

export function addCommentRoutes(router: IRouter, { db, countsChanged }: Context): void {
  router.get('/notices/:id/comments', async (req, res) => {
    const reader = callerOf(req);
    const notice = await findVisibleNotice(db, reader, idParam(req));
    const { cursor } = commentListQuerySchema.parse(req.query);
    res.json(await readComments(db, reader, notice.id, cursor));
  });

  router.post('/notices/:id/comments', limitPerUser(COMMENT_LIMIT), async (req, res) => {
    const author = callerOf(req);
    const { comment, isNew } = await db.transaction(async (tx) => {
      const notice = await lockVisibleNotice(tx, author, idParam(req));
      return postComment(tx, author, notice, newCommentSchema.parse(req.body));
    });
    if (isNew) countsChanged(comment.noticeId);
    res.status(isNew ? 201 : 200).json(comment);
  });

  router.get('/comments/removed', async (req, res) => {
    res.json(await readRemovedComments(db, callerOf(req)));
  });

  router.delete('/comments/:id', async (req, res) => {
    const caller = callerOf(req);
    const noticeId = await db.transaction(async (tx) => {
      const comment = await lockVisibleComment(tx, caller, idParam(req));
      await deleteComment(tx, caller, comment);
      return comment.noticeId;
    });
    countsChanged(noticeId);
    res.sendStatus(204);
  });
}
