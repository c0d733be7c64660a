import { isStaffMember, type User } from '@pinweek/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { device } from '../../../shared/device';
import { holdsWork, keptDraft, newDraft, savedDrafts, saveDraft } from '../../../shared/drafts';
import { hasProfile, useUser } from '../../../shared/hooks/account/useUser';
import { t } from '../../../shared/i18n';
import { useJobStore } from '../../../store/attachingJobs';
import { choose, inform } from '../../../store/dialog';
import { type Draft } from '../../../store/drafts';
import { showErrorToast, showToast } from '../../../store/toast';
import { attachFile } from '../attaching/attachFile';
import { explainRefusal } from '../attaching/jobs';
import { claimShare, removeShare, useNextShare, type WaitingShare } from './inbox';

/** Null when the user cancels. */
async function chooseDraft(): Promise<Draft | null> {
  const kept = keptDraft();
  const fresh = newDraft({ mode: 'new' });
  // An empty draft is saved only while Compose, or its recorder or scanner, is open on it.
  if (!kept)
    return savedDrafts().find((draft) => draft.mode === 'new' && !holdsWork(draft)) ?? fresh;

  const hasFile = kept.file ?? useJobStore.getState()[kept.noticeId];
  const verb = hasFile ? 'replace' : 'add';
  const words = { title: t('compose.share.hasDraft'), message: t(`compose.share.${verb}Message`) };
  return choose({ icon: 'edit', tone: 'green', ...words }, [
    { answer: kept, label: t(`compose.share.${verb}`), variant: 'primary' },
    { answer: fresh, label: t('compose.share.startAgain'), variant: 'outline' },
    { answer: null, label: t('common.cancel'), variant: 'quiet' },
  ]);
}

async function takeIn(share: WaitingShare, open: (draftId: string) => void) {
  if (share.refusal) return explainRefusal(share.refusal);
  const draft = await chooseDraft();
  if (!draft) return;

  await saveDraft(draft);
  open(draft.noticeId);
  const file = { uri: device().files.uriOf(share.path), name: share.name };
  await Promise.all([attachFile(draft.noticeId, file), claimShare(share)]);
}

async function turnAway(share: WaitingShare): Promise<void> {
  await removeShare(share);
  await inform({
    icon: 'lock',
    tone: 'amber',
    title: t('compose.share.staffOnly.title'),
    message: t('compose.share.staffOnly.message'),
  });
}

function standingOf(user: User) {
  if (!hasProfile(user)) return 'unknown';
  if (isStaffMember(user)) return 'staff';
  return user.role === 'staff' ? 'needsDepartment' : 'student';
}

/** Deals with each waiting share, once, as soon as it is known whether the user may post. */
export function useShareIntake(): void {
  const navigation = useNavigation();
  const standing = standingOf(useUser());
  const share = useNextShare();

  useEffect(() => {
    if (!share) return;
    if (standing === 'needsDepartment') showToast(t('compose.share.needsDepartment'));
    if (standing === 'student') turnAway(share).catch(showErrorToast);
    if (standing !== 'staff') return;

    const open = (draftId: string) =>
      navigation.navigate('Compose', { mode: 'new', draftId }, { pop: true });
    takeIn(share, open)
      .finally(() => removeShare(share))
      .catch(showErrorToast);
  }, [share, standing, navigation]);
}
