import { EMOJIS, REPORTS_TO_HIDE, searchableText, type Attachment } from '@pinweek/contract';
import type { Db } from '../../../server/src/db/database';
import { TEST_LOGINS } from '../testLogins';
import type { SampleComment, SampleNotice } from './notices';

const [THUMB, HEART, WOW, TICK] = EMOJIS;
const LIKELY_REACTIONS = [THUMB, THUMB, THUMB, THUMB, THUMB, TICK, TICK, TICK, HEART, WOW];

/** The test logins have yet to open the last day's notices, so that their boards show unread dots. */
async function addReaders(tx: Db, noticeId: string, { reach, hoursAgo }: SampleNotice) {
  await tx.run(
    `INSERT INTO engagements (notice_id, user_id, viewed, downloaded, first_view_at)
     SELECT n.id, u.id, true, n.file_key IS NOT NULL AND random() < 0.5, n.created_at
     FROM notices n
     JOIN users u ON u.department_id = n.department_id AND u.space = ANY (n.spaces)
     WHERE n.id = $1 AND CASE WHEN u.email = ANY ($3) THEN $4 ELSE random() < $2 END`,
    [noticeId, reach, Object.values(TEST_LOGINS), hoursAgo > 24],
  );
  await tx.run(
    `INSERT INTO reactions (notice_id, user_id, emoji)
     SELECT notice_id, user_id, ($2::text[])[1 + floor(random() * cardinality($2))]
     FROM engagements
     WHERE notice_id = $1 AND random() < 0.2`,
    [noticeId, LIKELY_REACTIONS],
  );
}

async function addComment(tx: Db, noticeId: string, comment: SampleComment, minutesLater: number) {
  const { text, by, reports = 0 } = comment;
  const { id } = await tx.one<{ id: string }>(
    `INSERT INTO comments (id, notice_id, author_id, by_staff, text, status, created_at)
     SELECT gen_random_uuid(), n.id, u.id, u.role = 'staff', $3, $4,
            n.created_at + make_interval(mins => $5)
     FROM notices n, users u
     WHERE n.id = $1
       AND coalesce(u.email = $2, u.department_id = n.department_id AND u.space = ANY (n.spaces))
     ORDER BY random()
     LIMIT 1
     RETURNING id`,
    [noticeId, by, text, reports < REPORTS_TO_HIDE ? 'visible' : 'hidden', minutesLater],
  );
  await tx.run(
    `INSERT INTO comment_reports (comment_id, reporter_id)
     SELECT c.id, e.user_id
     FROM comments c
     JOIN engagements e ON e.notice_id = c.notice_id AND e.user_id <> c.author_id
     WHERE c.id = $1
     LIMIT $2`,
    [id, reports],
  );
}

/** Written straight to the tables, since the API cannot post in the past. */
export async function addNotice(
  tx: Db,
  departmentId: string,
  sample: SampleNotice,
  attachment: Attachment | null,
): Promise<void> {
  const { title, body, by, spaces, hoursAgo, comments = [] } = sample;
  const searchText = searchableText(title, body, attachment?.name);
  const { id } = await tx.one<{ id: string }>(
    `INSERT INTO notices
       (id, department_id, author_id, spaces, title, body, search_text, file_key,
        created_at, expires_at)
     VALUES (gen_random_uuid(), $1, (SELECT id FROM users WHERE email = $2), $3, $4, $5, $6, $7,
             now() - make_interval(hours => $8), now() + make_interval(hours => 168 - $8))
     RETURNING id`,
    [departmentId, by, spaces, title, body, searchText, attachment?.fileKey, hoursAgo],
  );
  await addReaders(tx, id, sample);
  for (const [index, comment] of comments.entries()) {
    await addComment(tx, id, comment, 30 * (index + 1));
  }
}
