import type { Attachment } from '@pinweek/contract';
import { randomUUID } from 'expo-crypto';
import { currentSession } from '../../store/session';
import { authHeaders, failWithoutReply, readReply } from '../api/http';
import { whileProgressing, type TransferControls } from '../api/transfer';
import { device } from '../device';
import type { NamedFile } from '../device/sharing';
import { t } from '../i18n';
import { ShownError, throwStorageError } from '../utils/errors';
import { fetchNotice } from './notices';

const PARTIAL_DOWNLOADS = 'partial';

/** For a file of the moment. If the app is killed with it there, the next launch removes it. */
export const newScratchPath = () => `${PARTIAL_DOWNLOADS}/${randomUUID()}`;

/** As axios does, leaves a body that is not JSON as text. */
function parseBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return body;
  }
}

/** A cancelled upload rejects too: the caller tells it by its own signal. */
export async function uploadFile(
  { path, name, mime }: NamedFile,
  caller: Partial<TransferControls> = {},
): Promise<Attachment> {
  const { apiUrl, files, transfers } = device();
  const token = currentSession()?.token;
  const request = { url: `${apiUrl}/uploads`, headers: authHeaders(token), path, name, mime };
  if ((await files.size(path)) === null) throw new ShownError(t('files.missing'));

  const { status, body } = await whileProgressing(
    (controls) => transfers.upload({ ...request, ...controls }),
    caller,
  ).catch((error) => (caller.signal?.aborted ? Promise.reject(error) : failWithoutReply()));

  const data = parseBody(body);
  const isOverProxyLimit = status === 413 && typeof data === 'string';
  if (isOverProxyLimit) throw new ShownError(t('files.overProxyLimit'));
  return readReply({ status, data }, token);
}

/** How to ask for a file, to download or to stream it. */
export function fileRequest({ url }: Attachment) {
  return { url: device().apiUrl + url, headers: authHeaders() };
}

/** The phone gives no status for a failed download, so the notice's own route is asked. */
async function explainFailedDownload(noticeId: string, wanted: Attachment): Promise<never> {
  const { attachment } = await fetchNotice(noticeId);
  const isStillAttached = attachment?.fileKey === wanted.fileKey;
  throw new ShownError(t(isStillAttached ? 'files.interrupted' : 'files.replaced'));
}

/** Only the whole file ever reaches `toPath`. A cancelled download rejects too. */
export async function downloadFile(
  { noticeId, attachment, toPath }: { noticeId: string; attachment: Attachment; toPath: string },
  caller: Partial<TransferControls> = {},
): Promise<void> {
  const { files, transfers } = device();
  const path = newScratchPath();
  const request = { ...fileRequest(attachment), path };
  const explain = () => explainFailedDownload(noticeId, attachment);

  try {
    await whileProgressing(
      (controls) => transfers.download({ ...request, ...controls }),
      caller,
    ).catch((error) => (caller.signal?.aborted ? Promise.reject(error) : explain()));

    if ((await files.size(path)) !== attachment.sizeBytes) await explain();
    await files.move(path, toPath).catch(throwStorageError);
  } finally {
    await files.remove(path);
  }
}

/** Clears away what was half downloaded when the app was last killed. */
export function removePartialDownloads(): Promise<void> {
  return device().files.remove(PARTIAL_DOWNLOADS);
}
