/** The contract's notice types, as columns over `notices n`. */

/** Over `uploads`. */
export const ATTACHMENT_COLUMNS = `
  kind, file_key AS "fileKey", '/files/' || file_key AS url, name, size_bytes AS "sizeBytes",
  mime, duration_sec AS "durationSec"`;

export const SHARED_NOTICE_COLUMNS = `
  n.id, n.department_id AS "departmentId", n.spaces, n.author_id AS "authorId",
  author_name((SELECT display_name FROM users WHERE id = n.author_id)) AS "authorName",
  n.title, n.body,
  (
    SELECT row_to_json(file)
    FROM (SELECT ${ATTACHMENT_COLUMNS} FROM uploads WHERE file_key = n.file_key) file
  ) AS attachment,
  n.comments_enabled AS "commentsEnabled", n.status, iso_time(n.created_at) AS "createdAt",
  iso_time(n.expires_at) AS "expiresAt", iso_time(n.edited_at) AS "editedAt",
  n.view_count AS "viewCount", n.download_count AS "downloadCount",
  n.reaction_counts AS "reactionCounts", n.comment_count AS "commentCount"`;

/** The reader's id must be the statement's $1. */
export const NOTICE_COLUMNS = `
  ${SHARED_NOTICE_COLUMNS},
  (SELECT viewed FROM engagements WHERE user_id = $1 AND notice_id = n.id) IS TRUE AS viewed,
  (SELECT emoji FROM reactions WHERE user_id = $1 AND notice_id = n.id) AS "myReaction"`;
