import { hasExpired, type Notice, type NoticeListQuery, type NoticePage } from '@pinweek/contract';
import { useCacheIndex } from '../../../store/cacheIndex';
import { withReaderCache, savedNoticesChanged } from './access';
import { keepFile, removeStrayFiles } from './files';
import {
  deleteNotices,
  entryOf,
  selectNotice,
  selectPage,
  upsertNotice,
  type IndexEntry,
  type ReaderCache,
} from './tables';

const findEntry = (id: string) => useCacheIndex.getState().notices.find((entry) => entry.id === id);

async function findSaved(cache: ReaderCache, id: string): Promise<Notice | null> {
  return findEntry(id) ? selectNotice(cache, id) : null;
}

/** The file comes first, so that it can be read even if the database cannot be written. */
async function store(cache: ReaderCache, notice: Notice): Promise<void> {
  const entry = entryOf(notice);
  const isNewOrHasNewFile = findEntry(notice.id)?.fileKey !== entry.fileKey;

  if (isNewOrHasNewFile) {
    useCacheIndex.setState(({ notices }) => ({
      notices: [...notices.filter(({ id }) => id !== entry.id), entry],
    }));
    keepFile(notice);
    await removeStrayFiles();
  }
  await upsertNotice(cache, notice);
  savedNoticesChanged.emit();
}

/** Keeps a notice that the user has opened, and fetches its file. */
export async function saveNotice(notice: Notice): Promise<void> {
  await withReaderCache((cache) => store(cache, notice));
}

/** Does nothing to a notice that is not saved. */
export async function changeSavedNotice(
  id: string,
  change: (notice: Notice) => Notice,
): Promise<void> {
  await withReaderCache(async (cache) => {
    const saved = await findSaved(cache, id);
    if (saved) await store(cache, change(saved));
  });
}

/** Fetches a saved notice's file if an earlier download failed or was cut short. */
export function retryFile(id: string): void {
  void withReaderCache(async (cache) => {
    const saved = await findSaved(cache, id);
    if (saved) keepFile(saved);
  });
}

/** The files go first: on a full phone, SQLite needs the room that they free even to delete. */
async function evict(cache: ReaderCache, isDue: (entry: IndexEntry) => boolean): Promise<void> {
  const { notices } = useCacheIndex.getState();
  const ids = notices.filter(isDue).map(({ id }) => id);
  if (ids.length === 0) return;

  useCacheIndex.setState({ notices: notices.filter((entry) => !isDue(entry)) });
  savedNoticesChanged.emit();
  await removeStrayFiles();
  await deleteNotices(cache, ids);
}

export async function forgetNotice(noticeId: string): Promise<void> {
  await withReaderCache((cache) => evict(cache, ({ id }) => id === noticeId));
}

export async function forgetExpired(): Promise<void> {
  const now = Date.now();
  await withReaderCache((cache) => evict(cache, (entry) => hasExpired(entry, now)));
}

export async function clearCache(): Promise<void> {
  await withReaderCache((cache) => evict(cache, () => true));
}

/** The index, once the cache has opened and earlier writes have ended. */
export async function readIndex(): Promise<IndexEntry[]> {
  return (await withReaderCache(async () => useCacheIndex.getState().notices)) ?? [];
}

export function readSavedNotice(id: string): Promise<Notice | null> {
  return withReaderCache((cache) => findSaved(cache, id));
}

export async function readSavedNotices(query: NoticeListQuery): Promise<NoticePage> {
  const page = await withReaderCache((cache) => selectPage(cache, query));
  if (!page) return { notices: [], nextCursor: null };
  // A row that could not be deleted is no longer in the index.
  return { ...page, notices: page.notices.filter(({ id }) => findEntry(id)) };
}
