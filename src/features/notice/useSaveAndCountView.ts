import { isStaffMember, type Notice } from '@pinweek/contract';
import { useEffect, useLayoutEffect } from 'react';
import { useUser } from '../../shared/hooks/account/useUser';
import { markViewed } from '../../shared/hooks/notices/noticeQueries';
import { retryFile, saveNotice } from '../../shared/offline/cache';
import { countView } from '../../shared/offline/engagement';
import { useIsCacheOpen } from '../../store/cacheIndex';

/** Saves the notice on screen to the phone, and counts a student's view of it. */
export function useSaveAndCountView(notice: Notice | undefined): void {
  const isStaff = isStaffMember(useUser());
  const isCacheOpen = useIsCacheOpen();
  const id = notice?.id;
  const isUnread = !isStaff && notice?.viewed === false;

  // Before the effects of the screen's parts, which add to the saved notice.
  useLayoutEffect(() => {
    if (notice && isCacheOpen) void saveNotice(notice);
  }, [notice, isCacheOpen]);

  useEffect(() => {
    if (id && isCacheOpen) retryFile(id);
  }, [id, isCacheOpen]);

  useEffect(() => {
    if (!id || !isUnread) return;
    markViewed(id);
    countView(id);
  }, [id, isUnread]);
}
