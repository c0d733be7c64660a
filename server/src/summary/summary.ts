import type { Summary } from '@pinweek/contract';
import type { MemberCaller } from '../auth/caller';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { noSuchDepartment } from '../departments/queries';
import { describeTopNotices, findSummary, storeSummaries } from './queries';

export const rebuildSummaries = ({ db }: Context): Promise<void> => storeSummaries(db, null);

/** A department that is younger than the job's last run gets its first summary here. */
async function findOrBuildSummary(db: Db, departmentId: string) {
  const stored = await findSummary(db, departmentId);
  if (stored) return stored;
  await storeSummaries(db, departmentId);
  return findSummary(db, departmentId);
}

export async function readSummary(db: Db, reader: MemberCaller): Promise<Summary> {
  const summary = await findOrBuildSummary(db, reader.departmentId);
  if (!summary) throw noSuchDepartment();
  const topNotices = await describeTopNotices(db, reader, summary.topNoticeIds);
  return { ...summary, topNotices, topNoticeIds: topNotices.map((notice) => notice.id) };
}
