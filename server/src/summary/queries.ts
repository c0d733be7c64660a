import { SUMMARY_DAYS, type Actor, type Summary, type TopNotice } from '@pinweek/contract';
import type { Db } from '../db/database';

/** Of one department, or with null of them all. Days and weeks are those of UTC. */
export async function storeSummaries(db: Db, departmentId: string | null): Promise<void> {
  await db.run(
    `WITH period AS (
       SELECT today, today - ($2::int - 1) AS first_day
       FROM (SELECT (now() AT TIME ZONE 'UTC')::date AS today) clock
     )
     INSERT INTO summaries
       (department_id, period_start, weekly_counts, top_notice_ids, total_reactions)
     SELECT d.id, first_day, weekly_counts, coalesce(most_viewed[1:3], '{}'), coalesce(reactions, 0)
     FROM departments d, period,
       LATERAL (
         SELECT array_agg(date_trunc('week', n.created_at AT TIME ZONE 'UTC')) AS weeks_posted,
                array_agg(n.id ORDER BY n.view_count DESC, n.created_at DESC)
                  FILTER (WHERE n.view_count > 0) AS most_viewed,
                sum((SELECT sum(value::int) FROM jsonb_each(n.reaction_counts))) AS reactions
         FROM notices n
         WHERE n.department_id = d.id
           AND n.created_at >= first_day::timestamp AT TIME ZONE 'UTC'
           AND n.status <> 'deleted'
       ) activity,
       LATERAL (
         SELECT array_agg(
                  coalesce(cardinality(array_positions(weeks_posted, week)), 0) ORDER BY week
                ) AS weekly_counts
         FROM generate_series(date_trunc('week', first_day::timestamp), today, '1 week') week
       ) weeks
     WHERE $1::uuid IS NULL OR d.id = $1
     FOR KEY SHARE OF d
     ON CONFLICT (department_id) DO UPDATE
     SET period_start = excluded.period_start, weekly_counts = excluded.weekly_counts,
         top_notice_ids = excluded.top_notice_ids, total_reactions = excluded.total_reactions,
         updated_at = now()`,
    [departmentId, SUMMARY_DAYS],
  );
}

export function findSummary(
  db: Db,
  departmentId: string,
): Promise<Omit<Summary, 'topNotices'> | undefined> {
  return db.first(
    `SELECT department_id AS "departmentId", to_char(period_start, 'YYYY-MM-DD') AS "periodStart",
            weekly_counts AS "weeklyCounts",
            ARRAY(
              SELECT to_char(date_trunc('week', period_start)::date + 7 * week, 'YYYY-MM-DD')
              FROM generate_series(0, cardinality(weekly_counts) - 1) week
            ) AS "weekStarts",
            top_notice_ids AS "topNoticeIds", total_reactions AS "totalReactions",
            updated_at AS "updatedAt"
     FROM summaries
     WHERE department_id = $1`,
    [departmentId],
  );
}

/** As they stand now for this reader, so a notice deleted since the last count drops out. */
export function describeTopNotices(db: Db, reader: Actor, ids: string[]): Promise<TopNotice[]> {
  return db.rows(
    `SELECT n.id, n.view_count AS "viewCount", n.created_at AS "createdAt",
            CASE WHEN can_see(n, $2, $3) THEN n.title END AS title,
            CASE
              WHEN can_see(n, $2, $3) THEN 'open'
              WHEN is_live(n) THEN 'otherSpace'
              ELSE 'expired'
            END AS access
     FROM notices n
     WHERE n.id = ANY ($1) AND n.status <> 'deleted'
     ORDER BY n.view_count DESC, n.created_at DESC`,
    [ids, reader.departmentId, reader.space],
  );
}
