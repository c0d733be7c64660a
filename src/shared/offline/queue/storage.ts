/** The queue on disk: its list of actions, and its own copy of each waiting file. */
import { shallow } from 'zustand/shallow';
import { useQueueStore } from '../../../store/queue';
import { t } from '../../i18n';
import { createAccountStorage } from '../../utils/accountStorage';
import { ShownError } from '../../utils/errors';
import { fileOf, isWaiting, type PendingAction } from './actions';

/** Android cannot read back a saved value of over 2 MB, and a character can take three bytes. */
const MAX_SAVED_LENGTH = 600_000;

export const savedActions = () => useQueueStore.getState().actions;

export function findAction(id: string): PendingAction | undefined {
  return savedActions().find((action) => action.id === id);
}

function neededPaths(): string[] {
  return savedActions()
    .filter(isWaiting)
    .flatMap((action) => fileOf(action)?.path ?? []);
}

export const queueStorage = createAccountStorage({
  store: useQueueStore,
  folder: 'outbox',
  neededPaths,
});

/** Whatever reads the list in order to change it does both in one turn. */
export const { inTurn } = queueStorage;

const fits = (actions: PendingAction[]) => JSON.stringify(actions).length <= MAX_SAVED_LENGTH;

/** A list that has grown too long loses what is done. If that is not enough, it is refused. */
export function withinLimit(actions: PendingAction[]): PendingAction[] {
  const fitting = [actions, actions.filter(isWaiting)].find(fits);
  if (!fitting) throw new ShownError(t('queue.full'));
  return fitting;
}

export async function saveActions(actions: PendingAction[]): Promise<void> {
  if (shallow(actions, savedActions())) return;
  const neededBefore = neededPaths();
  await useQueueStore.save(() => ({ actions }));
  await queueStorage.removeUnneeded(neededBefore);
}
