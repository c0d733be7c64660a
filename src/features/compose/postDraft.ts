import { device } from '../../shared/device';
import {
  changesIn,
  holdsWork,
  removeDraft,
  saveDraft,
  setDraftFile,
  withWorkFolder,
} from '../../shared/drafts';
import { t } from '../../shared/i18n';
import { enqueue, fileOf, takeBack, type ActionRequest } from '../../shared/offline/queue';
import { ShownError, throwStorageError } from '../../shared/utils/errors';
import { extensionOf } from '../../shared/utils/fileName';
import type { Draft } from '../../store/drafts';

function requestFor(draft: Draft): ActionRequest {
  const { mode, noticeId, title, body, spaces, file } = draft;
  if (mode === 'edit') {
    const payload = { noticeId, noticeTitle: title, changes: changesIn(draft) };
    return { type: 'editNotice', payload };
  }
  if (file === 'original') throw new Error('A post needs its own copy of the attachment.');
  return { type: 'createNotice', payload: { noticeId, title, body, spaces, file } };
}

/** Hands a draft to the queue. Resolves to its action's id, or to null for an edit that changes nothing. */
export async function postDraft(draft: Draft): Promise<string | null> {
  const actionId = holdsWork(draft) ? await enqueue(requestFor(draft)) : null;
  // The notice is queued whatever happens here, and the next launch drops a leftover draft.
  await Promise.allSettled([removeDraft(draft.noticeId)]);
  return actionId;
}

/** Stops an upload and makes it a draft again. Rejects when it is too late. */
export async function cancelUpload(actionId: string, draft: Draft): Promise<void> {
  const wasInTime = await takeBack(actionId, (action) =>
    withWorkFolder(async (folder) => {
      const file = fileOf(action);
      if (!file) return saveDraft(draft);

      const path = `${folder}/copy${extensionOf(file.path)}`;
      await device().files.copy(file.path, path).catch(throwStorageError);
      await saveDraft(draft);
      await setDraftFile(draft.noticeId, { ...file, path });
    }),
  );
  if (!wasInTime) throw new ShownError(t('compose.tooLate'));
}
