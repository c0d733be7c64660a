import { create } from 'zustand';
import type { IndexEntry } from '../shared/offline/cache/tables';

export type FileState =
  | { status: 'ready'; path: string }
  | { status: 'downloading'; fraction: number }
  | { status: 'failed'; error: unknown };

interface CacheIndex {
  /** Whose notices these are. Null while the cache is closed, when it neither reads nor writes. */
  reader: string | null;
  notices: IndexEntry[];
  /** By file key. */
  files: Record<string, FileState>;
}

/** What the cache holds. It is built from the database and the disk, so it cannot drift from them. */
export const useCacheIndex = create<CacheIndex>(() => ({ reader: null, notices: [], files: {} }));

export function useIsCacheOpen(): boolean {
  return useCacheIndex(({ reader }) => reader !== null);
}

/** The size is that of the saved files, beside which the text is nothing. */
export function useCacheTotals() {
  const noticeCount = useCacheIndex(({ notices }) => notices.length);
  const sizeBytes = useCacheIndex(({ notices, files }) =>
    notices
      .filter(({ fileKey }) => fileKey && files[fileKey]?.status === 'ready')
      .reduce((sum, entry) => sum + entry.sizeBytes, 0),
  );
  return { noticeCount, sizeBytes };
}
