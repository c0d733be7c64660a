import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ScanPage } from '../../../store/scan';
import { showErrorToast } from '../../../store/toast';
import { findScanPage } from '../scan/pages';
import { preparePage } from '../scan/processing';

/** Prepares new pages in order. It rests behind another screen, so the camera and corners stay quick. */
export function usePreparing(pages: ScanPage[]) {
  const isFocused = useIsFocused();
  const [failedIds, setFailedIds] = useState<string[]>([]);
  const next = pages.find((page) => !page.isReady && !failedIds.includes(page.id));

  useEffect(() => {
    if (!isFocused || !next) return;
    preparePage(next).catch((error) => {
      setFailedIds((ids) => [...ids, next.id]);
      if (findScanPage(next.id)) showErrorToast(error);
    });
  }, [isFocused, next]);

  return {
    isPreparing: next !== undefined,
    hasFailed: (page: ScanPage) => failedIds.includes(page.id),
    retry: (page: ScanPage) => setFailedIds((ids) => ids.filter((id) => id !== page.id)),
  };
}
