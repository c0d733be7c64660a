import {
  isStaffMember,
  type Moderation,
  type ModerationRow,
  type ServerEvent,
} from '@pinweek/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { editQueries } from '../../api/editQueries';
import { refreshQueries } from '../../api/refreshQueries';
import { serverEvents } from '../../api/socket';
import type { Outcome, PendingAction } from '../../offline/queue';
import { overlayModeration } from '../../offline/queue/overlayComments';
import { fetchModeration } from '../../services/comments';
import { throttle } from '../../utils/throttle';
import { useUser } from '../account/useUser';
import { useServerEvent } from '../connection/useServerEvent';
import { noticeRemoved } from '../notices/noticeQueries';
import { useOnActionSettled } from '../queue/useQueue';
import { useShownModeration } from '../queue/useShown';

const MODERATION = ['moderation'];
const CHANGED_BY: ServerEvent['type'][] = ['comment.changed', 'notice.updated', 'notice.removed'];
const PAUSE_BETWEEN_FETCHES_MS = 2_000;

/** For a student it asks nothing, and there is no `moderation`. */
export function useModeration() {
  const { data, error, isLoading, refetch } = useQuery({
    queryKey: MODERATION,
    queryFn: fetchModeration,
    enabled: isStaffMember(useUser()),
  });
  return { moderation: useShownModeration(data), error, isLoading, refetch };
}

function dropRows(hasGone: (row: ModerationRow) => boolean): void {
  editQueries<Moderation>(MODERATION, ({ reported, reportedTotal, latest }) => ({
    reported: reported.filter((row) => !hasGone(row)),
    reportedTotal: reportedTotal - reported.filter(hasGone).length,
    latest: latest.filter((row) => !hasGone(row)),
  }));
}

function takeOutcome(outcome: Outcome, action: PendingAction): void {
  if (outcome.kind === 'commentGone') dropRows(({ id }) => id === outcome.commentId);
  if (outcome.kind === 'comment') {
    editQueries<Moderation>(MODERATION, (moderation) => overlayModeration(moderation, [action]));
  }
}

/** Events say nothing of reports, so the lists are read again: at a steady pace, even in a flood. */
export function useLiveModeration(): void {
  useOnActionSettled(takeOutcome);
  useServerEvent('comment.changed', ({ commentId, comment }) => {
    if (!comment) dropRows(({ id }) => id === commentId);
  });
  useEffect(
    () => noticeRemoved.listen(({ noticeId }) => dropRows((row) => row.noticeId === noticeId)),
    [],
  );

  useEffect(() => {
    const refetch = throttle(() => refreshQueries(MODERATION), PAUSE_BETWEEN_FETCHES_MS);
    const stopListening = serverEvents.listen(({ type }) => {
      if (CHANGED_BY.includes(type)) refetch.request();
    });
    return () => {
      stopListening();
      refetch.stop();
    };
  }, []);
}
