import type { SharedComment, SharedNotice } from '@pinweek/contract';
import { SHARED_COMMENT_COLUMNS } from '../comments/columns';
import type { Db } from '../db/database';
import { SHARED_NOTICE_COLUMNS } from '../notices/columns';
import type { Listener } from './connections';

/** Sessions that have ended are left out. */
export function findListeners(db: Db, sessionIds: string[]): Promise<Listener[]> {
  return db.rows(
    `SELECT u.id, u.role, u.department_id AS "departmentId", u.space, s.id AS "sessionId",
            u.push_enabled AND p.session_id IS NOT NULL AS "wantsPush"
     FROM sessions s
     JOIN users u ON u.id = s.user_id
     LEFT JOIN push_registrations p ON p.session_id = s.id
     WHERE s.id = ANY ($1)`,
    [sessionIds],
  );
}

export function findLiveNotice(db: Db, id: string): Promise<SharedNotice | undefined> {
  return db.first(`SELECT ${SHARED_NOTICE_COLUMNS} FROM notices n WHERE n.id = $1 AND is_live(n)`, [
    id,
  ]);
}

interface RemovedNotice extends Pick<SharedNotice, 'departmentId' | 'spaces'> {
  status: 'expired' | 'deleted';
}

export function findRemovedNotice(db: Db, id: string): Promise<RemovedNotice | undefined> {
  return db.first(
    `SELECT department_id AS "departmentId", spaces, status
     FROM notices
     WHERE id = $1 AND status <> 'active'`,
    [id],
  );
}

export function findSharedComment(db: Db, id: string): Promise<SharedComment | undefined> {
  return db.first(`SELECT ${SHARED_COMMENT_COLUMNS} FROM comments c WHERE c.id = $1`, [id]);
}
