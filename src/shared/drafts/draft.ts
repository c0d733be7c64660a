/** What a draft starts as, and what has changed in it since. */
import type { NoticeText } from '@pinweek/contract';
import { randomUUID } from 'expo-crypto';
import { shallow } from 'zustand/shallow';
import type { Draft } from '../../store/drafts';
import type { NoticeContent } from '../offline/queue';
import type { StackRoutes } from '../routes';

export const textOf = ({ title, body, spaces }: NoticeText): NoticeText => ({
  title,
  body,
  spaces,
});

/** What a draft has attached before the user changes it. */
export const startingFile = (original: Draft['original']): Draft['file'] =>
  original?.attachment ? 'original' : null;

export function newDraft(opening: StackRoutes['Compose']): Draft {
  if (opening.mode === 'new') {
    const text = { title: '', body: '', spaces: opening.space ? [opening.space] : [] };
    return { ...text, mode: 'new', noticeId: randomUUID(), original: null, file: null };
  }

  const { mode, notice } = opening;
  const noticeId = mode === 'edit' ? notice.id : randomUUID();
  return { ...textOf(notice), mode, noticeId, original: notice, file: startingFile(notice) };
}

/** There is one new draft, and for each notice one edit and one repeat. */
export function takesPlaceOf(draft: Draft, other: Draft): boolean {
  if (draft.mode !== other.mode) return false;
  return draft.mode === 'new' || draft.original?.id === other.original?.id;
}

/** An edit sends only these, so that it leaves a colleague's other changes alone. */
export function changesIn({ title, body, spaces, file, original }: Draft): Partial<NoticeContent> {
  const changes: Partial<NoticeContent> = {};
  if (title !== original?.title) changes.title = title;
  if (body !== original?.body) changes.body = body;
  if (!shallow(spaces, original?.spaces)) changes.spaces = spaces;
  if (file !== 'original' && file !== startingFile(original)) changes.file = file;
  return changes;
}

/** Whether the user would lose anything if the draft went. */
export function holdsWork(draft: Draft): boolean {
  if (draft.mode === 'edit') return Object.keys(changesIn(draft)).length > 0;
  return Boolean(draft.title.trim() || draft.body.trim() || draft.file);
}
