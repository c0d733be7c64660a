import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing, tones } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { previewStyles } from './preview.styles';
import { SeekBar } from './SeekBar';
import { Spinner } from './Spinner';
import { useAudioClip, type AudioProps } from './useAudioClip';

export default function AudioControls(props: AudioProps) {
  const { t } = useTranslation();
  const clip = useAudioClip(props);
  const action = clip.isPlaying ? 'pause' : 'play';

  return (
    <View style={previewStyles.audio}>
      <Touchable
        aria-label={t(`attachment.audio.${action}`)}
        onPress={clip[action]}
        style={[styles.button, styles.play]}
      >
        {clip.isLoading ? (
          <Spinner onDark />
        ) : (
          <Icon name={action} size={24} color={colors.white} />
        )}
      </Touchable>
      <SeekBar
        elapsed={clip.elapsed}
        length={clip.length}
        statedLength={props.durationSec}
        onSeek={clip.seekTo}
      />
      <Touchable
        aria-label={t('attachment.audio.speedLabel', { speed: clip.speed })}
        onPress={clip.changeSpeed}
        style={[styles.button, styles.speed]}
      >
        <Text variant="detailStrong" color={tones.amber.color} maxFontSizeMultiplier={1.4}>
          {t('attachment.audio.speed', { speed: clip.speed })}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  play: { height: sizes.control, backgroundColor: tones.amber.color },
  speed: { minHeight: sizes.touch, paddingHorizontal: spacing.tight, backgroundColor: colors.card },
});
