import type { Logger } from 'pino';
import type { Db } from '../db/database';
import { announce } from './changes';

const QUIET_MS = 1000;

/**
 * Announces that a notice's counts moved: at once, then at most once a second, and always after
 * the last move. Otherwise 2,000 views with 2,000 sockets open would be four million messages.
 */
export function createCountAnnouncer(db: Db, log: Logger) {
  const quietPeriods = new Map<string, NodeJS.Timeout>();
  const waiting = new Set<string>();
  let isClosed = false;

  async function announceNow(noticeId: string) {
    try {
      await announce(db, { type: 'counts.changed', noticeId });
    } catch (err) {
      log.warn({ err }, 'Counts could not be announced');
      countsChanged(noticeId);
    }
  }

  function countsChanged(noticeId: string) {
    if (isClosed || quietPeriods.has(noticeId)) {
      waiting.add(noticeId);
      return;
    }
    quietPeriods.set(noticeId, setTimeout(endQuietPeriod, QUIET_MS, noticeId));
    void announceNow(noticeId);
  }

  function endQuietPeriod(noticeId: string) {
    quietPeriods.delete(noticeId);
    if (waiting.delete(noticeId)) countsChanged(noticeId);
  }

  /** Sockets on the other servers still need the final counts. */
  async function close() {
    isClosed = true;
    quietPeriods.forEach(clearTimeout);
    await Promise.all([...waiting].map(announceNow));
  }

  return { countsChanged, close };
}
