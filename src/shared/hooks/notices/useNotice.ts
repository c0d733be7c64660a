import { useQuery } from '@tanstack/react-query';
import { useShownNotice } from '../queue/useShown';
import { findListedNotice, noticeQuery } from './noticeQueries';
import { useHasExpired } from './useExpiry';
import { useSavedNotice } from './useSavedNotices';

/** One notice: the copy that the phone has at once, and the server's as soon as it comes. */
export function useNotice(id: string) {
  const isUnsent = Boolean(useShownNotice(id, undefined));
  const server = useQuery({
    ...noticeQuery(id),
    enabled: !isUnsent,
    initialData: () => {
      const notice = findListedNotice(id);
      return notice && { notice };
    },
    initialDataUpdatedAt: 0,
  });
  const saved = useSavedNotice(id, !server.data);

  const published = server.data ? server.data.notice : (saved.data ?? undefined);
  const shown = useShownNotice(id, published);
  const removal = shown === null ? 'deleted' : server.data?.goneReason;
  const goneReason = useHasExpired(published) ? 'expired' : removal;

  return {
    notice: goneReason ? undefined : (shown ?? undefined),
    /** As the server last gave it, without the user's waiting changes. */
    published: goneReason ? undefined : published,
    goneReason,
    error: saved.isPending ? null : server.error,
    refetch: server.refetch,
  };
}
