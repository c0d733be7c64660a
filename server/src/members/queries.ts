import type { Member, MemberListQuery, MemberPage } from '@pinweek/contract';
import type { Db } from '../db/database';
import { searchPatterns } from '../db/searchPatterns';
import { LIMIT_TO_A_PAGE, toPage } from '../http/paging';
import { refuse } from '../http/refusal';
import { memberCursor, readMemberCursor } from './cursor';

const MEMBER_COLUMNS = `
  u.id, u.display_name AS "displayName", u.email, u.phone, u.member_number AS "memberNumber",
  u.role, u.space,
  u.id = (SELECT owner_id FROM departments WHERE id = u.department_id) AS "isOwner"`;

export async function listMembers(
  db: Db,
  departmentId: string,
  query: MemberListQuery,
): Promise<MemberPage> {
  const after = query.cursor ? readMemberCursor(query.cursor) : null;
  const found = await db.rows<Member>(
    `SELECT ${MEMBER_COLUMNS}
     FROM users u
     WHERE u.department_id = $1
       AND coalesce(u.space, 'staff') = $2
       AND matches_all(concat_ws(' ', u.folded_name, u.email, u.folded_numbers), $3)
       AND ($4::text IS NULL OR (u.folded_name, u.id) > ($4, $5))
     ORDER BY u.folded_name, u.id
     ${LIMIT_TO_A_PAGE}`,
    [departmentId, query.group, searchPatterns(query.q), after?.foldedName, after?.id],
  );
  const { rows, nextCursor } = toPage(found, memberCursor);
  return { members: rows, nextCursor };
}

export async function lockMember(tx: Db, departmentId: string, userId: string): Promise<Member> {
  const member = await tx.first<Member>(
    `SELECT ${MEMBER_COLUMNS} FROM users u WHERE u.department_id = $1 AND u.id = $2 FOR UPDATE`,
    [departmentId, userId],
  );
  if (!member) throw refuse('not_found', 'This person is not in the department.');
  return member;
}

export async function isOnStaff(db: Db, departmentId: string, email: string): Promise<boolean> {
  const found = await db.run(
    `SELECT FROM users WHERE department_id = $1 AND email = $2 AND role = 'staff'`,
    [departmentId, email],
  );
  return found > 0;
}

export async function recordRemoval(db: Db, userId: string, departmentId: string): Promise<void> {
  await db.run(
    `INSERT INTO removals (user_id, department_id) VALUES ($1, $2)
     ON CONFLICT (user_id, department_id) DO UPDATE SET removed_at = now()`,
    [userId, departmentId],
  );
}

export async function forgetRemoval(db: Db, userId: string, departmentId: string): Promise<void> {
  await db.run(`DELETE FROM removals WHERE user_id = $1 AND department_id = $2`, [
    userId,
    departmentId,
  ]);
}
