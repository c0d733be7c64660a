/** What can be done to a comment. Staff act through the queue; students need a connection. */
import { isStaffMember, type Actor, type Comment } from '@pinweek/contract';
import { isOffline } from '../../store/connection';
import { confirm } from '../../store/dialog';
import { showErrorToast, showToast } from '../../store/toast';
import { isGone } from '../api/errors';
import { putComment, removeComment } from '../hooks/comments/commentQueries';
import { t } from '../i18n';
import { enqueue } from '../offline/queue';
import { deleteComment, reportComment } from '../services/comments';

export type CommentOnNotice = Comment & { noticeTitle: string };

function queue(type: 'hideComment' | 'restoreComment' | 'deleteComment', comment: CommentOnNotice) {
  const { id: commentId, authorName, noticeId, noticeTitle } = comment;
  return enqueue({ type, payload: { noticeId, noticeTitle, commentId, authorName } });
}

export async function hide(comment: CommentOnNotice): Promise<void> {
  await queue('hideComment', comment);
  showToast(t('menu.comment.hidden'), {
    label: t('common.undo'),
    onPress: () => queue('restoreComment', comment).catch(showErrorToast),
  });
}

export async function restore(comment: CommentOnNotice): Promise<void> {
  await queue('restoreComment', comment);
  showToast(t('menu.comment.restored'));
}

/** Leaves a reported comment as it stands, hidden or not, and clears it from the reports. */
export async function keep(comment: CommentOnNotice): Promise<void> {
  await queue(comment.status === 'hidden' ? 'hideComment' : 'restoreComment', comment);
  showToast(t('menu.comment.kept'));
}

async function deleteOwn({ id, noticeId }: Comment): Promise<void> {
  try {
    await deleteComment(id);
  } catch (error) {
    if (!isGone(error)) throw error;
  }
  removeComment(noticeId, id);
}

export async function confirmDelete(user: Actor, comment: CommentOnNotice): Promise<void> {
  const isStaff = isStaffMember(user);
  if (!isStaff && isOffline()) return showToast(t('common.offline'));

  const isSure = await confirm({
    icon: 'delete',
    tone: 'red',
    title: t('menu.comment.deleteTitle'),
    message: t('menu.comment.deleteMessage'),
    action: t('common.delete'),
  });
  if (!isSure) return;

  await (isStaff ? queue('deleteComment', comment) : deleteOwn(comment));
  showToast(t('menu.comment.deleted'));
}

export async function confirmReport({ id, noticeId }: Comment): Promise<void> {
  if (isOffline()) return showToast(t('common.offline'));

  const isSure = await confirm({
    icon: 'report',
    tone: 'amber',
    title: t('menu.comment.reportTitle'),
    message: t('menu.comment.reportMessage'),
    action: t('menu.comment.report'),
  });
  if (!isSure) return;

  try {
    const reported = await reportComment(id);
    if (reported.status === 'visible') putComment(reported);
    else removeComment(noticeId, id);
    showToast(t('menu.comment.reportSent'));
  } catch (error) {
    if (isGone(error)) removeComment(noticeId, id);
    throw error;
  }
}
