import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, withTiming } from 'react-native-reanimated';
import { Gradient } from '../../../shared/components/Gradient';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { useStayAwake } from '../../../shared/hooks/ui/useStayAwake';
import { colors } from '../../../shared/theme';
import { formatDuration } from '../../../shared/utils/dates';
import { styles } from './record.styles';
import { MAX_MINUTES } from './useVoiceRecorder';

interface Props {
  isRecording: boolean;
  seconds: number;
  loudness: number;
  onPress(): void;
}

/** The timer, and the one button that starts and stops. */
export function Microphone({ isRecording, seconds, loudness, onPress }: Props) {
  const { t } = useTranslation();

  return (
    <>
      <Text role="timer" variant="display" style={styles.timer}>
        {formatDuration(seconds)}
      </Text>
      <View style={styles.buttonPlace}>
        {isRecording && <Listening loudness={loudness} />}
        <Touchable
          aria-label={t(isRecording ? 'compose.record.stop' : 'compose.record.start')}
          onPress={() => onPress()}
        >
          {isRecording ? (
            <View style={[styles.button, styles.stopButton]}>
              <Icon name="stop" size={36} color={colors.white} />
            </View>
          ) : (
            <Gradient style={styles.button}>
              <Icon name="audio" size={40} color={colors.white} />
            </Gradient>
          )}
        </Touchable>
      </View>
      <Text color={isRecording ? colors.danger : colors.muted} centered>
        {isRecording
          ? t('compose.record.recording')
          : t('compose.record.ready', { count: MAX_MINUTES })}
      </Text>
    </>
  );
}

/** A halo that swells with the voice. It keeps the screen on, since a locked phone stops recording. */
function Listening({ loudness }: { loudness: number }) {
  useStayAwake();
  const scale = useReducedMotion() ? 0.8 : 0.65 + 0.35 * loudness;
  const swell = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(scale, { duration: 120 }) }],
  }));

  return <Animated.View style={[styles.halo, swell]} />;
}
