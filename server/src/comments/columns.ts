/** The contract's comment types, as columns over `comments c`. */

export const SHARED_COMMENT_COLUMNS = `
  c.id, c.notice_id AS "noticeId", c.author_id AS "authorId",
  author_name((SELECT display_name FROM users WHERE id = c.author_id)) AS "authorName",
  c.by_staff AS "byStaff", c.text, c.status, iso_time(c.created_at) AS "createdAt"`;

/** The reader's id must be the statement's $1, and whether they are staff its $2. */
export const COMMENT_COLUMNS = `
  ${SHARED_COMMENT_COLUMNS},
  c.report_count > 0 AND EXISTS (
    SELECT FROM comment_reports WHERE comment_id = c.id AND reporter_id = $1
  ) AS "reportedByMe",
  CASE WHEN $2 THEN c.report_count ELSE 0 END AS "reportCount"`;
