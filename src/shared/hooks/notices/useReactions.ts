import type { Emoji, Notice } from '@pinweek/contract';
import { useMutation } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';
import { isOffline } from '../../../store/connection';
import { showErrorToast, showToast } from '../../../store/toast';
import { queryClient } from '../../api/queryClient';
import { refreshQueries } from '../../api/refreshQueries';
import { t } from '../../i18n';
import { setReaction } from '../../services/notices';
import { changeNotice, noticeQuery } from './noticeQueries';

type Reactions = Pick<Notice, 'myReaction' | 'reactionCounts'>;

function afterTap(before: Reactions, emoji: Emoji): Reactions {
  const myReaction = emoji === before.myReaction ? null : emoji;
  const reactionCounts = { ...before.reactionCounts };
  if (before.myReaction) reactionCounts[before.myReaction] -= 1;
  if (myReaction) reactionCounts[myReaction] += 1;
  return { myReaction, reactionCounts };
}

async function sendReaction(noticeId: string, emoji: Emoji | null): Promise<void> {
  const { queryKey } = noticeQuery(noticeId);
  const knownCounts = () => queryClient.getQueryData(queryKey)?.notice?.reactionCounts;

  const before = knownCounts();
  const { myReaction, reactionCounts } = await setReaction(noticeId, emoji);
  const heard = knownCounts();
  changeNotice(noticeId, (notice) => ({ ...notice, myReaction, reactionCounts }));

  // The socket brought other counts meanwhile, and only the server knows which are the later.
  if (!shallow(heard, before) && !shallow(heard, reactionCounts)) void refreshQueries(queryKey);
}

/**
 * Taps show at once and are sent in order. Until the last is answered, counts from the socket
 * are not shown, since nothing says whether they include it.
 */
export function useReactions(notice: Notice) {
  const lastTap = useMutation({
    scope: { id: `reaction/${notice.id}` },
    mutationFn: ({ myReaction }: Reactions) => sendReaction(notice.id, myReaction),
    onError: (error) => {
      showErrorToast(error);
      // The notice may be gone, or only the reply may have been lost.
      void refreshQueries(noticeQuery(notice.id).queryKey);
    },
  });
  const shown: Reactions = lastTap.isPending ? lastTap.variables : notice;

  function react(emoji: Emoji) {
    if (isOffline()) showToast(t('common.offline'));
    else lastTap.mutate(afterTap(shown, emoji));
  }

  return { mine: shown.myReaction, counts: shown.reactionCounts, react };
}
