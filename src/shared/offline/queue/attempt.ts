/** One try at one step of an action: its upload, or its call. */
import { isOffline, useConnectionStore } from '../../../store/connection';
import { useQueueStore, useUploadStore } from '../../../store/queue';
import { showErrorToast, showToast } from '../../../store/toast';
import { isRefusal } from '../../api/errors';
import { device } from '../../device';
import { t } from '../../i18n';
import { uploadFile } from '../../services/files';
import { checkHealth } from '../../services/health';
import { ShownError } from '../../utils/errors';
import { createSignal } from '../../utils/signal';
import { fileOf, type LocalFile, type PendingAction } from './actions';
import { withDelivery } from './editing';
import { afterFailure, paused } from './failures';
import { done, withFinished } from './order';
import { send, type Outcome } from './send';
import { findAction, inTurn, saveActions, savedActions } from './storage';

/** Emitted while the action still lies over the screens, so that caches can follow without a flicker. */
export const actionSettled = createSignal<{ action: PendingAction; outcome: Outcome }>();

/** A fault in a listener must not keep the action from finishing. */
function announce(action: PendingAction, outcome: Outcome): void {
  try {
    actionSettled.emit({ action, outcome });
  } catch (error) {
    device().reportError(error);
  }
}

/** False once the user has discarded the action, or given it another file. */
function isStillWanted(action: PendingAction): boolean {
  const saved = findAction(action.id);
  return saved !== undefined && fileOf(saved)?.path === fileOf(action)?.path;
}

/** `run` is aborted when the queue stops. From then on, nothing more is sent, saved or shown. */
export function attempt(action: PendingAction, run: AbortController): Promise<void> {
  const isAbandoned = () => run.signal.aborted || !isStillWanted(action);

  const record = (change: (actions: PendingAction[]) => PendingAction[]) =>
    inTurn(async () => {
      if (!isAbandoned()) await saveActions(change(savedActions()));
    });

  async function upload(file: LocalFile) {
    const controller = new AbortController();
    const stopIfAbandoned = () => isAbandoned() && controller.abort();
    const stopWatching = useQueueStore.subscribe(stopIfAbandoned);
    run.signal.addEventListener('abort', stopIfAbandoned);
    useUploadStore.setState({ actionId: action.id, bytesDone: 0 });
    try {
      return await uploadFile(file, {
        signal: controller.signal,
        onProgress: (bytesDone) => useUploadStore.setState({ bytesDone }),
      });
    } finally {
      stopWatching();
      run.signal.removeEventListener('abort', stopIfAbandoned);
    }
  }

  function onUploaded({ fileKey }: { fileKey: string }) {
    return record((actions) => withDelivery(actions, action.id, { state: 'sending', fileKey }));
  }

  async function onSent({ outcome, isDropped }: { outcome: Outcome; isDropped: boolean }) {
    if (run.signal.aborted) return;
    announce(action, outcome);
    if (!isDropped) return record((actions) => withFinished(actions, action));

    const note = t(outcome.kind === 'commentGone' ? 'queue.commentGone' : 'queue.noticeGone');
    showToast(note);
    await record((actions) => withDelivery(actions, action.id, done(note)));
  }

  async function onFailed(error: unknown) {
    if (isAbandoned()) return;
    if (isRefusal(error, 'signed_out')) return run.abort();
    if (!(error instanceof ShownError)) device().reportError(error);
    if (!useConnectionStore.getState().hasNetwork) {
      return record((actions) => withDelivery(actions, action.id, paused(action)));
    }

    // If only this call was lost, the next reply would pass for a reconnect and cut the backoff short.
    if (isOffline()) await Promise.allSettled([checkHealth()]);

    const delivery = afterFailure(action, error);
    await record((actions) => withDelivery(actions, action.id, delivery));
    if (delivery.state !== 'failed' || isAbandoned()) return;
    if (delivery.wasRefused) showErrorToast(error);
    else showToast(t('queue.gaveUp'));
  }

  const file = fileOf(action);
  if (file && !action.fileKey) return upload(file).then(onUploaded, onFailed);
  return send(action).then(onSent, onFailed);
}
