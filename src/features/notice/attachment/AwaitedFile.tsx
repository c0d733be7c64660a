import type { Attachment } from '@pinweek/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FileProblem } from '../../../shared/components/attachment/FileProblem';
import { previewStyles } from '../../../shared/components/attachment/preview.styles';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { TintedIcon } from '../../../shared/components/TintedIcon';
import type { CachedFile } from '../../../shared/hooks/notices/useCachedFile';
import { kindTones } from '../../../shared/theme';
import { messageOf } from '../../../shared/utils/errors';
import { useIsOffline } from '../../../store/connection';
import { styles } from './attachment.styles';

interface Props {
  attachment: Attachment;
  file: Extract<CachedFile, { status: 'downloading' | 'failed' }>;
}

/** In place of a file that has not reached the phone: how far it has come, or why it has not. */
export function AwaitedFile({ attachment: { kind }, file }: Props) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (file.status === 'failed') {
    const message = isOffline ? t('attachment.needsConnection') : messageOf(file.error);
    return <FileProblem isOffline={isOffline} message={message} onRetry={file.retry} />;
  }
  return (
    <View style={kind === 'audio' ? previewStyles.audio : previewStyles.panel}>
      <TintedIcon icon={kind} tone={kindTones[kind]} size={48} square />
      <View style={styles.progress}>
        <ProgressBar fraction={file.fraction} label={t('common.loading')} />
      </View>
    </View>
  );
}
