/** Picks up where the user was when the app was killed in Compose. */
import { hasExpired } from '@pinweek/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { isUnfinished, removeDraft, savedDrafts, setErrand } from '../../shared/drafts';
import { useMember } from '../../shared/hooks/account/useUser';
import type { StackRoutes } from '../../shared/routes';
import { useDraftStore, type Draft } from '../../store/drafts';
import { showErrorToast } from '../../store/toast';
import { attachPicked } from './attaching/attachFile';
import { collectLostPick } from './attaching/pickers';

function openingOf({ mode, noticeId: draftId, original }: Draft): StackRoutes['Compose'] {
  return mode !== 'new' && original
    ? { mode, notice: original, draftId }
    : { mode: 'new', draftId };
}

function editsLostNotice({ mode, original }: Draft, departmentId: string): boolean {
  if (mode !== 'edit' || !original) return false;
  return original.departmentId !== departmentId || hasExpired(original, Date.now());
}

async function resume(departmentId: string, open: (draft: Draft) => void): Promise<void> {
  const { errand } = useDraftStore.getState();
  const wasPicking = (draft: Draft) =>
    errand?.to === 'picker' && errand.noticeId === draft.noticeId;
  const isWanted = (draft: Draft) =>
    (isUnfinished(draft) || wasPicking(draft)) && !editsLostNotice(draft, departmentId);

  const wanted = savedDrafts().filter(isWanted);
  const leftovers = savedDrafts().filter((draft) => !isWanted(draft));
  await Promise.all(leftovers.map(({ noticeId }) => removeDraft(noticeId)));

  // A new draft waits behind the board's button. Nothing would lead back to the others.
  const picking = wanted.find(wasPicking);
  const interrupted = picking ?? wanted.find(({ mode }) => mode !== 'new');
  if (interrupted) open(interrupted);
  if (!picking) return;

  // Forgotten first, so that a file which crashes the app cannot do so at every launch.
  await setErrand(null);
  const picked = errand?.picked ?? (await collectLostPick());
  if (picked) await attachPicked(picking.noticeId, picked);
}

export function useInterruptedDrafts(): void {
  const navigation = useNavigation();
  const { departmentId } = useMember();

  useEffect(() => {
    const open = (draft: Draft) => navigation.navigate('Compose', openingOf(draft));
    resume(departmentId, open).catch(showErrorToast);
  }, [navigation, departmentId]);
}
