import type { Department, Notice } from '@pinweek/contract';
import { t } from '../i18n';
import { useDepartment } from './useDepartment';

/** "Seen by 184 of 212 students", or without the 212 while the size of the spaces is not known. */
export function describeAudience(notice: Notice, department: Department | undefined): string {
  const seen = notice.viewCount;
  if (!department) return t('notice.seenBy', { count: seen });

  const members = notice.spaces.reduce(
    (sum, space) => sum + department.spaces[space].memberCount,
    0,
  );
  // Students who saw it may have left since.
  return t('notice.seenByOf', { seen, count: Math.max(seen, members) });
}

export function useAudienceLine(notice: Notice): string {
  return describeAudience(notice, useDepartment().data);
}
