import type { NoticeText } from '@pinweek/contract';
import type { LocalFile, ShownNotice } from '../shared/offline/queue';
import { createSavedStore } from './savedStore';

export interface Draft extends NoticeText {
  /** Only a `new` draft is kept when Compose closes. The others are saved in case of a kill. */
  mode: 'new' | 'edit' | 'postAgain';
  /** The notice that this draft will become, or that it edits. */
  noticeId: string;
  /** The notice that is being edited or posted again. */
  original: ShownNotice | null;
  /** `original` stands for that notice's attachment, of which the draft has no copy. */
  file: LocalFile | 'original' | null;
}

interface Drafts {
  drafts: Draft[];
  /** The draft that the user has left in order to fetch a file for it. */
  errand: { noticeId: string; to: 'picker' | 'scanner' } | null;
}

/** The signed-in account's drafts. Only `shared/drafts` changes them. */
export const useDraftStore = createSavedStore<Drafts>({
  name: 'drafts',
  version: 1,
  empty: { drafts: [], errand: null },
});
