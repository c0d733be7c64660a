import { SPACES, type Department, type MembershipChange, type Space } from '@pinweek/contract';
import type { Db } from '../db/database';
import { refuse } from '../http/refusal';

export const noSuchDepartment = () => refuse('not_found', 'Department not found.');

export async function getDepartment(db: Db, id: string): Promise<Department> {
  const department = await db.first<Department>(
    `SELECT d.id, d.name, d.owner_id AS "ownerId", d.created_at AS "createdAt",
            ARRAY(
              SELECT id FROM users WHERE department_id = d.id AND space IS NULL ORDER BY joined_at
            ) AS "staffIds",
            (
              SELECT json_object_agg(s.space, json_build_object(
                'commentsEnabled', s.comments_enabled,
                'memberCount',
                (SELECT count(*) FROM users WHERE department_id = d.id AND space = s.space)
              ))
              FROM spaces s
              WHERE s.department_id = d.id
            ) AS spaces
     FROM departments d
     WHERE d.id = $1`,
    [id],
  );
  if (!department) throw noSuchDepartment();
  return department;
}

/** Resolves to the id of the new department, which has its three spaces. */
export async function insertDepartment(tx: Db, name: string, ownerId: string): Promise<string> {
  const { id } = await tx.one<{ id: string }>(
    `INSERT INTO departments (name, owner_id) VALUES ($1, $2) RETURNING id`,
    [name, ownerId],
  );
  await tx.run(`INSERT INTO spaces (department_id, space) SELECT $1, unnest($2::text[])`, [
    id,
    SPACES,
  ]);
  return id;
}

export async function setSpaceComments(
  db: Db,
  departmentId: string,
  space: Space,
  enabled: boolean,
): Promise<void> {
  await db.run(`UPDATE spaces SET comments_enabled = $3 WHERE department_id = $1 AND space = $2`, [
    departmentId,
    space,
    enabled,
  ]);
}

export async function setOwner(
  tx: Db,
  departmentId: string,
  userId: string,
  change: MembershipChange,
): Promise<void> {
  await tx.run(`UPDATE departments SET owner_id = $2 WHERE id = $1`, [departmentId, userId]);
  await tx.run(`UPDATE users SET membership_change = $2 WHERE id = $1`, [userId, change]);
}

/** Its members keep their accounts. The lock keeps anybody from joining while they are let go. */
export async function dissolveDepartment(
  tx: Db,
  id: string,
  change: MembershipChange,
): Promise<void> {
  await tx.run(`SELECT FROM departments WHERE id = $1 FOR UPDATE`, [id]);
  await tx.run(
    `UPDATE users
     SET department_id = NULL, space = NULL, membership_change = $2
     WHERE department_id = $1`,
    [id, change],
  );
  await tx.run(`DELETE FROM departments WHERE id = $1`, [id]);
}
