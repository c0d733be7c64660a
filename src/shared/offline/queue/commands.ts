import { currentSession } from '../../../store/session';
import { device } from '../../device';
import { t } from '../../i18n';
import { ShownError, throwStorageError } from '../../utils/errors';
import { extensionOf } from '../../utils/fileName';
import {
  fileOf,
  isWaiting,
  newAction,
  targetOf,
  type ActionRequest,
  type PendingAction,
} from './actions';
import { findDuplicate, withAdded, withDiscarded, withRetried } from './editing';
import {
  findAction,
  inTurn,
  queueStorage,
  saveActions,
  savedActions,
  withinLimit,
} from './storage';

/** A copy as it will read back from disk, where a field set to `undefined` does not exist. */
const asSaved = (request: ActionRequest): ActionRequest => JSON.parse(JSON.stringify(request));

const add = (action: PendingAction) => saveActions(withinLimit(withAdded(savedActions(), action)));

async function addWithOwnFile(action: PendingAction, userId: string): Promise<void> {
  const file = fileOf(action);
  if (!file) return add(action);

  const callersPath = file.path;
  file.path = queueStorage.newPath(userId, extensionOf(callersPath));
  try {
    await device().files.copy(callersPath, file.path).catch(throwStorageError);
    await add(action);
  } finally {
    await queueStorage.removeUnneeded([file.path]);
  }
}

/**
 * Resolves once the action is on disk, to the id by which it can be followed. The queue copies
 * an attached file, so the caller's stays the caller's to remove.
 */
export const enqueue = (request: ActionRequest): Promise<string> =>
  inTurn(async () => {
    const user = currentSession()?.user;
    if (!user?.departmentId) throw new Error('Only a member of a department can queue an action.');

    const action = newAction(asSaved(request), user.departmentId);
    const duplicate = findDuplicate(savedActions(), action);
    if (duplicate) {
      await saveActions(withRetried(savedActions(), duplicate.id));
      return duplicate.id;
    }

    await addWithOwnFile(action, user.id);
    const wentIntoItsPost = !findAction(action.id);
    return wentIntoItsPost ? targetOf(action) : action.id;
  });

export const retryAction = (id: string): Promise<void> =>
  inTurn(() => saveActions(withRetried(savedActions(), id)));

/** Also stops the action's upload. Rejects if it went through while the user was deciding. */
export const discardAction = (id: string): Promise<void> =>
  inTurn(async () => {
    if (findAction(id)?.state === 'done') throw new ShownError(t('queue.discard.tooLate'));
    await saveActions(withDiscarded(savedActions(), id));
  });

/**
 * Discards an action once `keep` has saved what it wants of it, its file included. Resolves to
 * false, with nothing changed, if the server may already have it. `keep` must not wait on the queue.
 */
export const takeBack = (
  id: string,
  keep: (action: PendingAction) => Promise<void>,
): Promise<boolean> =>
  inTurn(async () => {
    const action = findAction(id);
    if (!action || !isWaiting(action) || action.mayHaveArrived) return false;
    await keep(action);
    await saveActions(withDiscarded(savedActions(), id));
    return true;
  });
