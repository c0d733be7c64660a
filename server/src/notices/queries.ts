import { searchableText, type NewNotice, type Notice } from '@pinweek/contract';
import type { Db } from '../db/database';
import { NOTICE_COLUMNS } from './columns';

/** Resolves to false, and changes nothing, if the id is taken. */
export async function insertNotice(db: Db, authorId: string, notice: NewNotice): Promise<boolean> {
  const { id, departmentId, spaces, title, body } = notice;
  const inserted = await db.run(
    `INSERT INTO notices (id, department_id, author_id, spaces, title, body, search_text)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (id) DO NOTHING`,
    [id, departmentId, authorId, spaces, title, body, searchableText(title, body)],
  );
  return inserted > 0;
}

/** Finds it even if it has expired or been deleted. */
export function findOwnNotice(
  db: Db,
  authorId: string,
  { id, departmentId }: NewNotice,
): Promise<Notice | undefined> {
  return db.first(
    `SELECT ${NOTICE_COLUMNS}
     FROM notices n
     WHERE n.author_id = $1 AND n.id = $2 AND n.department_id = $3`,
    [authorId, id, departmentId],
  );
}

/** Stores everything about a notice that staff can change. */
export async function saveNotice(db: Db, notice: Notice): Promise<void> {
  const { id, spaces, title, body, attachment, commentsEnabled, editedAt } = notice;
  const searchText = searchableText(title, body, attachment?.name);
  await db.run(
    `UPDATE notices
     SET spaces = $2, title = $3, body = $4, search_text = $5, file_key = $6,
         comments_enabled = $7, edited_at = $8, first_spaces = coalesce(first_spaces, spaces)
     WHERE id = $1`,
    [id, spaces, title, body, searchText, attachment?.fileKey, commentsEnabled, editedAt],
  );
}

/** Text and comments go. Ids, dates and counts stay for the Summary. */
export async function eraseNotices(
  tx: Db,
  ids: string[],
  status: 'expired' | 'deleted',
): Promise<void> {
  await tx.run(
    `UPDATE notices
     SET status = $2, title = '', body = '', search_text = '', file_key = NULL
     WHERE id = ANY ($1)`,
    [ids, status],
  );
  await tx.run(`DELETE FROM comments WHERE notice_id = ANY ($1)`, [ids]);
}
