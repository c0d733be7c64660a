import type { Notice, NoticePage } from '@pinweek/contract';
import { queryClient } from '../api/queryClient';
import { changeSavedNotice, readIndex, retryFile } from '../offline/cache';
import { fetchNotices } from '../services/notices';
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
 * Puts right what was edited, deleted or retargeted while the phone was away. It reads the board
 * back as far as the oldest saved notice, and asks by id only about those that it did not meet.
 */
export async function checkSavedNotices(signal: AbortSignal): Promise<void> {
  let unmet = await readIndex();
  if (unmet.length === 0) return;

  /** Resolves to the next page's cursor, if an unmet notice could be on it. */
  async function meet({ notices, nextCursor }: NoticePage) {
    const met = notices.filter((notice) => unmet.some(({ id }) => id === notice.id));
    unmet = unmet.filter(({ id }) => !met.some((notice) => notice.id === id));
    await Promise.all(met.map(refreshSavedCopy));

    const reached = notices.at(-1)?.expiresAt;
    return unmet.some(({ expiresAt }) => !reached || expiresAt <= reached) ? nextCursor : null;
  }

  // For a student this is the board's own query, and so costs no request of its own.
  const board = await queryClient.fetchInfiniteQuery(noticeListQuery({}));
  let cursor: string | null = null;
  for (const page of board.pages) cursor = await meet(page);
  while (cursor && !signal.aborted) cursor = await meet(await fetchNotices({ cursor }));

  for (const { id } of unmet) {
    if (signal.aborted) return;
    const { notice } = await findNotice(id);
    if (notice) await refreshSavedCopy(notice);
  }
}
