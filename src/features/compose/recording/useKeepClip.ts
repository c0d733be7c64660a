import { useEffect } from 'react';
import { setErrand } from '../../../shared/drafts';

/** If the app is killed before a finished clip is attached, the next launch attaches it. */
export function useKeepClip(draftId: string, uri: string | null): void {
  useEffect(() => {
    if (!uri) return;
    // The clip can be attached as usual even if this cannot be noted.
    void Promise.allSettled([
      setErrand({ noticeId: draftId, to: 'picker', picked: { uri, name: null } }),
    ]);
    return () => void Promise.allSettled([setErrand(null)]);
  }, [draftId, uri]);
}
