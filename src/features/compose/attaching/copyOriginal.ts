import { device } from '../../../shared/device';
import { saveDraft } from '../../../shared/drafts';
import { cachedFilePath } from '../../../shared/offline/cache';
import { downloadFile } from '../../../shared/services/files';
import { throwStorageError } from '../../../shared/utils/errors';
import { extensionOf } from '../../../shared/utils/fileName';
import type { Draft } from '../../../store/drafts';
import { runJob } from './jobs';

/** A notice that is posted again needs a file of its own, since the original's goes when it expires. */
export function lacksOwnCopy({ mode, file }: Draft): boolean {
  return file === 'original' && mode !== 'edit';
}

export async function copyOriginal(draft: Draft): Promise<void> {
  const { original } = draft;
  if (!original?.attachment) return;
  const { attachment } = original;
  const { fileKey, url, ...facts } = attachment;

  await saveDraft(draft);
  await runJob(draft.noticeId, facts.name, async ({ folder, signal, onProgress }) => {
    const path = `${folder}/copy${extensionOf(fileKey)}`;
    const pathOnPhone = original.localFilePath ?? (await cachedFilePath(original));

    if (pathOnPhone) {
      await device().files.copy(pathOnPhone, path).catch(throwStorageError);
    } else {
      await downloadFile(
        { noticeId: original.id, attachment, toPath: path },
        { signal, onProgress: (bytes) => onProgress('downloading', bytes / facts.sizeBytes) },
      );
    }
    return { ...facts, path };
  });
}
