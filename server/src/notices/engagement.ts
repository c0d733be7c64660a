import type { Actor } from '@pinweek/contract';
import { inBatches } from '../db/batching';
import type { Db } from '../db/database';
import { FROM_READERS_NOTICE, requireLive } from './visibility';

interface Engagement {
  reader: Actor;
  noticeId: string;
  kind: 'view' | 'download';
}

/** Readers from one space have the same rights, so one check and one answer serve them all. */
function batchKey({ reader, noticeId, kind }: Engagement) {
  return `${kind} ${noticeId} ${reader.departmentId} ${reader.space}`;
}

/** Locking the users skips an account that is being deleted, which would fail the whole batch. */
async function recordBatch(db: Db, batch: [Engagement, ...Engagement[]]) {
  const [{ reader, noticeId, kind }] = batch;
  const readerIds = batch.map((engagement) => engagement.reader.id);
  const row = await db.first<{ isLive: boolean; counted: boolean }>(
    `WITH notice AS (
       SELECT n.id, is_live(n) AS "isLive" ${FROM_READERS_NOTICE}
     ), students AS (
       SELECT id FROM users WHERE id = ANY ($1) AND $3 IS NOT NULL ORDER BY id FOR KEY SHARE
     ), recorded AS (
       INSERT INTO engagements AS e (notice_id, user_id, viewed, downloaded, first_view_at)
       SELECT notice.id, students.id, $5, $6, CASE WHEN $5 THEN now() END
       FROM notice, students
       WHERE "isLive"
       ON CONFLICT (user_id, notice_id) DO UPDATE
       SET viewed = e.viewed OR excluded.viewed,
           downloaded = e.downloaded OR excluded.downloaded,
           first_view_at = coalesce(e.first_view_at, excluded.first_view_at)
       WHERE (excluded.viewed AND NOT e.viewed) OR (excluded.downloaded AND NOT e.downloaded)
       RETURNING 1
     )
     SELECT "isLive", EXISTS (SELECT FROM recorded) AS counted FROM notice`,
    [readerIds, reader.departmentId, reader.space, noticeId, kind === 'view', kind === 'download'],
  );
  return requireLive(row).counted;
}

/**
 * A whole department views a notice at once, and every commit holds the notice's row until the
 * disk answers. So views share commits. The recorder resolves once its commit is through, to
 * whether the counts moved: a repeat does not move them, nor do staff, who have no space.
 */
export function createEngagementRecorder(db: Db): (engagement: Engagement) => Promise<boolean> {
  return inBatches((batch) => recordBatch(db, batch), batchKey);
}
