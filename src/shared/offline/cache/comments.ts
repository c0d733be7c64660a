import type { Comment } from '@pinweek/contract';
import { onShelf } from './shelf';
import { selectCommentIds, selectComments, updateComments } from './tables';

/** Replaces a saved notice's comments. Does nothing for a notice that is not saved. */
export async function saveComments(noticeId: string, comments: Comment[]): Promise<void> {
  await onShelf((shelf) => updateComments(shelf, noticeId, comments));
}

/** Null when none were ever saved. */
export function readSavedComments(noticeId: string): Promise<Comment[] | null> {
  return onShelf((shelf) => selectComments(shelf, noticeId));
}

export async function readSavedCommentIds(): Promise<Set<string>> {
  return new Set(await onShelf(selectCommentIds));
}

export async function changeSavedComments(
  noticeId: string,
  change: (comments: Comment[]) => Comment[],
): Promise<void> {
  await onShelf(async (shelf) => {
    const saved = await selectComments(shelf, noticeId);
    if (saved) await updateComments(shelf, noticeId, change(saved));
  });
}
