import {
  isStaffMember,
  type Actor,
  type Comment,
  type CommentPage,
  type NewComment,
  type RemovedComments,
} from '@pinweek/contract';
import type { Db } from '../db/database';
import { LIMIT_TO_A_PAGE, readCursor, toPage } from '../http/paging';
import { COMMENT_COLUMNS } from './columns';

/** The status test is the contract's `canSeeComment`, made here so that every page is full. */
export async function readComments(
  db: Db,
  reader: Actor,
  noticeId: string,
  cursor?: string,
): Promise<CommentPage> {
  const found = await db.rows<Comment>(
    `SELECT ${COMMENT_COLUMNS}
     FROM comments c
     WHERE c.notice_id = $3
       AND (c.status = 'visible' OR (c.status = 'hidden' AND ($2 OR c.author_id = $1)))
       AND (c.created_at, c.id)
         < (coalesce((SELECT created_at FROM comments WHERE id = $4), 'infinity'), $4)
     ORDER BY c.created_at DESC, c.id DESC
     ${LIMIT_TO_A_PAGE}`,
    [reader.id, isStaffMember(reader), noticeId, readCursor(cursor)],
  );
  const { rows, nextCursor } = toPage(found);
  return { comments: rows, nextCursor };
}

export async function readRemovedComments(db: Db, reader: Actor): Promise<RemovedComments> {
  const comments = await db.rows<RemovedComments['comments'][number]>(
    `SELECT c.id, c.notice_id AS "noticeId"
     FROM comments c
     JOIN notices n ON n.id = c.notice_id
     WHERE c.department_id = $3
       AND c.status <> 'visible'
       AND (c.status = 'deleted' OR (NOT $2 AND c.author_id IS DISTINCT FROM $1))
       AND can_see(n, $3, $4)
     ORDER BY c.created_at DESC
     LIMIT 1000`,
    [reader.id, isStaffMember(reader), reader.departmentId, reader.space],
  );
  return { comments };
}

/** Finds it whoever may see it: the caller decides that. */
export function findComment(db: Db, reader: Actor, id: string): Promise<Comment | undefined> {
  return db.first(
    `SELECT ${COMMENT_COLUMNS}
     FROM comments c
     WHERE c.id = $3`,
    [reader.id, isStaffMember(reader), id],
  );
}

/** Resolves to nothing, and changes nothing, if the id is taken. */
export function insertComment(
  db: Db,
  author: Actor,
  noticeId: string,
  { id, text }: NewComment,
): Promise<Comment | undefined> {
  return db.first(
    `INSERT INTO comments AS c (author_id, by_staff, id, notice_id, text)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (id) DO NOTHING
     RETURNING ${COMMENT_COLUMNS}`,
    [author.id, isStaffMember(author), id, noticeId, text],
  );
}

/** The row stays, so that a late repeat of the send cannot bring the comment back. */
export async function eraseComment(db: Db, id: string): Promise<void> {
  await db.run(
    `UPDATE comments
     SET status = 'deleted', text = '', needs_review = false
     WHERE id = $1`,
    [id],
  );
}

export async function spaceAllowsComments(db: Db, member: Actor): Promise<boolean> {
  const found = await db.run(
    `SELECT FROM spaces WHERE department_id = $1 AND space = $2 AND comments_enabled`,
    [member.departmentId, member.space],
  );
  return found > 0;
}
