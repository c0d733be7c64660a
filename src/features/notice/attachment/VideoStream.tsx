import type { Attachment } from '@pinweek/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FileProblem } from '../../../shared/components/attachment/FileProblem';
import { VideoPlayer } from '../../../shared/components/attachment/Players';
import { fileRequest } from '../../../shared/services/files';

interface Props {
  attachment: Attachment;
  /** Given once the phone has the file, which a Retry then prefers. */
  onUseSavedCopy?(): void;
  onOpenElsewhere(): void;
}

export function VideoStream({ attachment, onUseSavedCopy, onOpenElsewhere }: Props) {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  const { url, headers } = fileRequest(attachment);

  if (hasFailed) {
    return (
      <FileProblem
        message={t('attachment.video.streamFailed')}
        onRetry={onUseSavedCopy ?? (() => setHasFailed(false))}
        onOpenElsewhere={onOpenElsewhere}
      />
    );
  }
  return <VideoPlayer uri={url} headers={headers} playsAtOnce onError={() => setHasFailed(true)} />;
}
