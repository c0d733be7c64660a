import { useJobStore } from '../../../store/attachingJobs';
import { useHandOverStore } from '../../../store/handOvers';
import { useStayAwake } from '../ui/useStayAwake';
import { useIsUploading } from './useQueue';

/** A phone that locks itself suspends the app, and a long upload would start again each time. */
export function useStayAwakeForFiles(): void {
  const isPreparing = useJobStore((jobs) => Object.values(jobs).some(Boolean));
  const isUploading = useIsUploading();
  const isDownloading = useHandOverStore(({ handOvers }) =>
    Object.values(handOvers).some(({ fraction }) => fraction !== null),
  );
  useStayAwake(isPreparing || isUploading || isDownloading);
}
