import type { NoticeText } from '@pinweek/contract';
import { useEffect, useState } from 'react';
import { draftFor, findDraft, saveDraft, startingFile, textOf } from '../../shared/drafts';
import type { StackRoutes } from '../../shared/routes';
import { useDraftStore, type Draft } from '../../store/drafts';
import { showErrorToast } from '../../store/toast';
import { copyOriginal, lacksOwnCopy } from './attaching/copyOriginal';

/** The draft on screen. Typing shows at once and is saved behind, so a full phone loses no text. */
export function useDraft(opening: StackRoutes['Compose']) {
  const [opened] = useState(() => findDraft(opening.draftId) ?? draftFor(opening));
  const [text, setText] = useState(textOf(opened));
  const [isUnsaved, setIsUnsaved] = useState(false);
  const saved = useDraftStore(({ drafts }) =>
    drafts.find(({ noticeId }) => noticeId === opened.noticeId),
  );
  const file = saved ? saved.file : startingFile(opened.original);
  const draft: Draft = { ...opened, ...text, file };

  useEffect(() => {
    if (lacksOwnCopy(opened)) copyOriginal(opened).catch(showErrorToast);
  }, [opened]);

  function change(changes: Partial<NoticeText>) {
    setText((typed) => ({ ...typed, ...changes }));
    saveDraft({ ...draft, ...changes }).then(
      () => setIsUnsaved(false),
      () => setIsUnsaved(true),
    );
  }

  return { draft, change, isUnsaved };
}
