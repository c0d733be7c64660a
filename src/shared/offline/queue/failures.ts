/** What becomes of an action whose try has failed. */
import { ApiError, isRefusal, isTemporary } from '../../api/errors';
import { t } from '../../i18n';
import { messageOf } from '../../utils/errors';
import type { Delivery, PendingAction } from './actions';

const BACKOFF_MS = [5_000, 30_000, 120_000, 600_000];

export function msUntilDue({ nextTryAt }: PendingAction, now: number): number {
  const wait = nextTryAt ? Date.parse(nextTryAt) - now : 0;
  const clockWasSetBack = wait > Math.max(...BACKOFF_MS);
  return clockWasSetBack ? 0 : Math.max(0, wait);
}

function backOff(action: PendingAction, error: unknown): Partial<Delivery> {
  const gotNoReply = error instanceof ApiError && error.status === null;
  const lastError = gotNoReply ? t('queue.noAnswer') : messageOf(error);
  const attempts = action.attempts + 1;

  const wait = BACKOFF_MS[action.attempts];
  if (wait === undefined) return { state: 'failed', attempts, lastError };
  const nextTryAt = new Date(Date.now() + wait).toISOString();
  return { ...paused(action), attempts, lastError, nextTryAt };
}

/** An interrupted upload stays `uploading` until it restarts. */
export function paused({ state }: PendingAction): Partial<Delivery> {
  return { state: state === 'uploading' ? 'uploading' : 'queued' };
}

export function afterFailure(action: PendingAction, error: unknown): Partial<Delivery> {
  if (isTemporary(error)) return backOff(action, error);

  // The server accepts any repeat of a post that it has, so a refused one is not there.
  if (isRefusal(error, 'upload_missing')) {
    return { ...backOff(action, error), nextTryAt: null, fileKey: null, mayHaveArrived: false };
  }
  return {
    state: 'failed',
    attempts: action.attempts + 1,
    lastError: messageOf(error),
    wasRefused: true,
    mayHaveArrived: action.mayHaveArrived && !(error instanceof ApiError),
  };
}
