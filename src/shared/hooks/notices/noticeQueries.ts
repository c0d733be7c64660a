/** How notices lie in the query cache, and how to change one everywhere that it is shown. */
import type { Notice, NoticePage, RemovalReason, SharedNotice } from '@pinweek/contract';
import { infiniteQueryOptions, queryOptions, type InfiniteData } from '@tanstack/react-query';
import { editQueries } from '../../api/editQueries';
import { isGone, isRefusal } from '../../api/errors';
import { byCursor } from '../../api/paging';
import { queryClient } from '../../api/queryClient';
import { changeSavedNotice, forgetNotice } from '../../offline/cache';
import { fetchNotice, fetchNotices } from '../../services/notices';
import { isListedIn, newestFirst, type NoticeFilter } from '../../utils/noticeLists';
import { createSignal } from '../../utils/signal';

export const NOTICES = ['notices'];
const LISTS = [...NOTICES, 'list'];

type Pages = InfiniteData<NoticePage>;

/** What the server last said about one notice. */
type Finding =
  { notice: Notice; goneReason?: never } | { notice?: never; goneReason: RemovalReason };

export const noticeRemoved = createSignal<{ noticeId: string; reason: RemovalReason }>();

export const noticeListQuery = (filter: NoticeFilter) =>
  infiniteQueryOptions({
    queryKey: [...LISTS, filter],
    queryFn: ({ pageParam }) => fetchNotices({ ...filter, cursor: pageParam }),
    ...byCursor,
  });

export const noticeQuery = (id: string) =>
  queryOptions({ queryKey: [...NOTICES, 'one', id], queryFn: () => findNotice(id) });

/** A notice that the server says is gone leaves the phone too. */
export async function findNotice(id: string): Promise<Finding> {
  try {
    return { notice: await fetchNotice(id) };
  } catch (error) {
    if (!isGone(error)) throw error;
    const goneReason = isRefusal(error, 'expired') ? 'expired' : 'deleted';
    removeNotice(id, goneReason);
    return { goneReason };
  }
}

export function noticesIn(data: Pages | undefined): Notice[] {
  return data?.pages.flatMap((page) => page.notices) ?? [];
}

/** The copy from the list that was fetched last. */
export function findListedNotice(id: string): Notice | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: LISTS })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap((query) => noticesIn(queryClient.getQueryData(query.queryKey)))
    .find((notice) => notice.id === id);
}

function editPages(data: Pages, edit: (notices: Notice[], index: number) => Notice[]): Pages {
  const pages = data.pages.map((page, index) => ({ ...page, notices: edit(page.notices, index) }));
  return { ...data, pages };
}

/** `change` also runs on the results of fetches in flight, so it must be safe to repeat. */
export function changeNotice(id: string, change: (notice: Notice) => Notice): void {
  const changeOne = (notice: Notice) => (notice.id === id ? change(notice) : notice);

  editQueries<Pages>(LISTS, (data) => editPages(data, (notices) => notices.map(changeOne)));
  editQueries<Finding>(noticeQuery(id).queryKey, (found) =>
    found.notice ? { notice: change(found.notice) } : found,
  );
  void changeSavedNotice(id, change);
}

export function markViewed(id: string): void {
  changeNotice(id, (notice) => ({ ...notice, viewed: true }));
}

/** A notice older than every loaded page is left for the page that will bring it. */
function withNotice(data: Pages, notice: Notice): Pages {
  if (noticesIn(data).some(({ id }) => id === notice.id)) return data;

  const place = data.pages.findIndex(
    ({ notices, nextCursor }) =>
      nextCursor === null || notices.some((listed) => newestFirst(notice, listed) < 0),
  );
  return editPages(data, (notices, index) =>
    index === place ? [...notices, notice].sort(newestFirst) : notices,
  );
}

/** Takes in a new or edited notice. One from the socket keeps the reader's own view and reaction. */
export function putNotice(latest: SharedNotice | Notice): void {
  // A repeated post is answered with its notice, even one that has gone since.
  if (latest.status !== 'active') return removeNotice(latest.id, latest.status);
  const notice: Notice = { viewed: false, myReaction: null, ...latest };

  changeNotice(latest.id, (known) => ({ ...known, ...latest }));
  editQueries<Finding>(noticeQuery(latest.id).queryKey, (found) =>
    found.goneReason ? { notice } : found,
  );
  editQueries<Pages>(LISTS, (data, key) =>
    isListedIn(key.at(-1) as NoticeFilter)(notice) ? withNotice(data, notice) : data,
  );
}

export function removeNotice(noticeId: string, reason: RemovalReason): void {
  editQueries<Pages>(LISTS, (data) =>
    editPages(data, (notices) => notices.filter(({ id }) => id !== noticeId)),
  );
  editQueries<Finding>(noticeQuery(noticeId).queryKey, () => ({ goneReason: reason }));
  void forgetNotice(noticeId);
  noticeRemoved.emit({ noticeId, reason });
}
