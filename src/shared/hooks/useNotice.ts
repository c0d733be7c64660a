import { useQuery } from '@tanstack/react-query';
import { findListedNotice, noticeQuery } from './noticeQueries';
import { useHasExpired } from './useExpiry';

/** One notice: the copy that the phone has at once, and the server's as soon as it comes. */
export function useNotice(id: string) {
  const { data, error, refetch } = useQuery({
    ...noticeQuery(id),
    initialData: () => {
      const notice = findListedNotice(id);
      return notice && { notice };
    },
    initialDataUpdatedAt: 0,
  });
  const goneReason = useHasExpired(data?.notice) ? 'expired' : data?.goneReason;

  return { notice: goneReason ? undefined : data?.notice, goneReason, error, refetch };
}
