/** Which action goes next, and what a finished one means for those that it overtook. */
import { t } from '../../i18n';
import {
  isInEffect,
  isUnsentPost,
  isWaiting,
  noticeIdOf,
  targetOf,
  type Delivery,
  type PendingAction,
} from './actions';

/** An action cannot go before its notice exists. */
export function isHeld(action: PendingAction, actions: PendingAction[]): boolean {
  const post = actions.find(({ id }) => id === noticeIdOf(action));
  return post?.state === 'failed' && !isUnsentPost(action);
}

/** The oldest action that can go. While it waits for a retry, the rest wait behind it. */
export function nextInLine(actions: PendingAction[]): PendingAction | undefined {
  return actions.find((action) => isInEffect(action) && !isHeld(action, actions));
}

/** `note` says why an action was dropped rather than carried out. */
export function done(note: string | null = null): Partial<Delivery> {
  return { state: 'done', lastError: note, nextTryAt: null, doneAt: new Date().toISOString() };
}

function overtaken(older: PendingAction, newer: PendingAction): PendingAction {
  const replaced = { ...older, ...done(t('queue.replaced')) };

  if (older.type === 'editNotice' && newer.type === 'editNotice') {
    const untouched = Object.entries(older.payload.changes).filter(
      ([field]) => !(field in newer.payload.changes),
    );
    if (untouched.length === 0) return replaced;
    return { ...older, payload: { ...older.payload, changes: Object.fromEntries(untouched) } };
  }

  // A notice's content and its comment switch have nothing to do with each other.
  const types = [older.type, newer.type];
  return types.includes('editNotice') && types.includes('toggleComments') ? older : replaced;
}

/** Older actions lose whatever the finished one has set, so that retrying them cannot undo it. */
export function withFinished(actions: PendingAction[], finished: PendingAction): PendingAction[] {
  const position = actions.findIndex(({ id }) => id === finished.id);

  return actions.map((action, index) => {
    if (index === position) return { ...action, ...done() };
    const wasOvertaken =
      index < position && isWaiting(action) && targetOf(action) === targetOf(finished);
    return wasOvertaken ? overtaken(action, finished) : action;
  });
}
