import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { useJobStore } from '../../store/drafts';
import { useHandOverStore } from '../../store/handOvers';
import { useIsUploading } from './useQueue';

/** Keeps the screen on. Android refuses while the app has no window, when there is no need to. */
export function useStayAwake(isNeeded = true): void {
  const tag = useId();

  useEffect(() => {
    if (!isNeeded) return;
    void Promise.allSettled([activateKeepAwakeAsync(tag)]);
    return () => void Promise.allSettled([deactivateKeepAwake(tag)]);
  }, [isNeeded, tag]);
}

/** A phone that locks itself suspends the app, and a long upload would start again each time. */
export function useStayAwakeForFiles(): void {
  const isPreparing = useJobStore((jobs) => Object.values(jobs).some(Boolean));
  const isUploading = useIsUploading();
  const isDownloading = useHandOverStore(({ handOvers }) =>
    Object.values(handOvers).some(({ fraction }) => fraction !== null),
  );
  useStayAwake(isPreparing || isUploading || isDownloading);
}
