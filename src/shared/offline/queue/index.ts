/** The queue that every staff action goes through, online or not. docs/offline.md has its rules. */
export type { ActionRequest, LocalFile, NoticeContent, PendingAction } from './actions';
export { fileOf, isWaiting } from './actions';
export { enqueue, retryAction, takeBack } from './commands';
export { confirmDiscard } from './confirmDiscard';
export type { ShownNotice } from './overlayNotices';
export type { Outcome } from './send';
export { findAction } from './storage';
