import type { Department, Notice, Space } from '@pinweek/contract';
import { t } from '../i18n';

export function countMembers(department: Department, spaces: Space[]): number {
  return spaces.reduce((sum, space) => sum + department.spaces[space].memberCount, 0);
}

/** "Seen by 184 of 212 students", or without the 212 while the size of the spaces is not known. */
export function describeAudience(notice: Notice, department: Department | undefined): string {
  const seen = notice.viewCount;
  if (!department) return t('notice.seenBy', { count: seen });

  const members = countMembers(department, notice.spaces);
  // Students who saw it may have left since.
  return t('notice.seenByOf', { seen, count: Math.max(seen, members) });
}
