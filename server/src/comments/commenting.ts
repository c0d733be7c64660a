import {
  canComment,
  type Actor,
  type Comment,
  type NewComment,
  type Notice,
} from '@pinweek/contract';
import type { Db } from '../db/database';
import { refuse } from '../http/refusal';
import { announce } from '../realtime/changes';
import { requireAction } from './access';
import { eraseComment, findComment, insertComment, spaceAllowsComments } from './queries';

/** Lock the notice first. A repeat changes nothing, and gives the comment as it now stands. */
export async function postComment(
  tx: Db,
  author: Actor,
  notice: Notice,
  draft: NewComment,
): Promise<{ comment: Comment; isNew: boolean }> {
  const earlier = await findComment(tx, author, draft.id);
  if (earlier?.authorId === author.id && earlier.noticeId === notice.id) {
    return { comment: earlier, isNew: false };
  }

  const switches = { notice: notice.commentsEnabled, space: await spaceAllowsComments(tx, author) };
  if (!canComment(author, switches)) throw refuse('comments_off', 'Comments are off');

  const comment = await insertComment(tx, author, notice.id, draft);
  if (!comment) throw refuse('conflict', 'Another comment already has this id.');
  await announce(tx, { type: 'comment.changed', noticeId: notice.id, commentId: comment.id });
  return { comment, isNew: true };
}

/** Lock the comment first. */
export async function deleteComment(tx: Db, actor: Actor, comment: Comment): Promise<void> {
  requireAction(actor, comment, 'delete');
  await eraseComment(tx, comment.id);
  await announce(tx, {
    type: 'comment.changed',
    noticeId: comment.noticeId,
    commentId: comment.id,
  });
}
