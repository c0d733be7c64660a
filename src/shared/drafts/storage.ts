/** Drafts on disk. A draft's file exists exactly as long as the draft names it. */
import { randomUUID } from 'expo-crypto';
import { useDraftStore, type Draft, type Errand } from '../../store/drafts';
import { currentSession } from '../../store/session';
import { device } from '../device';
import type { LocalFile } from '../offline/queue';
import { createAccountStorage } from '../utils/accountStorage';
import { throwStorageError } from '../utils/errors';
import { extensionOf } from '../utils/fileName';
import { takesPlaceOf } from './draft';

const WORK_FOLDER = 'preparing';

export const savedDrafts = () => useDraftStore.getState().drafts;

export function findDraft(noticeId: string | undefined): Draft | undefined {
  return savedDrafts().find((draft) => draft.noticeId === noticeId);
}

function neededPaths(): string[] {
  return savedDrafts().flatMap(({ file }) => (file && file !== 'original' ? file.path : []));
}

export const draftStorage = createAccountStorage({
  store: useDraftStore,
  folder: 'drafts',
  neededPaths,
});
const { inTurn, newPath, removeUnneeded } = draftStorage;

async function saveDrafts(drafts: Draft[]): Promise<void> {
  const neededBefore = neededPaths();
  await useDraftStore.save(() => ({ drafts }));
  await removeUnneeded(neededBefore);
}

const draftsBesides = (noticeId: string) =>
  savedDrafts().filter((draft) => draft.noticeId !== noticeId);

function put(draft: Draft): Promise<void> {
  const others = draftsBesides(draft.noticeId).filter((other) => !takesPlaceOf(draft, other));
  return saveDrafts([...others, draft]);
}

/** Leaves a saved draft's file as it is: one may have been attached since the caller looked. */
export const saveDraft = (draft: Draft) =>
  inTurn(() => put({ ...draft, file: (findDraft(draft.noticeId) ?? draft).file }));

export const removeDraft = (noticeId: string) => inTurn(() => saveDrafts(draftsBesides(noticeId)));

/** Moves the file into a saved draft. If that fails, the draft keeps the file that it had. */
export const setDraftFile = (noticeId: string, file: LocalFile | null) =>
  inTurn(async () => {
    const draft = findDraft(noticeId);
    const userId = currentSession()?.user.id;
    if (!draft || !userId) return;
    if (!file) return put({ ...draft, file });

    const path = newPath(userId, extensionOf(file.path));
    try {
      await device().files.move(file.path, path).catch(throwStorageError);
      await put({ ...draft, file: { ...file, path } });
    } finally {
      await removeUnneeded([path]);
    }
  });

export const setErrand = (errand: Errand | null) => useDraftStore.save(() => ({ errand }));

/** Keeps an errand on disk for as long as it takes, so that the next launch can finish it. */
export async function onErrand<Result>(errand: Errand, run: () => Promise<Result>) {
  await setErrand(errand);
  try {
    return await run();
  } finally {
    if (useDraftStore.getState().errand === errand) await setErrand(null);
  }
}

/** Lends a folder for getting a file ready. Whatever is left in it goes afterwards. */
export async function withWorkFolder(work: (folder: string) => Promise<void>): Promise<void> {
  const { files } = device();
  const folder = `${WORK_FOLDER}/${randomUUID()}`;
  await work(folder).finally(() => files.remove(folder));
}

/** Clears away what was being prepared when the app was last killed. */
export function removeWorkFolders(): Promise<void> {
  return device().files.remove(WORK_FOLDER);
}
