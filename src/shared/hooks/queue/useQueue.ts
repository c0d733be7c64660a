import { useEffect, useEffectEvent, useRef } from 'react';
import { useConnectionStore, useIsOffline } from '../../../store/connection';
import { useQueueStore, useUploadStore } from '../../../store/queue';
import { fileOf, isWaiting, type PendingAction } from '../../offline/queue/actions';
import { actionSettled } from '../../offline/queue/attempt';
import { isHeld, nextInLine } from '../../offline/queue/order';
import { startQueue } from '../../offline/queue/runner';
import type { Outcome } from '../../offline/queue/send';
import { useUser } from '../account/useUser';
import { useOnForeground } from '../ui/useOnForeground';

/** Sends the user's actions for as long as it is mounted. */
export function useQueueRunner(token: string): void {
  const { departmentId } = useUser();
  const queue = useRef<ReturnType<typeof startQueue>>(null);

  useEffect(() => {
    queue.current = startQueue(token, departmentId);
    return queue.current.stop;
  }, [token, departmentId]);

  useOnForeground(() => queue.current?.resume());
}

export function useActions(): PendingAction[] {
  return useQueueStore((queue) => queue.actions);
}

/** How many actions have not reached the server, failed ones included. */
export function useWaitingCount(): number {
  return useQueueStore(({ actions }) => actions.filter(isWaiting).length);
}

/** An action's state as people see it: `retrying` is the wait between two tries. */
export type Phase = PendingAction['state'] | 'retrying';

function phaseOf({ state, nextTryAt }: PendingAction, hasNetwork: boolean): Phase {
  if (state === 'failed' || state === 'done') return state;
  if (!hasNetwork) return 'queued';
  return nextTryAt ? 'retrying' : state;
}

/** Follows one action. Null once it is discarded. `fraction` is of its upload, in steps of 1%. */
export function useActionProgress(id: string | null | undefined) {
  const action = useQueueStore(({ actions }) => actions.find((saved) => saved.id === id));
  const hasNetwork = useConnectionStore((connection) => connection.hasNetwork);
  const sizeBytes = action && fileOf(action)?.sizeBytes;
  const percent = useUploadStore(({ actionId, bytesDone }) =>
    sizeBytes && actionId === id ? Math.floor((100 * bytesDone) / sizeBytes) : 0,
  );

  if (!action) return null;
  return { action, phase: phaseOf(action, hasNetwork), fraction: Math.min(1, percent / 100) };
}

export function useIsUploading(): boolean {
  const hasNetwork = useConnectionStore((connection) => connection.hasNetwork);
  return useQueueStore(({ actions }) =>
    actions.some((action) => phaseOf(action, hasNetwork) === 'uploading'),
  );
}

/** Whether an action is going out now: not finished, offline, backing off or behind another. */
export function useIsUnderWay(id: string | null | undefined): boolean {
  const next = useQueueStore(({ actions }) => nextInLine(actions));
  return !useIsOffline() && next?.id === id && next?.nextTryAt === null;
}

/** Whether an action is stuck behind the failed post of its notice. */
export function useIsHeld(action: PendingAction | undefined): boolean {
  return useQueueStore(({ actions }) => action !== undefined && isHeld(action, actions));
}

/** For the owner of a query cache: write the outcome into it at once, without awaiting first. */
export function useOnActionSettled(take: (outcome: Outcome, action: PendingAction) => void): void {
  const onSettled = useEffectEvent(take);
  useEffect(() => actionSettled.listen(({ outcome, action }) => onSettled(outcome, action)), []);
}
