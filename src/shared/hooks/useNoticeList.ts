import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { readClock } from '../../store/clock';
import { isListedIn, type NoticeFilter } from '../utils/noticeLists';
import { noticeListQuery, noticesIn } from './noticeQueries';
import { useUnexpired } from './useExpiry';

export type NoticeListState = ReturnType<typeof useNoticeList>;

/** A board or a search, newest first. */
export function useNoticeList({ space, q }: NoticeFilter) {
  const server = useInfiniteQuery(noticeListQuery({ space, q }));
  const listed = useMemo(
    () => noticesIn(server.data).filter(isListedIn({ space, q })),
    [server.data, space, q],
  );

  return {
    notices: useUnexpired(listed),
    isLoading: server.isPending || server.isFetchingNextPage,
    error: server.error,
    loadMore() {
      if (server.hasNextPage && !server.isFetching) void server.fetchNextPage();
    },
    retry: () => (server.isFetchNextPageError ? server.fetchNextPage() : server.refetch()),
    async refresh() {
      readClock();
      await server.refetch();
    },
  };
}
