import type { Notice, NoticePage } from '@pinweek/contract';
import { queryClient } from '../../api/queryClient';
import { changeSavedNotice, readIndex, readSavedCommentIds, retryFile } from '../../offline/cache';
import { fetchRemovedComments } from '../../services/comments';
import { fetchNotices } from '../../services/notices';
import { removeComment } from '../comments/commentQueries';
import { findNotice, noticeListQuery } from './noticeQueries';

/** A page may have been read before an edit that the socket has brought since. */
function laterOf(saved: Notice, fetched: Notice): Notice {
  return (saved.editedAt ?? '') > (fetched.editedAt ?? '') ? saved : fetched;
}

async function refreshSavedCopy(fetched: Notice): Promise<void> {
  await changeSavedNotice(fetched.id, (saved) => ({ ...laterOf(saved, fetched), viewed: true }));
  retryFile(fetched.id);
}

/**
 * Reads the board back as far as the oldest saved notice, and asks by id only about those that
 * it did not list.
 */
async function checkNotices(signal: AbortSignal): Promise<void> {
  let unchecked = await readIndex();
  if (unchecked.length === 0) return;

  /** Resolves to the next page's cursor, if an unchecked notice could be on it. */
  async function checkPage({ notices, nextCursor }: NoticePage) {
    const listed = notices.filter((notice) => unchecked.some(({ id }) => id === notice.id));
    unchecked = unchecked.filter(({ id }) => !listed.some((notice) => notice.id === id));
    await Promise.all(listed.map(refreshSavedCopy));

    const reached = notices.at(-1)?.expiresAt;
    return unchecked.some(({ expiresAt }) => !reached || expiresAt <= reached) ? nextCursor : null;
  }

  // For a student this is the board's own query, and so costs no request of its own.
  const board = await queryClient.fetchInfiniteQuery(noticeListQuery({}));
  let cursor: string | null = null;
  for (const page of board.pages) cursor = await checkPage(page);
  while (cursor && !signal.aborted) cursor = await checkPage(await fetchNotices({ cursor }));

  for (const { id } of unchecked) {
    if (signal.aborted) return;
    const { notice } = await findNotice(id);
    if (notice) await refreshSavedCopy(notice);
  }
}

async function checkComments(signal: AbortSignal): Promise<void> {
  const savedIds = await readSavedCommentIds();
  if (savedIds.size === 0 || signal.aborted) return;

  const { comments } = await fetchRemovedComments();
  for (const { id, noticeId } of comments) {
    if (savedIds.has(id)) removeComment(noticeId, id);
  }
}

/** Puts right what was edited, deleted, retargeted or hidden while the phone was away. */
export async function checkSavedNotices(signal: AbortSignal): Promise<void> {
  await checkNotices(signal);
  await checkComments(signal);
}
