import { foldForSearch, type User } from '@pinweek/contract';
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

/** What staff find a member by: a phone number is there as written, and as bare digits. */
export function foldNumbers({ memberNumber, phone }: Pick<User, 'memberNumber' | 'phone'>): string {
  return foldForSearch([memberNumber, phone, phone?.replace(/\D/g, '')].join(' '));
}

export async function saveProfile(db: Db, user: User): Promise<void> {
  const { id, displayName, role, phone, memberNumber, pushEnabled } = user;
  const foldedName = foldForSearch(displayName ?? '');
  await db.run(
    `UPDATE users
     SET display_name = $2, folded_name = $3, role = $4, phone = $5, member_number = $6,
         folded_numbers = $7, push_enabled = $8,
         push_enabled_at = CASE WHEN push_enabled THEN push_enabled_at ELSE now() END
     WHERE id = $1`,
    [id, displayName, foldedName, role, phone, memberNumber, foldNumbers(user), pushEnabled],
  );
}

/**
 * Resolves to the notices whose counters the user has a share in. It locks the user's rows and
 * then the notices, as a view does, and the notices by id, so that parallel work cannot deadlock.
 */
export async function lockNoticesCountingUser(tx: Db, userId: string) {
  return tx.rows<{ id: string; isLive: boolean }>(
    `WITH engaged AS (SELECT notice_id FROM engagements WHERE user_id = $1 FOR UPDATE),
          reacted AS (SELECT notice_id FROM reactions WHERE user_id = $1 FOR UPDATE)
     SELECT n.id, is_live(n) AS "isLive"
     FROM notices n
     WHERE n.id = ANY (ARRAY(TABLE engaged UNION TABLE reacted))
     ORDER BY n.id
     FOR NO KEY UPDATE`,
    [userId],
  );
}

/** The schema does the rest: sessions, views and reactions go, and posts lose their author. */
export async function deleteUser(tx: Db, id: string): Promise<void> {
  await tx.run(`DELETE FROM users WHERE id = $1`, [id]);
}
