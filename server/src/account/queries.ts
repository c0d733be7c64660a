import type { User } from '@pinweek/contract';
import { signedOut } from '../auth/sessions';
import type { Db } from '../db/database';

/** For the caller's own account: if it has just been deleted, they are signed out. */
export async function getUser(db: Db, id: string): Promise<User> {
  const user = await db.first<User>(
    `SELECT u.id, u.email, u.display_name AS "displayName", u.role,
            u.department_id AS "departmentId", d.name AS "departmentName", u.space,
            (d.owner_id = u.id) IS TRUE AS "isOwner", u.push_enabled AS "pushEnabled",
            u.phone, u.member_number AS "memberNumber",
            u.membership_change AS "membershipChange", u.created_at AS "createdAt"
     FROM users u
     LEFT JOIN departments d ON d.id = u.department_id
     WHERE u.id = $1`,
    [id],
  );
  if (!user) throw signedOut();
  return user;
}

/** Nobody else can change the user, or make them an owner, until the transaction ends. */
export async function lockUser(tx: Db, id: string): Promise<User> {
  await tx.run(`SELECT FROM users WHERE id = $1 FOR UPDATE`, [id]);
  return getUser(tx, id);
}

export async function findOrCreateUser(db: Db, email: string): Promise<User> {
  await db.run(`INSERT INTO users (email) VALUES ($1) ON CONFLICT DO NOTHING`, [email]);
  const { id } = await db.one<{ id: string }>(`SELECT id FROM users WHERE email = $1`, [email]);
  return getUser(db, id);
}

export async function saveProfile(db: Db, user: User): Promise<void> {
  await db.run(
    `UPDATE users
     SET display_name = $2, role = $3, phone = $4, member_number = $5, push_enabled = $6,
         push_enabled_at = CASE WHEN push_enabled THEN push_enabled_at ELSE now() END
     WHERE id = $1`,
    [user.id, user.displayName, user.role, user.phone, user.memberNumber, user.pushEnabled],
  );
}
