import type { Actor } from '@pinweek/contract';
import type { Db } from '../db/database';
import { FROM_READERS_NOTICE, readerAndNotice, requireLive } from './visibility';

/**
 * Checks, records and counts in one statement, since a whole department does this at once.
 * Resolves to whether it counted: a repeat does not, nor do staff, who have no space.
 */
export async function recordEngagement(
  db: Db,
  reader: Actor,
  noticeId: string,
  kind: 'view' | 'download',
): Promise<boolean> {
  const row = await db.first<{ isLive: boolean; counted: boolean }>(
    `WITH notice AS (
       SELECT n.id, is_live(n) AS "isLive" ${FROM_READERS_NOTICE}
     ), recorded AS (
       INSERT INTO engagements AS e (notice_id, user_id, viewed, downloaded, first_view_at)
       SELECT id, $1, $5, $6, CASE WHEN $5 THEN now() END
       FROM notice
       WHERE "isLive" AND $3 IS NOT NULL
       ON CONFLICT (user_id, notice_id) DO UPDATE
       SET viewed = e.viewed OR excluded.viewed,
           downloaded = e.downloaded OR excluded.downloaded,
           first_view_at = coalesce(e.first_view_at, excluded.first_view_at)
       WHERE (excluded.viewed AND NOT e.viewed) OR (excluded.downloaded AND NOT e.downloaded)
       RETURNING 1
     )
     SELECT "isLive", EXISTS (SELECT FROM recorded) AS counted FROM notice`,
    [...readerAndNotice(reader, noticeId), kind === 'view', kind === 'download'],
  );
  return requireLive(row).counted;
}
