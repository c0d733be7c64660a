/** Getting a file into a draft. A job goes on when its draft is kept and Compose closes. */
import { findDraft, setDraftFile, withWorkFolder } from '../../../shared/drafts';
import { t } from '../../../shared/i18n';
import type { LocalFile } from '../../../shared/offline/queue';
import { messageOf } from '../../../shared/utils/errors';
import { inform } from '../../../store/dialog';
import { useJobStore, type Job } from '../../../store/attachingJobs';
import { useDraftStore } from '../../../store/drafts';

export interface JobContext {
  /** Where to leave the file, and anything made on the way. */
  folder: string;
  signal: AbortSignal;
  onProgress(step: Job['step'], fraction: number): void;
}

export const useJob = (noticeId: string) => useJobStore((jobs) => jobs[noticeId]);

export function explainRefusal(message: string): void {
  void inform({ icon: 'error', tone: 'red', title: t('compose.attachment.refused'), message });
}

/** Resolves to whether it worked. A failure is explained, and the draft keeps the file that it had. */
export async function runJob(
  noticeId: string,
  name: string,
  makeFile: (context: JobContext) => Promise<LocalFile>,
): Promise<boolean> {
  const controller = new AbortController();
  const { signal } = controller;

  function show(job: Job | undefined) {
    if (!signal.aborted) useJobStore.setState({ [noticeId]: job });
  }

  function cancel() {
    show(undefined);
    controller.abort();
  }

  const onProgress = (step: Job['step'], fraction: number) =>
    show({ name, step, fraction, cancel });
  const stopWatching = useDraftStore.subscribe(() => {
    if (!findDraft(noticeId)) cancel();
  });

  useJobStore.getState()[noticeId]?.cancel();
  onProgress('preparing', 0);
  try {
    await withWorkFolder(async (folder) => {
      const file = await makeFile({ folder, signal, onProgress });
      if (!signal.aborted) await setDraftFile(noticeId, file);
    });
    return !signal.aborted;
  } catch (error) {
    if (!signal.aborted) explainRefusal(messageOf(error));
    return false;
  } finally {
    stopWatching();
    show(undefined);
  }
}
