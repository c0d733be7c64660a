import { useQuery } from '@tanstack/react-query';
import { fetchSummary } from '../../services/summary';
import { useServerEvent } from '../connection/useServerEvent';

export function useSummary() {
  const summary = useQuery({ queryKey: ['summary'], queryFn: fetchSummary });

  // A title may show only for as long as its notice can be opened.
  useServerEvent('notice.removed', ({ noticeId }) => {
    if (summary.data?.topNoticeIds.includes(noticeId)) void summary.refetch();
  });

  return summary;
}
