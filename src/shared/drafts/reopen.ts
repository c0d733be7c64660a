import { useJobStore } from '../../store/attachingJobs';
import { type Draft } from '../../store/drafts';
import { findAction } from '../offline/queue';
import type { StackRoutes } from '../routes';
import { holdsWork, newDraft, takesPlaceOf } from './draft';
import { savedDrafts } from './storage';

/** A kill just after Post leaves a draft that the queue already has. */
export function isUnfinished(draft: Draft): boolean {
  const wasPosted = draft.mode !== 'edit' && findAction(draft.noticeId) !== undefined;
  const awaitsFile = useJobStore.getState()[draft.noticeId] !== undefined;
  return (holdsWork(draft) || awaitsFile) && !wasPosted;
}

export function keptDraft(): Draft | undefined {
  return savedDrafts().find((draft) => draft.mode === 'new' && isUnfinished(draft));
}

/** The draft that Compose shows when opened this way: the unfinished one, or else a new one. */
export function draftFor(opening: StackRoutes['Compose']): Draft {
  const fresh = newDraft(opening);
  return savedDrafts().find((draft) => takesPlaceOf(fresh, draft) && isUnfinished(draft)) ?? fresh;
}
