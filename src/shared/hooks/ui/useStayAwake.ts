import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** Keeps the screen on. Android refuses while the app has no window, when there is no need to. */
export function useStayAwake(isNeeded = true): void {
  const tag = useId();

  useEffect(() => {
    if (!isNeeded) return;
    void Promise.allSettled([activateKeepAwakeAsync(tag)]);
    return () => void Promise.allSettled([deactivateKeepAwake(tag)]);
  }, [isNeeded, tag]);
}
