import { device } from '../../../shared/device';
import { t } from '../../../shared/i18n';
import type { PickedFile } from '../../../store/drafts';
import { prepareFile } from '../pipeline/prepareFile';
import { runJob } from './jobs';

/** Puts a copy of a file through the pipeline into a saved draft. Resolves to whether it got there. */
export function attachFile(noticeId: string, picked: PickedFile): Promise<boolean> {
  const name = picked.name ?? t('compose.attachment.label');
  return runJob(noticeId, name, (context) => prepareFile(picked, context));
}

/** Also deletes the copy that the picker or camera made. */
export async function attachPicked(noticeId: string, picked: PickedFile): Promise<void> {
  await attachFile(noticeId, picked);
  await device().files.discardTemporary(picked.uri);
}
