import { FILE_TYPES, fileRefusals, MAX_ATTACHMENT_BYTES } from '@pinweek/contract';
import { useDraftStore } from '../../store/drafts';
import { device } from '../device';
import { ShownError, throwStorageError } from '../utils/errors';
import { draftFor } from './reopen';
import { findDraft, saveDraft, setDraftFile, withWorkFolder } from './storage';

const { kind, mime } = FILE_TYPES.pdf;

/**
 * Takes the printer's temporary PDF into the draft that the scanner was opened for. Once this
 * resolves the PDF is safe on disk, and if it rejects the draft is as it was.
 */
export function attachScan({ uri, name }: { uri: string; name: string }): Promise<void> {
  const { files } = device();
  const draft = findDraft(useDraftStore.getState().errand?.noticeId) ?? draftFor({ mode: 'new' });

  return withWorkFolder(async (folder) => {
    const path = `${folder}/scan.pdf`;
    await files.copyIn(uri, path).catch(throwStorageError);
    const sizeBytes = await files.size(path);
    if (!sizeBytes) throw new ShownError(fileRefusals.empty);
    if (sizeBytes > MAX_ATTACHMENT_BYTES.pdf) throw new ShownError(fileRefusals.tooLarge('pdf'));

    await saveDraft(draft);
    await setDraftFile(draft.noticeId, { kind, mime, path, name, sizeBytes, durationSec: null });
  }).finally(() => files.discardTemporary(uri));
}
