import { hasExpired, type Notice, type NoticeListQuery, type NoticePage } from '@pinweek/contract';
import { useCacheIndex } from '../../../store/cacheIndex';
import { keepFile, removeStrayFiles } from './files';
import { onShelf, savedNoticesChanged } from './shelf';
import {
  deleteNotices,
  entryOf,
  selectNotice,
  selectPage,
  upsertNotice,
  type IndexEntry,
  type Shelf,
} from './tables';

const findEntry = (id: string) => useCacheIndex.getState().notices.find((entry) => entry.id === id);

async function findSaved(shelf: Shelf, id: string): Promise<Notice | null> {
  return findEntry(id) ? selectNotice(shelf, id) : null;
}

/** The file comes first, so that it can be read even if the database cannot be written. */
async function store(shelf: Shelf, notice: Notice): Promise<void> {
  const entry = entryOf(notice);
  const isNewOrHasNewFile = findEntry(notice.id)?.fileKey !== entry.fileKey;

  if (isNewOrHasNewFile) {
    useCacheIndex.setState(({ notices }) => ({
      notices: [...notices.filter(({ id }) => id !== entry.id), entry],
    }));
    keepFile(notice);
    await removeStrayFiles();
  }
  await upsertNotice(shelf, notice);
  savedNoticesChanged.emit();
}

/** Keeps a notice that the user has opened, and fetches its file. */
export async function saveNotice(notice: Notice): Promise<void> {
  await onShelf((shelf) => store(shelf, notice));
}

/** Does nothing to a notice that is not saved. */
export async function changeSavedNotice(
  id: string,
  change: (notice: Notice) => Notice,
): Promise<void> {
  await onShelf(async (shelf) => {
    const saved = await findSaved(shelf, id);
    if (saved) await store(shelf, change(saved));
  });
}

/** Fetches a saved notice's file if an earlier download failed or was cut short. */
export function retryFile(id: string): void {
  void onShelf(async (shelf) => {
    const saved = await findSaved(shelf, id);
    if (saved) keepFile(saved);
  });
}

/** The files go first: on a full phone, SQLite needs the room that they free even to delete. */
async function evict(shelf: Shelf, isDue: (entry: IndexEntry) => boolean): Promise<void> {
  const { notices } = useCacheIndex.getState();
  const ids = notices.filter(isDue).map(({ id }) => id);
  if (ids.length === 0) return;

  useCacheIndex.setState({ notices: notices.filter((entry) => !isDue(entry)) });
  savedNoticesChanged.emit();
  await removeStrayFiles();
  await deleteNotices(shelf, ids);
}

export async function forgetNotice(noticeId: string): Promise<void> {
  await onShelf((shelf) => evict(shelf, ({ id }) => id === noticeId));
}

export async function forgetExpired(): Promise<void> {
  const now = Date.now();
  await onShelf((shelf) => evict(shelf, (entry) => hasExpired(entry, now)));
}

export async function clearCache(): Promise<void> {
  await onShelf((shelf) => evict(shelf, () => true));
}

/** The index, once the cache has opened and earlier writes have ended. */
export async function readIndex(): Promise<IndexEntry[]> {
  return (await onShelf(async () => useCacheIndex.getState().notices)) ?? [];
}

export function readSavedNotice(id: string): Promise<Notice | null> {
  return onShelf((shelf) => findSaved(shelf, id));
}

export async function readSavedNotices(query: NoticeListQuery): Promise<NoticePage> {
  const page = await onShelf((shelf) => selectPage(shelf, query));
  if (!page) return { notices: [], nextCursor: null };
  // A row that could not be deleted is no longer in the index.
  return { ...page, notices: page.notices.filter(({ id }) => findEntry(id)) };
}
