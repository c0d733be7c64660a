import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { findDraft, holdsWork, keptDraft, removeDraft, saveDraft } from '../../shared/drafts';
import { t } from '../../shared/i18n';
import { choose } from '../../store/dialog';
import type { Draft } from '../../store/drafts';
import { showErrorToast } from '../../store/toast';
import { useJob } from './attaching/jobs';

function askAbout({ mode }: Draft) {
  const stay = { answer: null, label: t('compose.close.stay'), variant: 'quiet' } as const;
  const discard = { answer: 'discard', label: t('common.discard') } as const;

  if (mode === 'edit') {
    const words = { title: t('compose.close.editTitle'), message: t('compose.close.editMessage') };
    return choose({ icon: 'delete', tone: 'red', ...words }, [
      { ...discard, variant: 'danger' },
      stay,
    ]);
  }

  const replacesAnother = mode === 'postAgain' && keptDraft() !== undefined;
  const message = t(replacesAnother ? 'compose.close.replacesDraft' : 'compose.close.message');
  return choose({ icon: 'edit', tone: 'green', title: t('compose.close.title'), message }, [
    { answer: 'keep', label: t('compose.close.keep'), variant: 'primary' },
    { ...discard, variant: 'outline' },
    stay,
  ]);
}

/** A draft that cannot be saved stays on screen. */
async function mayClose(draft: Draft): Promise<boolean> {
  const answer = await askAbout(draft);
  if (answer === 'keep') await saveDraft({ ...draft, mode: 'new' });
  if (answer === 'discard') await removeDraft(draft.noticeId).catch(showErrorToast);
  return answer !== null;
}

/** Covers the Close button, Android's Back and the iOS swipe alike. */
export function useAskBeforeClosing(draft: Draft, isPosting: boolean): void {
  const navigation = useNavigation();
  const { noticeId } = draft;
  const isEmpty = !useJob(noticeId) && !holdsWork(draft);

  useEffect(() => {
    if (!isEmpty || isPosting) return;
    return navigation.addListener('beforeRemove', () => {
      if (findDraft(noticeId)) removeDraft(noticeId).catch(showErrorToast);
    });
  }, [navigation, noticeId, isEmpty, isPosting]);

  usePreventRemove(!isEmpty && !isPosting, async ({ data }) => {
    if (await mayClose(draft).catch(showErrorToast)) navigation.dispatch(data.action);
  });
}
