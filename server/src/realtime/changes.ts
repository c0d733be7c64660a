import type { Space } from '@pinweek/contract';
import type { Db } from '../db/database';

export const CHANGES_CHANNEL = 'pinweek_changes';

/**
 * What server processes tell each other. It holds ids, never content: each process reads what it
 * needs, and works out which of its sockets may hear.
 */
export type Change =
  | { type: 'notice.created'; noticeId: string }
  | { type: 'notice.updated'; noticeId: string; formerSpaces: Space[] }
  | { type: 'notice.removed'; noticeId: string }
  | { type: 'counts.changed'; noticeId: string }
  /** `staffOnly`: its reports changed, and nothing that a student sees. */
  | { type: 'comment.changed'; noticeId: string; commentId: string; staffOnly?: boolean }
  /** The user's profile, membership or invitations changed, or the account was deleted. */
  | { type: 'account.changed'; userId: string }
  /** One of the user's sessions ended, or its push registration changed. */
  | { type: 'sessions.changed'; userId: string }
  | { type: 'department.changed'; departmentId: string }
  | { type: 'department.deleted'; departmentId: string };

/** Call it in the transaction that makes the change: it is then heard exactly if that commits. */
export async function announce(db: Db, change: Change): Promise<void> {
  await db.run(`SELECT pg_notify($1, $2)`, [CHANGES_CHANNEL, JSON.stringify(change)]);
}
