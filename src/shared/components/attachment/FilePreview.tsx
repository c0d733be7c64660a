import type { AttachmentKind } from '@pinweek/contract';
import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { device } from '../../device';
import type { LocalFile } from '../../offline/queue';
import { FileProblem } from './FileProblem';
import { ImagePreview } from './ImagePreview';
import { PdfPreview } from './PdfPreview';
import { AudioPlayer, VideoPlayer } from './Players';
import type { ViewerProps } from './viewer';

const viewers: Record<AttachmentKind, ComponentType<ViewerProps>> = {
  pdf: PdfPreview,
  image: ImagePreview,
  audio: AudioPlayer,
  video: VideoPlayer,
};

interface Props extends Pick<ViewerProps, 'onExpand'> {
  file: Pick<LocalFile, 'path' | 'kind' | 'name' | 'durationSec'>;
  onOpenElsewhere?(): void;
}

/** Shows or plays a file that is on the phone, inside a card. */
export function FilePreview({ file, onExpand, onOpenElsewhere }: Props) {
  const { t } = useTranslation();
  const [failedPath, setFailedPath] = useState<string | null>(null);
  const Viewer = viewers[file.kind];

  if (failedPath === file.path) {
    return (
      <FileProblem
        message={t(`attachment.cannotShow.${file.kind}`)}
        onRetry={() => setFailedPath(null)}
        onOpenElsewhere={onOpenElsewhere}
      />
    );
  }
  return (
    <Viewer
      key={file.path}
      uri={device().files.uriOf(file.path)}
      name={file.name}
      durationSec={file.durationSec}
      onError={() => setFailedPath(file.path)}
      onExpand={onExpand}
    />
  );
}
