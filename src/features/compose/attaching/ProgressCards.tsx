import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { IconButton } from '../../../shared/components/IconButton';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Text } from '../../../shared/components/Text';
import { colors } from '../../../shared/theme';
import { formatProgress } from '../../../shared/utils/fileSize';
import type { Job } from '../../../store/attachingJobs';
import type { Upload } from '../usePosting';
import { FileRow, type FileLabel } from './FileRow';

interface Props extends FileLabel {
  fraction: number;
  cancelLabel: string;
  onCancel(): void;
}

function ProgressCard({ fraction, cancelLabel, onCancel, ...file }: Props) {
  return (
    <Card>
      <FileRow {...file}>
        <IconButton icon="clear" label={cancelLabel} onPress={onCancel} />
      </FileRow>
      <ProgressBar fraction={fraction} label={file.name} />
    </Card>
  );
}

export function JobCard({ job: { name, step, fraction, cancel } }: { job: Job }) {
  const { t } = useTranslation();

  return (
    <ProgressCard
      kind={step === 'compressing' ? 'video' : undefined}
      name={name}
      detail={t(`compose.attachment.${step}`, { percent: Math.round(100 * fraction) })}
      fraction={fraction}
      cancelLabel={t('compose.attachment.cancelJob')}
      onCancel={cancel}
    />
  );
}

export function UploadCard({ upload: { file, fraction, cancel } }: { upload: Upload }) {
  const { t } = useTranslation();
  const progress = formatProgress(fraction, file.sizeBytes);

  return (
    <>
      <ProgressCard
        kind={file.kind}
        name={file.name}
        detail={t('compose.attachment.uploading', { progress })}
        fraction={fraction}
        cancelLabel={t('compose.attachment.cancelUpload')}
        onCancel={cancel}
      />
      <Text variant="detail" color={colors.muted} centered>
        {t('compose.attachment.mayLeave')}
      </Text>
    </>
  );
}
