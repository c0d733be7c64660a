import { changeNotice, putNotice, removeNotice } from './noticeQueries';
import { useServerEvent } from './useServerEvent';

/** Keeps every notice on the phone in step with the socket, with no refetch. */
export function useLiveNotices(): void {
  useServerEvent('notice.created', ({ notice }) => putNotice(notice));
  useServerEvent('notice.updated', ({ notice }) => putNotice(notice));
  useServerEvent('notice.removed', ({ noticeId, reason }) => removeNotice(noticeId, reason));
  useServerEvent('counts.changed', ({ type, noticeId, ...counts }) =>
    changeNotice(noticeId, (notice) => ({ ...notice, ...counts })),
  );
}
