import type { Attachment, NoticeText, Space } from '@pinweek/contract';
import { randomUUID } from 'expo-crypto';

/** An attachment that is still on the phone, at a path in `device().files`. */
export type LocalFile = Omit<Attachment, 'fileKey' | 'url'> & { path: string };

export type NoticeContent = NoticeText & { file: LocalFile | null };

/** Titles and names travel with an action, so that it can be described offline. */
interface OnNotice {
  noticeId: string;
  noticeTitle: string;
}

interface OnComment extends OnNotice {
  commentId: string;
  authorName: string;
}

/** Each sets a state and none flips one, so sending it twice is harmless. */
export type ActionRequest =
  | { type: 'createNotice'; payload: { noticeId: string } & NoticeContent }
  /** A field left out stays as it is; `file: null` removes the attachment. */
  | { type: 'editNotice'; payload: OnNotice & { changes: Partial<NoticeContent> } }
  | { type: 'deleteNotice'; payload: OnNotice }
  | { type: 'hideComment' | 'restoreComment' | 'deleteComment'; payload: OnComment }
  | {
      type: 'toggleComments';
      payload: (OnNotice | { space: Space }) & { commentsEnabled: boolean };
    };

export interface Delivery {
  state: 'queued' | 'uploading' | 'sending' | 'failed' | 'done';
  /** Failed tries since it was last queued. */
  attempts: number;
  /** Why the last try failed or, once done, why the action was dropped. */
  lastError: string | null;
  nextTryAt: string | null;
  /** The server's name for the file, once it is uploaded. */
  fileKey: string | null;
  /** A call has gone out and its answer is unknown, so the server may have acted on it. */
  mayHaveArrived: boolean;
  /** It failed for a reason that waiting will not mend, so only the user retries it. */
  wasRefused: boolean;
  doneAt: string | null;
}

export type PendingAction = ActionRequest &
  Delivery & {
    /** A post's action has the id of its notice. */
    id: string;
    departmentId: string;
    createdAt: string;
  };

export type PendingPost = PendingAction & { type: 'createNotice' };

export const FRESH_START = {
  state: 'queued',
  attempts: 0,
  lastError: null,
  nextTryAt: null,
  wasRefused: false,
} satisfies Partial<Delivery>;

export function newAction(request: ActionRequest, departmentId: string): PendingAction {
  return {
    ...request,
    ...FRESH_START,
    id: request.type === 'createNotice' ? request.payload.noticeId : randomUUID(),
    departmentId,
    createdAt: new Date().toISOString(),
    fileKey: null,
    mayHaveArrived: false,
    doneAt: null,
  };
}

export const isWaiting = (action: PendingAction) => action.state !== 'done';

/** Screens show such an action as if it were done. One that has failed is rolled back. */
export const isInEffect = (action: PendingAction) => isWaiting(action) && action.state !== 'failed';

export function isUnsentPost(action: PendingAction): action is PendingPost {
  return action.type === 'createNotice' && isWaiting(action);
}

export function noticeIdOf({ payload }: ActionRequest): string | null {
  return 'noticeId' in payload ? payload.noticeId : null;
}

/** The comment, notice or space that an action changes. */
export function targetOf({ payload }: ActionRequest): string {
  if ('commentId' in payload) return payload.commentId;
  return 'noticeId' in payload ? payload.noticeId : payload.space;
}

export function fileOf(request: ActionRequest): LocalFile | null {
  if (request.type === 'createNotice') return request.payload.file;
  if (request.type === 'editNotice') return request.payload.changes.file ?? null;
  return null;
}
