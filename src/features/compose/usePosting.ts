import type { NoticeText } from '@pinweek/contract';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useActionProgress, useIsUnderWay } from '../../shared/hooks/queue/useQueue';
import { useSingleTap } from '../../shared/hooks/ui/useSingleTap';
import { t } from '../../shared/i18n';
import { fileOf, type LocalFile, type PendingAction } from '../../shared/offline/queue';
import { messageOf } from '../../shared/utils/errors';
import { showOneOf } from '../../store/boardSpace';
import { isOffline } from '../../store/connection';
import type { Draft } from '../../store/drafts';
import { showErrorToast, showToast } from '../../store/toast';
import { cancelUpload, postDraft } from './postDraft';

export interface Upload {
  file: LocalFile;
  fraction: number;
  cancel(): void;
}

interface Posting {
  stage: 'writing' | 'queueing' | 'queued' | 'cancelling';
  actionId?: string | null;
  error?: string;
}

/** The queue itself tells of an action that was refused or dropped. */
function tellOutcome({ state, lastError, type }: PendingAction): void {
  if (state === 'failed' || (state === 'done' && lastError)) return;
  if (state === 'done') showToast(t(type === 'createNotice' ? 'compose.posted' : 'compose.saved'));
  else showToast(t(isOffline() ? 'compose.queuedOffline' : 'compose.queued'));
}

/** Posts the draft, and closes Compose once it has gone through or has to wait. */
export function usePosting(draft: Draft) {
  const navigation = useNavigation();
  const runAlone = useSingleTap();
  const [{ stage, actionId, error }, setPosting] = useState<Posting>({ stage: 'writing' });
  const progress = useActionProgress(actionId);
  // An edit of an unsent post becomes part of it, and that post's upload is not the edit's to follow.
  const wentIntoItsPost = draft.mode === 'edit' && progress?.action.type === 'createNotice';
  const isUnderWay = useIsUnderWay(actionId) && !wentIntoItsPost;
  const shouldLeave = useIsFocused() && stage === 'queued' && !isUnderWay;

  const leave = useEffectEvent(() => {
    if (progress) tellOutcome(progress.action);
    if (draft.mode !== 'edit') showOneOf(draft.spaces);
    navigation.goBack();
  });

  useEffect(() => {
    if (shouldLeave) leave();
  }, [shouldLeave]);

  async function post(text: NoticeText) {
    setPosting({ stage: 'queueing' });
    try {
      setPosting({ stage: 'queued', actionId: await postDraft({ ...draft, ...text }) });
    } catch (failure) {
      setPosting({ stage: 'writing', error: messageOf(failure) });
    }
  }

  async function cancel({ id }: PendingAction) {
    setPosting({ stage: 'cancelling', actionId: id });
    try {
      await cancelUpload(id, draft);
      setPosting({ stage: 'writing' });
    } catch (failure) {
      showErrorToast(failure);
      setPosting({ stage: 'queued', actionId: id });
    }
  }

  function currentUpload(): Upload | null {
    if (!progress) return null;
    const { action, fraction } = progress;
    const file = fileOf(action);
    if (!file || wentIntoItsPost) return null;
    return { file, fraction, cancel: () => runAlone(() => cancel(action)) };
  }

  return {
    post: (text: NoticeText) => runAlone(() => post(text)),
    isPosting: stage !== 'writing',
    upload: currentUpload(),
    error,
  };
}
