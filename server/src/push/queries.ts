import { PAGE_SIZE, type Push } from '@pinweek/contract';
import type { Db } from '../db/database';

const PUSH_COLUMNS = `
  n.id AS "noticeId", n.title,
  author_name((SELECT display_name FROM users WHERE id = n.author_id)) AS "authorName",
  (SELECT name FROM departments WHERE id = n.department_id) AS "departmentName",
  n.created_at AS "createdAt", n.expires_at AS "expiresAt"`;

/** The same token keeps its first time, so that a phone's next launch loses no missed push. */
export async function register(db: Db, sessionId: string, token: string): Promise<void> {
  await db.run(
    `INSERT INTO push_registrations (session_id, token) VALUES ($1, $2)
     ON CONFLICT (session_id) DO UPDATE SET token = excluded.token, created_at = now()
     WHERE push_registrations.token <> excluded.token`,
    [sessionId, token],
  );
}

export async function unregister(db: Db, sessionId: string): Promise<void> {
  await db.run(`DELETE FROM push_registrations WHERE session_id = $1`, [sessionId]);
}

export function findPush(db: Db, noticeId: string): Promise<Push | undefined> {
  return db.first(`SELECT ${PUSH_COLUMNS} FROM notices n WHERE n.id = $1 AND is_live(n)`, [
    noticeId,
  ]);
}

/** What the session's socket would have been pushed had it stayed open, if still unread. */
export function listMissedPushes(db: Db, sessionId: string): Promise<Push[]> {
  return db.rows(
    `SELECT ${PUSH_COLUMNS}
     FROM push_registrations p
     JOIN sessions s ON s.id = p.session_id
     JOIN users u ON u.id = s.user_id
     JOIN notices n ON can_see(n, u.department_id, u.space)
     WHERE p.session_id = $1
       AND u.push_enabled
       AND (u.role = 'staff' OR u.space = ANY (coalesce(n.first_spaces, n.spaces)))
       AND u.id IS DISTINCT FROM n.author_id
       AND n.created_at > greatest(p.created_at, u.joined_at, u.push_enabled_at)
       AND NOT EXISTS (SELECT FROM engagements WHERE user_id = u.id AND notice_id = n.id AND viewed)
     ORDER BY n.created_at DESC
     LIMIT ${PAGE_SIZE}`,
    [sessionId],
  );
}
