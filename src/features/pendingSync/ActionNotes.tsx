/** The lines under an action's title that say how it is getting on. */
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../shared/components/ProgressBar';
import { Text } from '../../shared/components/Text';
import { useNow } from '../../shared/hooks/ui/useNow';
import type { LocalFile } from '../../shared/offline/queue';
import { colors } from '../../shared/theme';
import { formatDuration } from '../../shared/utils/dates';
import { formatProgress } from '../../shared/utils/fileSize';

export function Note({ children }: { children: string }) {
  return (
    <Text variant="detail" color={colors.muted}>
      {children}
    </Text>
  );
}

export function NextTry({ at }: { at: string }) {
  const { t } = useTranslation();
  const now = useNow();
  const secondsLeft = Math.ceil((Date.parse(at) - now) / 1000);
  return <Note>{t('pendingSync.nextTry', { time: formatDuration(secondsLeft) })}</Note>;
}

export function UploadProgress({ file, fraction }: { file: LocalFile; fraction: number }) {
  const { t } = useTranslation();
  return (
    <>
      <ProgressBar fraction={fraction} label={t('pendingSync.status.uploading')} />
      <Note>{formatProgress(fraction, file.sizeBytes)}</Note>
    </>
  );
}
