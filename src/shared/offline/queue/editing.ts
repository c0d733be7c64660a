/** What the user's commands do to the list of actions. */
import {
  FRESH_START,
  isUnsentPost,
  isWaiting,
  newAction,
  noticeIdOf,
  targetOf,
  type Delivery,
  type PendingAction,
  type PendingPost,
} from './actions';

type PendingEdit = PendingAction & { type: 'editNotice' };

export function withDelivery(
  actions: PendingAction[],
  id: string,
  delivery: Partial<Delivery>,
): PendingAction[] {
  return actions.map((action) => (action.id === id ? { ...action, ...delivery } : action));
}

/** A failed action starts afresh, and one that is backing off stops waiting. */
export function retried(action: PendingAction): PendingAction {
  if (action.state === 'failed') return { ...action, ...FRESH_START };
  return action.nextTryAt ? { ...action, nextTryAt: null } : action;
}

export function withRetried(actions: PendingAction[], id: string): PendingAction[] {
  return actions.map((action) => (action.id === id ? retried(action) : action));
}

/** A post takes the actions on its notice with it, and leaves a delete if the server may have it. */
export function withDiscarded(actions: PendingAction[], id: string): PendingAction[] {
  const post = actions.filter(isUnsentPost).find((action) => action.id === id);
  if (!post) return actions.filter((action) => action.id !== id);

  const others = actions.filter((action) => noticeIdOf(action) !== id);
  if (!post.mayHaveArrived) return others;
  const payload = { noticeId: id, noticeTitle: post.payload.title };
  return [...others, newAction({ type: 'deleteNotice', payload }, post.departmentId)];
}

function rewritten(post: PendingPost, edit: PendingEdit): PendingPost {
  const { changes } = edit.payload;
  const hasNewFile = changes.file !== undefined;
  return {
    ...post,
    ...(hasNewFile && { ...FRESH_START, fileKey: null }),
    payload: { ...post.payload, ...changes },
  };
}

/** A post that the server does not have takes in its edits, so students never see the old text. */
function withEditsFoldedIn(actions: PendingAction[], post: PendingPost): PendingAction[] {
  const isItsEdit = (action: PendingAction): action is PendingEdit =>
    action.type === 'editNotice' && action.payload.noticeId === post.id;

  const edited = retried(actions.filter(isItsEdit).reduce(rewritten, post));
  const others = actions.filter((action) => !isItsEdit(action));
  return others.map((action) => (action === post ? edited : action));
}

/** A new action goes last, unless it changes a post that has not left the phone. */
export function withAdded(actions: PendingAction[], added: PendingAction): PendingAction[] {
  const post = actions.filter(isUnsentPost).find(({ id }) => id === noticeIdOf(added));
  if (!post) return [...actions, added];
  if (added.type === 'deleteNotice') return withDiscarded(actions, post.id);

  if (added.type === 'editNotice' && !post.mayHaveArrived) {
    return withEditsFoldedIn([...actions, added], post);
  }
  return [...withRetried(actions, post.id), added];
}

/** The action that already does what this one asks, as after a double tap. */
export function findDuplicate(
  actions: PendingAction[],
  added: PendingAction,
): PendingAction | undefined {
  if (added.type === 'createNotice') return actions.find(({ id }) => id === added.id);

  const latest = actions.findLast((action) => targetOf(action) === targetOf(added));
  if (!latest || !isWaiting(latest) || latest.type !== added.type) return undefined;
  return JSON.stringify(latest.payload) === JSON.stringify(added.payload) ? latest : undefined;
}
