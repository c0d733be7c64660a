/** Server data with the user's waiting actions laid over it, so that they show at once. */
import type { Department, Moderation, Notice, SharedComment, Space } from '@pinweek/contract';
import { useMemo } from 'react';
import {
  overlayComments,
  overlayDepartment,
  overlayModeration,
} from '../../offline/queue/overlayComments';
import { overlayBoard, overlayNotice, overlayNotices } from '../../offline/queue/overlayNotices';
import { useUser } from '../account/useUser';
import { useActions } from './useQueue';

export function useShownBoard(notices: Notice[], space?: Space) {
  const actions = useActions();
  const author = useUser();
  return useMemo(
    () => overlayBoard(notices, actions, { author, space }),
    [notices, actions, author, space],
  );
}

/** For a list that unsent posts have no place in, such as search results. */
export function useShownNotices(notices: Notice[]) {
  const actions = useActions();
  return useMemo(() => overlayNotices(notices, actions), [notices, actions]);
}

export function useShownNotice(noticeId: string, notice: Notice | undefined) {
  const actions = useActions();
  const author = useUser();
  return useMemo(
    () => overlayNotice(notice, actions, { author, noticeId }),
    [notice, actions, author, noticeId],
  );
}

export function useShownComments<Row extends SharedComment>(comments: Row[]) {
  const actions = useActions();
  return useMemo(() => overlayComments(comments, actions), [comments, actions]);
}

export function useShownModeration(moderation: Moderation | undefined) {
  const actions = useActions();
  return useMemo(() => moderation && overlayModeration(moderation, actions), [moderation, actions]);
}

export function useShownDepartment(department: Department | undefined) {
  const actions = useActions();
  return useMemo(() => department && overlayDepartment(department, actions), [department, actions]);
}
