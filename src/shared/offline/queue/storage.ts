/** The queue on disk: its list of actions, and its own copy of each waiting file. */
import { randomUUID } from 'expo-crypto';
import { shallow } from 'zustand/shallow';
import { useQueueStore } from '../../../store/queue';
import { device } from '../../device';
import { t } from '../../i18n';
import { ShownError } from '../../utils/errors';
import { extensionOf } from '../../utils/fileName';
import { oneAtATime } from '../../utils/oneAtATime';
import { fileOf, isWaiting, type LocalFile, type PendingAction } from './actions';

/** Android cannot read back a saved value of over 2 MB, and a character can take three bytes. */
const MAX_SAVED_LENGTH = 600_000;

/** Whatever reads the list in order to change it does both in one turn. */
export const inTurn = oneAtATime();

export const savedActions = () => useQueueStore.getState().actions;

export function findAction(id: string): PendingAction | undefined {
  return savedActions().find((action) => action.id === id);
}

const outboxOf = (userId: string) => `outbox/${userId}`;

export function newOutboxPath(userId: string, file: LocalFile): string {
  return `${outboxOf(userId)}/${randomUUID()}${extensionOf(file.path)}`;
}

function neededPaths(): string[] {
  return savedActions()
    .filter(isWaiting)
    .flatMap((action) => fileOf(action)?.path ?? []);
}

/** A file that cannot be removed now goes in the next launch's sweep. */
export async function removeUnneeded(paths: string[]): Promise<void> {
  const needed = new Set(neededPaths());
  const unneeded = paths.filter((path) => !needed.has(path));
  await Promise.allSettled(unneeded.map((path) => device().files.remove(path)));
}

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
  await removeUnneeded(neededBefore);
}

/** Opening and closing take a turn too, so that no change can straddle two accounts. */
export const queueStorage = {
  open: (userId: string) =>
    inTurn(async () => {
      await useQueueStore.open(userId);
      await removeUnneeded(await device().files.list(outboxOf(userId)));
    }),
  close: () => inTurn(useQueueStore.close),
  erase: (userId: string) =>
    inTurn(async () => {
      await useQueueStore.erase(userId);
      await device().files.remove(outboxOf(userId));
    }),
};
