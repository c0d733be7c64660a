import type { Notice } from '@pinweek/contract';
import { useEffect } from 'react';
import { changeNotice } from '../../shared/hooks/noticeQueries';
import { countView } from '../../shared/offline/engagement';

/** Marks a notice as read once it is on screen, and counts the view. */
export function useOpening(notice: Notice | undefined): void {
  const id = notice?.id;

  useEffect(() => {
    if (!id) return;
    changeNotice(id, (known) => ({ ...known, viewed: true }));
    countView(id);
  }, [id]);
}
