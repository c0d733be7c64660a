import type { SharedComment } from './comment';
import type { NoticeCounts, SharedNotice } from './notice';
import type { Push } from './push';

/** Why a notice left a reader's board. `retargeted`: an edit took it out of their space. */
export type RemovalReason = 'deleted' | 'expired' | 'retargeted';

/** What the `/events` socket sends. A socket hears only what its user may see. */
export type ServerEvent =
  | { type: 'notice.created'; notice: SharedNotice }
  | { type: 'notice.updated'; notice: SharedNotice }
  | { type: 'notice.removed'; noticeId: string; reason: RemovalReason }
  | ({ type: 'counts.changed'; noticeId: string } & NoticeCounts)
  /** `comment` is null when it was deleted, or hidden from this user. */
  | { type: 'comment.changed'; noticeId: string; commentId: string; comment: SharedComment | null }
  /** The user's own profile, membership or invitations changed. */
  | { type: 'account.changed' }
  /** A space's comment switch or code, the staff or the owner changed. */
  | { type: 'department.changed' }
  | { type: 'push'; push: Push }
  | { type: 'heartbeat' };

/** Phones cannot see WebSocket pings, so the server also sends a heartbeat event this often. */
export const HEARTBEAT_INTERVAL_MS = 30_000;
