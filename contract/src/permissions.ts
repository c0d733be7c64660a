/** Who may do what. The menus offer, and the server allows, exactly what these functions say. */
import type { User } from './account';
import type { SharedComment } from './comment';
import type { Member } from './department';
import type { SharedNotice } from './notice';

export type Actor = Pick<User, 'id' | 'role' | 'departmentId' | 'space'>;

/** Picking "I'm staff" gives no rights: they come from being in a department as staff. */
export function isStaffMember(actor: Actor): boolean {
  return actor.role === 'staff' && actor.departmentId !== null;
}

/** Whether a notice is meant for this person. They can see it while it is also live. */
export function isInAudience(
  actor: Actor,
  notice: Pick<SharedNotice, 'departmentId' | 'spaces'>,
): boolean {
  if (actor.departmentId !== notice.departmentId) return false;
  return isStaffMember(actor) || notice.spaces.some((space) => space === actor.space);
}

export type NoticeAction =
  'edit' | 'postAgain' | 'switchComments' | 'copy' | 'share' | 'download' | 'delete';

/** In menu order, for a notice that the actor can see. */
export function noticeActions(
  actor: Actor,
  notice: Pick<SharedNotice, 'attachment'>,
): NoticeAction[] {
  const reading: NoticeAction[] = notice.attachment
    ? ['copy', 'share', 'download']
    : ['copy', 'share'];
  return isStaffMember(actor)
    ? ['edit', 'postAgain', 'switchComments', ...reading, 'delete']
    : reading;
}

/** A student needs both switches on. Staff can always reply. */
export function canComment(actor: Actor, switches: { notice: boolean; space: boolean }): boolean {
  return isStaffMember(actor) || (switches.notice && switches.space);
}

type CommentFacts = Pick<SharedComment, 'authorId' | 'status'>;

/** For a comment on a notice that the actor can see. */
export function canSeeComment(actor: Actor, comment: CommentFacts): boolean {
  if (comment.status === 'hidden') return isStaffMember(actor) || comment.authorId === actor.id;
  return comment.status === 'visible';
}

export type CommentAction = 'copy' | 'report' | 'hide' | 'restore' | 'delete';

/** In menu order, for a comment that the actor can see. */
export function commentActions(actor: Actor, comment: CommentFacts): CommentAction[] {
  if (isStaffMember(actor))
    return ['copy', comment.status === 'hidden' ? 'restore' : 'hide', 'delete'];
  return comment.authorId === actor.id ? ['copy', 'delete'] : ['copy', 'report'];
}

export type MemberAction = 'move' | 'makeOwner' | 'remove';

/** In menu order, for a member of the actor's own department. */
export function memberActions(
  actor: Actor & Pick<User, 'isOwner'>,
  member: Pick<Member, 'id' | 'role'>,
): MemberAction[] {
  if (!isStaffMember(actor) || member.id === actor.id) return [];
  if (member.role === 'student') return ['move', 'remove'];
  return actor.isOwner ? ['makeOwner', 'remove'] : [];
}
