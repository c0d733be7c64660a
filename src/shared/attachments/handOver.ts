/** Gives a notice's file to the user. These show their own progress and errors, and never reject. */
import { AppState } from 'react-native';
import { endHandOver, putHandOver, useHandOverStore, type HandOver } from '../../store/handOvers';
import { showErrorToast, showToast } from '../../store/toast';
import { device } from '../device';
import type { NamedFile } from '../device/sharing';
import { t } from '../i18n';
import { cachedFilePath } from '../offline/cache';
import { countDownload } from '../offline/engagement';
import type { ShownNotice } from '../offline/queue';
import { downloadFile, newScratchPath } from '../services/files';
import { failWith } from '../utils/errors';
import { oneAtATime } from '../utils/oneAtATime';

type NoticeFile = Pick<ShownNotice, 'id' | 'attachment' | 'localFilePath'>;

/** The system shows one share sheet or folder picker at a time. */
const inTurn = oneAtATime();

/** Android opens nothing for an app in the background, where a long download may well end. */
function untilInForeground(): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState !== 'background') return resolve();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

/** Cancel ends only the wait: the cache goes on with its download. */
async function findOnPhone(notice: NoticeFile, signal: AbortSignal): Promise<string | null> {
  const cancelled = new Promise<null>((resolve) => {
    signal.addEventListener('abort', () => resolve(null));
  });
  return notice.localFilePath ?? Promise.race([cachedFilePath(notice), cancelled]);
}

async function downloadCopy(noticeId: string, job: HandOver, toPath: string, signal: AbortSignal) {
  const { attachment } = job;
  const onProgress = (bytesDone: number) =>
    putHandOver({ ...job, fraction: bytesDone / attachment.sizeBytes });

  onProgress(0);
  await downloadFile({ noticeId, attachment, toPath }, { signal, onProgress });
  putHandOver({ ...job, fraction: null });
}

async function handOver(notice: NoticeFile, give: (file: NamedFile) => Promise<void>) {
  const { id, attachment } = notice;
  if (!attachment || attachment.fileKey in useHandOverStore.getState().handOvers) return;

  const { files, reportError } = device();
  const controller = new AbortController();
  const { signal } = controller;
  const job = { attachment, fraction: null, cancel: () => controller.abort() };
  const copyPath = newScratchPath();
  putHandOver(job);
  // At the tap, because iOS never says whether the user kept the file.
  countDownload(id);

  try {
    const ownPath = await findOnPhone(notice, signal);
    if (!ownPath) await downloadCopy(id, job, copyPath, signal);

    const file = { path: ownPath ?? copyPath, name: attachment.name, mime: attachment.mime };
    await inTurn(async () => {
      await untilInForeground();
      if (!signal.aborted) await give(file);
    });
  } catch (error) {
    if (!signal.aborted) showErrorToast(error);
  }
  await files.remove(copyPath).catch(reportError);
  endHandOver(attachment.fileKey);
}

export function shareAttachment(notice: NoticeFile): Promise<void> {
  const { sharing } = device();
  return handOver(notice, (file) =>
    sharing.shareFile(file).catch(failWith(t('attachment.shareFailed'))),
  );
}

export function downloadAttachment(notice: NoticeFile): Promise<void> {
  const { sharing } = device();
  return handOver(notice, async (file) => {
    const outcome = await sharing.saveFile(file).catch(failWith(t('attachment.saveFailed')));
    if (outcome === 'saved') showToast(t('attachment.saved', { name: file.name }));
  });
}
