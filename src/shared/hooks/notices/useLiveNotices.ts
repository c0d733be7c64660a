import { useEffect } from 'react';
import { viewCounted } from '../../offline/engagement';
import type { Outcome } from '../../offline/queue';
import { useServerEvent } from '../connection/useServerEvent';
import { useOnActionSettled } from '../queue/useQueue';
import { changeNotice, markViewed, putNotice, removeNotice } from './noticeQueries';

function takeOutcome(outcome: Outcome): void {
  if (outcome.kind === 'notice') putNotice(outcome.notice);
  if (outcome.kind === 'noticeGone') removeNotice(outcome.noticeId, 'deleted');
}

/** Keeps every notice on the phone in step with the socket and the queue, with no refetch. */
export function useLiveNotices(): void {
  useServerEvent('notice.created', ({ notice }) => putNotice(notice));
  useServerEvent('notice.updated', ({ notice }) => putNotice(notice));
  useServerEvent('notice.removed', ({ noticeId, reason }) => removeNotice(noticeId, reason));
  useServerEvent('counts.changed', ({ type, noticeId, ...counts }) =>
    changeNotice(noticeId, (notice) => ({ ...notice, ...counts })),
  );
  useOnActionSettled(takeOutcome);
  // A board that was fetched before a view arrived still calls its notice unread.
  useEffect(() => viewCounted.listen(markViewed), []);
}
