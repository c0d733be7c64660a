export interface TopNotice {
  id: string;
  /** Whether this viewer can open the notice now. Only then is there a title. */
  access: 'open' | 'expired' | 'otherSpace';
  title: string | null;
  viewCount: number;
  createdAt: string;
}

export interface Summary {
  departmentId: string;
  /** The first day counted, as YYYY-MM-DD. */
  periodStart: string;
  /** Oldest week first. */
  weeklyCounts: number[];
  /** The Monday of each week in `weeklyCounts`, as YYYY-MM-DD. */
  weekStarts: string[];
  topNoticeIds: string[];
  topNotices: TopNotice[];
  totalReactions: number;
  updatedAt: string;
}
