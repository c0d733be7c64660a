import type { Comment } from '@pinweek/contract';
import { withReaderCache } from './access';
import { selectCommentIds, selectComments, updateComments } from './tables';

/** Replaces a saved notice's comments. Does nothing for a notice that is not saved. */
export async function saveComments(noticeId: string, comments: Comment[]): Promise<void> {
  await withReaderCache((cache) => updateComments(cache, noticeId, comments));
}

/** Null when none were ever saved. */
export function readSavedComments(noticeId: string): Promise<Comment[] | null> {
  return withReaderCache((cache) => selectComments(cache, noticeId));
}

export async function readSavedCommentIds(): Promise<Set<string>> {
  return new Set(await withReaderCache(selectCommentIds));
}

export async function changeSavedComments(
  noticeId: string,
  change: (comments: Comment[]) => Comment[],
): Promise<void> {
  await withReaderCache(async (cache) => {
    const saved = await selectComments(cache, noticeId);
    if (saved) await updateComments(cache, noticeId, change(saved));
  });
}
