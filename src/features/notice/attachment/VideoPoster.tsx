import { useTranslation } from 'react-i18next';
import { CornerTag } from '../../../shared/components/attachment/CornerTag';
import { FileProblem } from '../../../shared/components/attachment/FileProblem';
import { previewStyles } from '../../../shared/components/attachment/preview.styles';
import { TintedIcon } from '../../../shared/components/TintedIcon';
import { Touchable } from '../../../shared/components/Touchable';
import { kindTones } from '../../../shared/theme';
import { formatDuration } from '../../../shared/utils/dates';
import { useIsOffline } from '../../../store/connection';

interface Props {
  durationSec: number | null;
  onPlay(): void;
}

/** Stands for a video that is not on the phone, so that nothing is streamed until it is wanted. */
export function VideoPoster({ durationSec, onPlay }: Props) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (isOffline) return <FileProblem isOffline message={t('attachment.needsConnection')} />;
  return (
    <Touchable aria-label={t('attachment.video.play')} onPress={onPlay} style={previewStyles.video}>
      <TintedIcon icon="play" tone={kindTones.video} size={60} />
      <CornerTag icon="video" label={durationSec ? formatDuration(durationSec) : undefined} />
    </Touchable>
  );
}
