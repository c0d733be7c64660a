/** Shows comments and the spaces' switches as they will be once the waiting actions have gone through. */
import type { Department, Moderation, SharedComment } from '@pinweek/contract';
import { isInEffect, targetOf, type PendingAction } from './actions';

type Status = SharedComment['status'];

const STATUS_AFTER: Partial<Record<PendingAction['type'], Status>> = {
  hideComment: 'hidden',
  restoreComment: 'visible',
  deleteComment: 'deleted',
  deleteNotice: 'deleted',
};

/** Returns how to look up the status that the waiting actions give a comment, if they give it one. */
function comingStatuses(actions: PendingAction[]) {
  const byTarget = new Map<string, Status>();
  for (const action of actions.filter(isInEffect)) {
    const status = STATUS_AFTER[action.type];
    if (status) byTarget.set(targetOf(action), status);
  }
  return (comment: SharedComment) => byTarget.get(comment.noticeId) ?? byTarget.get(comment.id);
}

export function overlayComments<Row extends SharedComment>(
  comments: Row[],
  actions: PendingAction[],
): Row[] {
  const comingStatus = comingStatuses(actions);
  return comments.flatMap((comment) => {
    const status = comingStatus(comment) ?? comment.status;
    if (status === 'deleted') return [];
    return status === comment.status ? comment : { ...comment, status };
  });
}

/** Any action on a reported comment deals with its reports, so it moves down among the latest. */
export function overlayModeration(moderation: Moderation, actions: PendingAction[]): Moderation {
  const comingStatus = comingStatuses(actions);
  const dealtWith = moderation.reported.filter(comingStatus);
  const latest = [...dealtWith.map((row) => ({ ...row, autoHidden: false })), ...moderation.latest];
  latest.sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));

  return {
    ...moderation,
    reported: moderation.reported.filter((row) => !comingStatus(row)),
    reportedTotal: moderation.reportedTotal - dealtWith.length,
    latest: overlayComments(latest, actions),
  };
}

export function overlayDepartment(department: Department, actions: PendingAction[]): Department {
  const spaces = { ...department.spaces };
  for (const { payload } of actions.filter(isInEffect)) {
    if (!('space' in payload)) continue;
    spaces[payload.space] = { ...spaces[payload.space], commentsEnabled: payload.commentsEnabled };
  }
  return { ...department, spaces };
}
