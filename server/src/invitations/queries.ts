import type { Invitation } from '@pinweek/contract';
import type { Db } from '../db/database';

const SELECT_INVITATIONS = `
  SELECT i.id, i.email, d.id AS "departmentId", d.name AS "departmentName",
         owner.display_name AS "ownerName", i.created_at AS "createdAt"
  FROM invitations i
  JOIN departments d ON d.id = i.department_id
  JOIN users owner ON owner.id = d.owner_id`;

export function listInvitationsFrom(db: Db, departmentId: string): Promise<Invitation[]> {
  return db.rows(`${SELECT_INVITATIONS} WHERE d.id = $1 ORDER BY i.created_at DESC`, [
    departmentId,
  ]);
}

export function listInvitationsTo(db: Db, email: string): Promise<Invitation[]> {
  return db.rows(`${SELECT_INVITATIONS} WHERE i.email = $1 ORDER BY i.created_at DESC`, [email]);
}

export function lockInvitation(tx: Db, id: string): Promise<Invitation | undefined> {
  return tx.first(`${SELECT_INVITATIONS} WHERE i.id = $1 FOR UPDATE OF i`, [id]);
}

/** An address that is already invited keeps its invitation. */
export async function insertInvitation(
  tx: Db,
  departmentId: string,
  email: string,
): Promise<Invitation> {
  const { id } = await tx.one<{ id: string }>(
    `INSERT INTO invitations (department_id, email) VALUES ($1, $2)
     ON CONFLICT (department_id, email) DO UPDATE SET created_at = now()
     RETURNING id`,
    [departmentId, email],
  );
  return tx.one(`${SELECT_INVITATIONS} WHERE i.id = $1`, [id]);
}

export async function deleteInvitation(db: Db, id: string): Promise<void> {
  await db.run(`DELETE FROM invitations WHERE id = $1`, [id]);
}

/** The owner, and the invited person if they have an account. */
export function findParties(db: Db, invitation: Invitation): Promise<{ id: string }[]> {
  return db.rows(
    `SELECT owner_id AS id FROM departments WHERE id = $1
     UNION
     SELECT id FROM users WHERE email = $2`,
    [invitation.departmentId, invitation.email],
  );
}
