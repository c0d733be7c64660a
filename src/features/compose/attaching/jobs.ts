/** Getting a file into a draft. A job goes on when its draft is kept and Compose closes. */
import { create } from 'zustand';
import { findDraft, setDraftFile, withWorkFolder } from '../../../shared/drafts';
import { t } from '../../../shared/i18n';
import type { LocalFile } from '../../../shared/offline/queue';
import { messageOf } from '../../../shared/utils/errors';
import { inform } from '../../../store/dialog';
import { useDraftStore } from '../../../store/drafts';

type Step = 'preparing' | 'compressing' | 'downloading';

export interface Job {
  name: string;
  step: Step;
  fraction: number;
  cancel(): void;
}

export interface Workshop {
  /** Where to leave the file, and anything made on the way. */
  folder: string;
  signal: AbortSignal;
  onProgress(step: Step, fraction: number): void;
}

/** By the draft's notice id. */
const useJobs = create<Record<string, Job | undefined>>(() => ({}));

export const useJob = (noticeId: string) => useJobs((jobs) => jobs[noticeId]);

export function explainRefusal(message: string): void {
  void inform({ icon: 'error', tone: 'red', title: t('compose.attachment.refused'), message });
}

/** Never rejects: a failure is explained to the user, and the draft keeps the file that it had. */
export async function runJob(
  noticeId: string,
  name: string,
  makeFile: (workshop: Workshop) => Promise<LocalFile>,
): Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;

  function show(job: Job | undefined) {
    if (!signal.aborted) useJobs.setState({ [noticeId]: job });
  }

  function cancel() {
    show(undefined);
    controller.abort();
  }

  const onProgress = (step: Step, fraction: number) => show({ name, step, fraction, cancel });
  const stopWatching = useDraftStore.subscribe(() => {
    if (!findDraft(noticeId)) cancel();
  });

  useJobs.getState()[noticeId]?.cancel();
  onProgress('preparing', 0);
  try {
    await withWorkFolder(async (folder) => {
      const file = await makeFile({ folder, signal, onProgress });
      if (!signal.aborted) await setDraftFile(noticeId, file);
    });
  } catch (error) {
    if (!signal.aborted) explainRefusal(messageOf(error));
  } finally {
    stopWatching();
    show(undefined);
  }
}
