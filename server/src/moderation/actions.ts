/** Each action takes a locked comment, and resolves to it as the actor may now see it. */
import type { Actor, Comment } from '@pinweek/contract';
import { requireAction } from '../comments/access';
import type { Db } from '../db/database';
import { announce } from '../realtime/changes';
import { hideIfReportedEnough, insertReport, saveDecision } from './queries';

/** Students hear only of a comment coming or going, never that it was reported or kept. */
function announceModeration(tx: Db, comment: Comment, newStatus: Comment['status']) {
  const { id: commentId, noticeId } = comment;
  const staffOnly = newStatus === comment.status;
  return announce(tx, { type: 'comment.changed', noticeId, commentId, staffOnly });
}

async function decide(tx: Db, comment: Comment, status: Comment['status']): Promise<Comment> {
  const changed = await saveDecision(tx, comment.id, status);
  if (changed) await announceModeration(tx, comment, status);
  return { ...comment, status };
}

export async function report(tx: Db, reporter: Actor, comment: Comment): Promise<Comment> {
  requireAction(reporter, comment, 'report');
  const isNew = await insertReport(tx, comment.id, reporter.id);
  if (!isNew) return comment;

  const isHidden = await hideIfReportedEnough(tx, comment.id);
  const status = isHidden ? 'hidden' : 'visible';
  await announceModeration(tx, comment, status);
  return { ...comment, status, text: isHidden ? '' : comment.text, reportedByMe: true };
}

/** Whoever may hide a visible comment may repeat that, which also confirms an automatic hiding. */
export function hide(tx: Db, actor: Actor, comment: Comment): Promise<Comment> {
  requireAction(actor, { ...comment, status: 'visible' }, 'hide');
  return decide(tx, comment, 'hidden');
}

/** Whoever may restore a hidden comment may repeat that, which also keeps a reported one. */
export function restore(tx: Db, actor: Actor, comment: Comment): Promise<Comment> {
  requireAction(actor, { ...comment, status: 'hidden' }, 'restore');
  return decide(tx, comment, 'visible');
}
