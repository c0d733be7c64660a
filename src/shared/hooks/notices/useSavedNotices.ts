/** Reads of the phone's cache. They stay fresh until the cache says that it changed. */
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsCacheOpen } from '../../../store/cacheIndex';
import { byCursor } from '../../api/paging';
import { queryClient } from '../../api/queryClient';
import { readSavedNotice, readSavedNotices } from '../../offline/cache';
import type { NoticeFilter } from '../../utils/noticeLists';

const SAVED = 'savedNotices';

export function useCacheRead(isWanted: boolean) {
  const isOpen = useIsCacheOpen();
  return { enabled: isOpen && isWanted, staleTime: Infinity, gcTime: 0 };
}

export function useSavedNotices(filter: NoticeFilter, isWanted: boolean) {
  return useInfiniteQuery({
    queryKey: [SAVED, filter],
    queryFn: ({ pageParam }) => readSavedNotices({ ...filter, cursor: pageParam }),
    placeholderData: keepPreviousData,
    ...byCursor,
    ...useCacheRead(isWanted),
  });
}

export function useSavedNotice(id: string, isWanted: boolean) {
  return useQuery({
    queryKey: [SAVED, id],
    queryFn: () => readSavedNotice(id),
    ...useCacheRead(isWanted),
  });
}

export function rereadSavedNotices(): void {
  void queryClient.invalidateQueries({ queryKey: [SAVED] });
}
