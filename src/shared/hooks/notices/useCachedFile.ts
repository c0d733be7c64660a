import type { Notice } from '@pinweek/contract';
import { useCacheIndex, type FileState } from '../../../store/cacheIndex';
import { isTooLargeToKeep, retryFile } from '../../offline/cache';

export type CachedFile =
  | Exclude<FileState, { status: 'failed' }>
  | { status: 'failed'; error: unknown; retry(): void }
  | { status: 'tooLarge' };

/** Watches the phone's copy of an open notice's file. Opening the notice starts the download. */
export function useCachedFile(notice: Pick<Notice, 'id' | 'attachment'>): CachedFile {
  const { attachment } = notice;
  const state = useCacheIndex(({ files }) => attachment && files[attachment.fileKey]);

  if (attachment && isTooLargeToKeep(attachment)) return { status: 'tooLarge' };
  if (!state) return { status: 'downloading', fraction: 0 };
  return state.status === 'failed' ? { ...state, retry: () => retryFile(notice.id) } : state;
}
