import type { Attachment } from '@pinweek/contract';
import { useCachedFile, type CachedFile } from '../../../shared/hooks/notices/useCachedFile';
import type { ShownNotice } from '../../../shared/offline/queue';

export type NoticeWithFile = ShownNotice & { attachment: Attachment };

export function hasFile(notice?: ShownNotice): notice is NoticeWithFile {
  return Boolean(notice?.attachment);
}

/** The phone's copy of the file: the queue's while it waits to be sent, and then the cache's. */
export function useNoticeFile(notice: NoticeWithFile): CachedFile {
  const cached = useCachedFile(notice);
  return notice.localFilePath ? { status: 'ready', path: notice.localFilePath } : cached;
}
