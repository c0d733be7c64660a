import {
  PAGE_SIZE,
  REPORTS_TO_HIDE,
  type Actor,
  type Comment,
  type Moderation,
} from '@pinweek/contract';
import { COMMENT_COLUMNS } from '../comments/columns';
import type { Db } from '../db/database';

const SELECT_MODERATION_ROWS = `
  SELECT ${COMMENT_COLUMNS}, n.title AS "noticeTitle",
    c.status = 'hidden' AND c.moderated_at IS NULL AS "autoHidden"
  FROM comments c JOIN notices n ON n.id = c.notice_id
  WHERE c.department_id = $3 AND is_live(n)`;

/** One statement, so that the lists and the total agree with each other. */
export function readModeration(db: Db, staff: Actor): Promise<Moderation> {
  return db.one(
    `WITH reported AS NOT MATERIALIZED (
       ${SELECT_MODERATION_ROWS} AND c.needs_review
       ORDER BY c.report_count DESC, c.created_at DESC
     ), most_reported AS (
       SELECT * FROM reported LIMIT ${PAGE_SIZE}
     ), latest AS (
       ${SELECT_MODERATION_ROWS} AND NOT c.needs_review AND c.status <> 'deleted'
       ORDER BY c.created_at DESC
       LIMIT ${PAGE_SIZE}
     )
     SELECT (SELECT coalesce(json_agg(most_reported), '[]') FROM most_reported) AS reported,
            (SELECT count(*)::int FROM reported) AS "reportedTotal",
            (SELECT coalesce(json_agg(latest), '[]') FROM latest) AS latest`,
    [staff.id, true, staff.departmentId],
  );
}

/** Resolves to false if this person has reported the comment before. */
export async function insertReport(
  db: Db,
  commentId: string,
  reporterId: string,
): Promise<boolean> {
  const inserted = await db.run(
    `INSERT INTO comment_reports (comment_id, reporter_id) VALUES ($1, $2) ON CONFLICT DO NOTHING`,
    [commentId, reporterId],
  );
  return inserted > 0;
}

/** Reports never hide what staff wrote, or have chosen to show. Resolves to whether it is hidden. */
export async function hideIfReportedEnough(db: Db, id: string): Promise<boolean> {
  const hidden = await db.run(
    `UPDATE comments
     SET status = 'hidden'
     WHERE id = $1 AND report_count >= $2 AND NOT by_staff AND moderated_at IS NULL`,
    [id, REPORTS_TO_HIDE],
  );
  return hidden > 0;
}

/** Settles any waiting reports too. Resolves to false if there was nothing to decide. */
export async function saveDecision(
  db: Db,
  id: string,
  status: Comment['status'],
): Promise<boolean> {
  const changed = await db.run(
    `UPDATE comments
     SET status = $2, needs_review = false, moderated_at = now()
     WHERE id = $1 AND (status <> $2 OR needs_review)`,
    [id, status],
  );
  return changed > 0;
}
