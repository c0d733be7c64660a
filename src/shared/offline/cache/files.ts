import { MAX_CACHED_FILE_BYTES, type Attachment, type Notice } from '@pinweek/contract';
import { useCacheIndex, type FileState } from '../../../store/cacheIndex';
import { device } from '../../device';
import { downloadFile } from '../../services/files';
import { withReaderCache } from './access';

const FOLDER = 'notices';

type NoticeFile = Pick<Notice, 'id' | 'attachment'>;

/** The downloads under way, by file key. */
const downloads = new Map<string, { cancel: AbortController; ended: Promise<void> }>();

const pathOf = (fileKey: string) => `${FOLDER}/${fileKey}`;
const stateOf = (fileKey: string) => useCacheIndex.getState().files[fileKey];

function setFileState(fileKey: string, state: FileState): void {
  useCacheIndex.setState(({ files }) => ({ files: { ...files, [fileKey]: state } }));
}

export function isTooLargeToKeep({ sizeBytes }: Attachment): boolean {
  return sizeBytes > MAX_CACHED_FILE_BYTES;
}

async function download(noticeId: string, attachment: Attachment, signal: AbortSignal) {
  const { fileKey, sizeBytes } = attachment;
  const path = pathOf(fileKey);
  let percentShown = 0;

  function show(state: FileState) {
    if (!signal.aborted) setFileState(fileKey, state);
  }

  function onProgress(bytesDone: number) {
    const percent = Math.floor((100 * bytesDone) / sizeBytes);
    if (percent === percentShown || stateOf(fileKey)?.status !== 'downloading') return;
    percentShown = percent;
    show({ status: 'downloading', fraction: percent / 100 });
  }

  show({ status: 'downloading', fraction: 0 });
  try {
    await downloadFile({ noticeId, attachment, toPath: path }, { signal, onProgress });
    show({ status: 'ready', path });
  } catch (error) {
    show({ status: 'failed', error });
  }
}

/** Starts to download a saved notice's file, unless it is here, on its way or too large. */
export function keepFile({ id, attachment }: NoticeFile): void {
  if (!attachment || isTooLargeToKeep(attachment)) return;
  const { fileKey } = attachment;
  const state = stateOf(fileKey);
  if (state && state.status !== 'failed') return;

  const cancel = new AbortController();
  const ended = download(id, attachment, cancel.signal).finally(() => downloads.delete(fileKey));
  downloads.set(fileKey, { cancel, ended });
}

/** The saved file, once a download under way has ended. Null when the phone does not have it. */
export async function cachedFilePath({ attachment }: NoticeFile): Promise<string | null> {
  if (!attachment) return null;
  const underWay = await withReaderCache(async () => downloads.get(attachment.fileKey));
  await underWay?.ended;

  const state = stateOf(attachment.fileKey);
  return state?.status === 'ready' ? state.path : null;
}

/** Only whole files reach the folder, so whatever is in it is ready. */
export async function indexFilesOnDisk(): Promise<void> {
  const files: Record<string, FileState> = {};
  for (const path of await device().files.list(FOLDER)) {
    files[path.slice(pathOf('').length)] = { status: 'ready', path };
  }
  useCacheIndex.setState({ files });
}

async function removeFile(fileKey: string): Promise<void> {
  const underWay = downloads.get(fileKey);
  underWay?.cancel.abort();
  await underWay?.ended;

  useCacheIndex.setState(({ files: { [fileKey]: removed, ...files } }) => ({ files }));
  await device().files.remove(pathOf(fileKey));
}

/** Removes, or stops downloading, each file that no notice in the index has. */
export async function removeStrayFiles(): Promise<void> {
  const { notices, files } = useCacheIndex.getState();
  const wanted = new Set(notices.map(({ fileKey }) => fileKey));
  const strays = Object.keys(files).filter((fileKey) => !wanted.has(fileKey));
  await Promise.all(strays.map(removeFile));
}

export async function removeAllFiles(): Promise<void> {
  await Promise.all(Object.keys(useCacheIndex.getState().files).map(removeFile));
  await device().files.remove(FOLDER);
}
