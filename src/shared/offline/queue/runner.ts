import { differenceInHours } from 'date-fns/differenceInHours';
import { isOffline, useConnectionStore } from '../../../store/connection';
import { useQueueStore } from '../../../store/queue';
import { useSessionStore, type Session } from '../../../store/session';
import { showErrorToast, showToast } from '../../../store/toast';
import { t } from '../../i18n';
import { oneAtATime } from '../../utils/oneAtATime';
import { fileOf, isWaiting, type Delivery, type PendingAction } from './actions';
import { attempt } from './attempt';
import { retried, withDelivery } from './editing';
import { msUntilDue } from './failures';
import { nextInLine } from './order';
import { findAction, inTurn, saveActions, savedActions } from './storage';

const KEEP_DONE_HOURS = 24;
const REST_AFTER_FAULT_MS = 120_000;

function isWorthKeeping({ doneAt }: PendingAction): boolean {
  return doneAt === null || differenceInHours(Date.now(), doneAt) < KEEP_DONE_HOURS;
}

const ranOutOfTries = (action: PendingAction) => action.state === 'failed' && !action.wasRefused;

/** Clears out what is over, and queues again each action that `isDue` picks. */
async function refresh(departmentId: string | null, isDue: (action: PendingAction) => boolean) {
  const isOurs = (action: PendingAction) => action.departmentId === departmentId;
  const leftBehind = savedActions().filter((action) => !isOurs(action) && isWaiting(action));
  const kept = savedActions().filter(isOurs).filter(isWorthKeeping);

  await saveActions(kept.map((action) => (isDue(action) ? retried(action) : action)));
  if (leftBehind.length > 0) showToast(t('queue.leftBehind', { count: leftBehind.length }));
}

function underWay(action: PendingAction): Partial<Delivery> {
  if (fileOf(action) && !action.fileKey) return { state: 'uploading', nextTryAt: null };
  return { state: 'sending', nextTryAt: null, mayHaveArrived: true };
}

/** Sends an account's actions one at a time, until `stop` or until its sign-in or department ends. */
export function startQueue(token: string, departmentId: string | null) {
  const run = new AbortController();
  const oneStepAtATime = oneAtATime();
  let backoff: ReturnType<typeof setTimeout> | undefined;
  let restUntil = 0;

  /** Notes on disk that the next action is going out, before it does. */
  async function beginNext(): Promise<PendingAction | undefined> {
    clearTimeout(backoff);
    const next = nextInLine(savedActions());
    const canSend = !run.signal.aborted && useConnectionStore.getState().hasNetwork;
    if (!next || !canSend) return undefined;

    const wait = Math.max(msUntilDue(next, Date.now()), restUntil - Date.now());
    if (wait > 0) {
      backoff = setTimeout(wake, wait);
      return undefined;
    }
    await saveActions(withDelivery(savedActions(), next.id, underWay(next)));
    return findAction(next.id);
  }

  async function step() {
    try {
      const action = await inTurn(beginNext);
      if (action && !run.signal.aborted) await attempt(action, run);
    } catch (error) {
      // With the storage full, no result can be noted: going on would send one action over and over.
      restUntil = Date.now() + REST_AFTER_FAULT_MS;
      showErrorToast(error);
      wake();
    }
  }

  /** Every step that gets anywhere changes the list, which wakes the queue for the next. */
  function wake() {
    void oneStepAtATime(step);
  }

  function resume(isDue = ranOutOfTries) {
    restUntil = 0;
    inTurn(async () => {
      if (!run.signal.aborted) await refresh(departmentId, isDue);
    })
      .catch(showErrorToast)
      .then(wake);
  }

  const isOurSession = (session: Session | null) =>
    session?.token === token && session.user.departmentId === departmentId;

  const subscriptions = [
    useQueueStore.subscribe(wake),
    useSessionStore.subscribe(({ session }) => {
      if (!isOurSession(session)) run.abort();
    }),
    useConnectionStore.subscribe((now, before) => {
      if (isOffline(before) && !isOffline(now)) resume((action) => !action.wasRefused);
    }),
  ];
  run.signal.addEventListener('abort', () => {
    clearTimeout(backoff);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  });

  resume();
  return { resume: () => resume(), stop: () => run.abort() };
}
