import type { Comment, Department, Notice } from '@pinweek/contract';
import { isGone } from '../../api/errors';
import { deleteComment, hideComment, restoreComment } from '../../services/comments';
import { setSpaceComments } from '../../services/departments';
import { createNotice, deleteNotice, updateNotice } from '../../services/notices';
import type { PendingAction } from './actions';

/** How an action's target stands on the server afterwards. */
export type Outcome =
  | { kind: 'notice'; notice: Notice }
  | { kind: 'noticeGone'; noticeId: string }
  | { kind: 'comment'; comment: Comment }
  | { kind: 'commentGone'; noticeId: string; commentId: string }
  | { kind: 'department'; department: Department };

function gone({ noticeId, commentId }: { noticeId: string; commentId?: string }): Outcome {
  return commentId
    ? { kind: 'commentGone', noticeId, commentId }
    : { kind: 'noticeGone', noticeId };
}

async function call({ type, payload, departmentId, fileKey }: PendingAction): Promise<Outcome> {
  switch (type) {
    case 'createNotice': {
      const { noticeId: id, title, body, spaces } = payload;
      const notice = await createNotice({ id, departmentId, title, body, spaces, fileKey });
      // A repeat succeeds even if a colleague has deleted the notice since.
      return notice.status === 'active' ? { kind: 'notice', notice } : gone(payload);
    }
    case 'editNotice': {
      const { file, ...text } = payload.changes;
      const changes = file === undefined ? text : { ...text, fileKey };
      return { kind: 'notice', notice: await updateNotice(payload.noticeId, changes) };
    }
    case 'deleteNotice':
      await deleteNotice(payload.noticeId);
      return gone(payload);
    case 'hideComment':
      return { kind: 'comment', comment: await hideComment(payload.commentId) };
    case 'restoreComment':
      return { kind: 'comment', comment: await restoreComment(payload.commentId) };
    case 'deleteComment':
      await deleteComment(payload.commentId);
      return gone(payload);
    case 'toggleComments': {
      const { commentsEnabled } = payload;
      if ('space' in payload) {
        const department = await setSpaceComments(departmentId, payload.space, commentsEnabled);
        return { kind: 'department', department };
      }
      return { kind: 'notice', notice: await updateNotice(payload.noticeId, { commentsEnabled }) };
    }
  }
}

/** Makes an action's call. It is dropped if its target has gone, unless that is what it asked for. */
export async function send(
  action: PendingAction,
): Promise<{ outcome: Outcome; isDropped: boolean }> {
  try {
    return { outcome: await call(action), isDropped: false };
  } catch (error) {
    const { type, payload } = action;
    if (!isGone(error) || type === 'createNotice' || 'space' in payload) throw error;
    const isDelete = type === 'deleteNotice' || type === 'deleteComment';
    return { outcome: gone(payload), isDropped: !isDelete };
  }
}
