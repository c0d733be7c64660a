import {
  canSeeComment,
  commentActions,
  type Actor,
  type Comment,
  type CommentAction,
} from '@pinweek/contract';
import type { Db } from '../db/database';
import { refuse } from '../http/refusal';
import { requireLive } from '../notices/visibility';
import { findComment } from './queries';

/**
 * Every change to a comment holds its notice's lock, as expiry and deletion do. So changes take
 * turns, and none can slip in behind the erasing of a notice.
 */
export async function lockVisibleComment(tx: Db, reader: Actor, id: string): Promise<Comment> {
  const notice = await tx.first<{ isLive: boolean }>(
    `SELECT is_live(n) AS "isLive"
     FROM notices n
     WHERE n.id = (SELECT notice_id FROM comments WHERE id = $1) AND is_in_audience(n, $2, $3)
     FOR NO KEY UPDATE`,
    [id, reader.departmentId, reader.space],
  );
  const comment = await findComment(tx, reader, id);
  if (!notice || !comment || !canSeeComment(reader, comment)) {
    throw refuse('not_found', 'Comment no longer exists');
  }
  requireLive(notice);
  return comment;
}

const NOT_ALLOWED: Record<Exclude<CommentAction, 'copy'>, string> = {
  report: 'Only students can report a comment, and not their own.',
  hide: 'Only staff can hide a comment.',
  restore: 'Only staff can restore a comment.',
  delete: 'Only its author and staff can delete a comment.',
};

export function requireAction(
  actor: Actor,
  comment: Comment,
  action: keyof typeof NOT_ALLOWED,
): void {
  if (!commentActions(actor, comment).includes(action))
    throw refuse('forbidden', NOT_ALLOWED[action]);
}
