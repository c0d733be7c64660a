import type { Notice, Space } from '@pinweek/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { readClock } from '../../../store/clock';
import { useIsOffline } from '../../../store/connection';
import { retryPages } from '../../api/paging';
import { queryClient } from '../../api/queryClient';
import { isListedIn, newestFirst, type NoticeFilter } from '../../utils/noticeLists';
import { useShownBoard, useShownNotices } from '../queue/useShown';
import { noticeListQuery, NOTICES, noticesIn } from './noticeQueries';
import { useUnexpired } from './useExpiry';
import { useSavedNotices } from './useSavedNotices';

export type NoticeListState = ReturnType<typeof useBoard>;

function merged(fetched: Notice[], saved: Notice[]): Notice[] {
  const byId = new Map([...saved, ...fetched].map((notice) => [notice.id, notice]));
  return [...byId.values()].sort(newestFirst);
}

async function loadNextPage(pages: UseInfiniteQueryResult): Promise<void> {
  if (!pages.hasNextPage || pages.isFetchingNextPage || pages.isFetchNextPageError) return;
  // A list asks only once as it nears its end, so this waits for a refresh that is under way.
  if (pages.isRefetching) await pages.refetch({ cancelRefetch: false });
  await pages.fetchNextPage({ cancelRefetch: false });
}

async function refresh(): Promise<void> {
  readClock();
  await queryClient.invalidateQueries({ queryKey: NOTICES });
}

/**
 * The server's list. The saved notices fill it out while offline, and stand in until it comes,
 * with the list of the filter before: the caller leaves out those that no longer fit.
 */
function useNoticeList(filter: NoticeFilter, { asksServer }: { asksServer: boolean }) {
  const isOffline = useIsOffline();
  const server = useInfiniteQuery({
    ...noticeListQuery(filter),
    enabled: asksServer,
    placeholderData: keepPreviousData,
  });
  const fetchedPages = asksServer ? server.data : undefined;

  const usesSaved = isOffline || !fetchedPages || server.isPlaceholderData;
  const saved = useSavedNotices(filter, usesSaved);
  const savedPages = usesSaved ? saved.data : undefined;

  const known = useMemo(
    () => merged(noticesIn(fetchedPages), noticesIn(savedPages)),
    [fetchedPages, savedPages],
  );
  const source = isOffline ? saved : server;

  return {
    notices: useUnexpired(known),
    isLoading: source.isPending || source.isPlaceholderData || source.isFetchingNextPage,
    error: source.isFetching ? null : source.error,
    loadMore: () => loadNextPage(source),
    retry: () => retryPages(server),
    refresh,
  };
}

/** Students give no space: they have only their own. */
export function useBoard(space?: Space) {
  const list = useNoticeList({ space }, { asksServer: true });
  return { ...list, notices: useShownBoard(list.notices, space) };
}

/** Searches the server's board when online, and the saved notices when not. */
export function useSearch(q: string): NoticeListState {
  const list = useNoticeList({ q }, { asksServer: !useIsOffline() });
  const shown = useShownNotices(list.notices);
  // An edit, sent or waiting, can take a notice out of the results.
  const notices = useMemo(() => shown.filter(isListedIn({ q })), [shown, q]);
  return { ...list, notices };
}
