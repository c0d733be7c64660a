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

/** A file outside the app's storage, as a picker, the camera, the recorder or a share gives it. */
export interface PickedFile {
  uri: string;
  name: string | null;
  /** A video that was just recorded is measured only after compression. */
  isFromCamera?: boolean;
}

/** The user has left a draft in order to fetch a file for it. */
export interface Errand {
  noticeId: string;
  to: 'picker' | 'scanner';
  /** What they came back with, until it is in the draft. */
  picked?: PickedFile;
}

interface Drafts {
  drafts: Draft[];
  errand: Errand | null;
}

/** The signed-in account's drafts. Only `shared/drafts` changes them. */
export const useDraftStore = createSavedStore<Drafts>({
  name: 'drafts',
  version: 1,
  empty: { drafts: [], errand: null },
});
