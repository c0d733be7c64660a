import type { Context } from '../../../server/src/context';
import type { Db } from '../../../server/src/db/database';
import { expireNotices } from '../../../server/src/notices/expiry';
import { rebuildSummaries } from '../../../server/src/summary/summary';
import { addNotice } from './activity';
import { storeAttachment } from './attachments';
import { seedDepartment } from './department';
import { EARLIER_THIS_MONTH, THIS_WEEK } from './notices';

async function findMissingNotices(db: Db, departmentId: string) {
  const recent = await db.rows<{ title: string; isLive: boolean }>(
    `SELECT n.title, is_live(n) AS "isLive"
     FROM notices n
     WHERE n.department_id = $1 AND n.created_at > now() - interval '21 days'`,
    [departmentId],
  );
  const liveTitles = recent.filter((notice) => notice.isLive).map((notice) => notice.title);
  const thisWeek = THIS_WEEK.filter((notice) => !liveTitles.includes(notice.title));
  const hasHistory = recent.some((notice) => !notice.isLive);
  return hasHistory ? thisWeek : [...thisWeek, ...EARLIER_THIS_MONTH];
}

/** Adds only what is missing, so every run shows a living board and keeps what developers posted. */
export async function seed(context: Context): Promise<void> {
  const { db } = context;
  const departmentId = await db.transaction(seedDepartment);
  for (const sample of await findMissingNotices(db, departmentId)) {
    const attachment = await storeAttachment(context, sample);
    await db.transaction((tx) => addNotice(tx, departmentId, sample, attachment));
  }
  await expireNotices(context);
  await rebuildSummaries(context);
}
