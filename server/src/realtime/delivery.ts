/** Turns each change into the events that this process's sockets may hear. */
import {
  canSeeComment,
  isInAudience,
  isStaffMember,
  type SharedNotice,
  type Space,
} from '@pinweek/contract';
import type { Db } from '../db/database';
import { findPush } from '../push/queries';
import type { Change } from './changes';
import { send, type Connection, type Connections } from './connections';
import { findListeners, findLiveNotice, findRemovedNotice, findSharedComment } from './queries';

const CLOSED_FOR_SIGN_OUT = 4401;

export function createDelivery(connections: Connections) {
  function audienceOf(notice: Pick<SharedNotice, 'departmentId' | 'spaces'>) {
    const department = connections.inDepartment(notice.departmentId);
    return department.filter(({ listener }) => isInAudience(listener, notice));
  }

  async function noticeCreated(db: Db, noticeId: string) {
    const notice = await findLiveNotice(db, noticeId);
    if (!notice) return;
    const audience = audienceOf(notice);
    send(audience, { type: 'notice.created', notice });

    const phones = audience.filter(
      ({ listener }) => listener.wantsPush && listener.id !== notice.authorId,
    );
    const push = await findPush(db, noticeId);
    if (push) send(phones, { type: 'push', push });
  }

  async function noticeUpdated(db: Db, noticeId: string, formerSpaces: Space[]) {
    const notice = await findLiveNotice(db, noticeId);
    if (notice) send(audienceOf(notice), { type: 'notice.updated', notice });

    // Even if the notice has gone since: its removal reaches only the spaces that it ended with.
    const current = notice ?? (await findRemovedNotice(db, noticeId));
    if (!current) return;
    const formerAudience = audienceOf({ ...current, spaces: formerSpaces });
    const leftOut = formerAudience.filter(({ listener }) => !isInAudience(listener, current));
    send(leftOut, { type: 'notice.removed', noticeId, reason: 'retargeted' });
  }

  async function noticeRemoved(db: Db, noticeId: string) {
    const notice = await findRemovedNotice(db, noticeId);
    if (!notice) return;
    send(audienceOf(notice), { type: 'notice.removed', noticeId, reason: notice.status });
  }

  async function countsChanged(db: Db, noticeId: string) {
    const notice = await findLiveNotice(db, noticeId);
    if (!notice) return;
    const { viewCount, downloadCount, reactionCounts, commentCount } = notice;
    const counts = { viewCount, downloadCount, reactionCounts, commentCount };
    send(audienceOf(notice), { type: 'counts.changed', noticeId, ...counts });
  }

  async function commentChanged(db: Db, noticeId: string, commentId: string, staffOnly = false) {
    const notice = await findLiveNotice(db, noticeId);
    if (!notice) return;
    const comment = (await findSharedComment(db, commentId)) ?? null;
    const seesIt = ({ listener }: Connection) => comment && canSeeComment(listener, comment);

    const audience = audienceOf(notice).filter(
      ({ listener }) => !staffOnly || isStaffMember(listener),
    );
    const readers = audience.filter(seesIt);
    const others = audience.filter((connection) => !seesIt(connection));
    send(readers, { type: 'comment.changed', noticeId, commentId, comment });
    send(others, { type: 'comment.changed', noticeId, commentId, comment: null });
  }

  /** Reads again who is behind these sockets, so that the next change finds their new rights. */
  async function refresh(db: Db, stale: Connection[]) {
    if (stale.length === 0) return;
    const sessionIds = stale.map(({ listener }) => listener.sessionId);
    const listeners = await findListeners(db, sessionIds);
    const bySession = new Map(listeners.map((listener) => [listener.sessionId, listener]));

    for (const connection of stale) {
      const listener = bySession.get(connection.listener.sessionId);
      if (listener) connections.update(connection, listener);
      else connection.socket.close(CLOSED_FOR_SIGN_OUT);
    }
  }

  function accountsChanged(db: Db, affected: Connection[]) {
    send(affected, { type: 'account.changed' });
    return refresh(db, affected);
  }

  return async function deliver(db: Db, change: Change): Promise<void> {
    switch (change.type) {
      case 'notice.created':
        return noticeCreated(db, change.noticeId);
      case 'notice.updated':
        return noticeUpdated(db, change.noticeId, change.formerSpaces);
      case 'notice.removed':
        return noticeRemoved(db, change.noticeId);
      case 'counts.changed':
        return countsChanged(db, change.noticeId);
      case 'comment.changed':
        return commentChanged(db, change.noticeId, change.commentId, change.staffOnly);
      case 'account.changed':
        return accountsChanged(db, connections.ofUser(change.userId));
      case 'sessions.changed':
        return refresh(db, connections.ofUser(change.userId));
      case 'department.changed':
        return send(connections.inDepartment(change.departmentId), { type: 'department.changed' });
      case 'department.deleted':
        return accountsChanged(db, connections.inDepartment(change.departmentId));
    }
  };
}
