import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { colors, sizes, spacing, tones } from '../../theme';
import { formatDuration } from '../../utils/dates';
import { Text } from '../Text';

/** How far a screen reader's swipe moves. */
const STEP_SEC = 10;

/** To the nearest second, as the length on the notice's card is. */
const formatTime = (seconds: number) => formatDuration(Math.round(seconds));

interface Props {
  elapsed: number;
  length: number;
  /** The length on the notice's card. */
  statedLength?: number | null;
  onSeek(seconds: number): Promise<void>;
}

export function SeekBar({ elapsed, length, statedLength, onSeek }: Props) {
  const { t } = useTranslation();
  // While a finger is on the thumb, playback must not pull it away.
  const [drag, setDrag] = useState<{ from: number; to: number } | null>(null);
  // Players measure a clip a little differently from the server, which can round to another second.
  const end = statedLength && Math.abs(statedLength - length) < 1 ? statedLength : length;
  const position = Math.min(drag?.to ?? elapsed, end);
  const times = { elapsed: formatTime(position), length: formatTime(end) };

  async function drop(seconds: number) {
    await onSeek(seconds);
    setDrag(null);
  }

  function step({ nativeEvent }: AccessibilityActionEvent) {
    const change = nativeEvent.actionName === 'increment' ? STEP_SEC : -STEP_SEC;
    void onSeek(clamp(elapsed + change, 0, length));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('attachment.audio.position')}
      aria-valuetext={t('attachment.audio.positionValue', times)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={step}
      style={styles.bar}
    >
      <View aria-hidden>
        <Slider
          testID="seek-bar"
          tapToSeek
          value={drag?.from ?? elapsed}
          maximumValue={length || 1}
          onSlidingStart={(to) => setDrag({ from: elapsed, to })}
          onValueChange={(to) => setDrag((held) => held && { ...held, to })}
          onSlidingComplete={drop}
          minimumTrackTintColor={tones.amber.color}
          maximumTrackTintColor={colors.fieldLine}
          thumbTintColor={tones.amber.color}
          style={styles.slider}
        />
      </View>
      <View style={styles.times}>
        <Text variant="pill" color={tones.amber.color}>
          {times.elapsed}
        </Text>
        <Text variant="pill" color={colors.muted}>
          {times.length}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, paddingVertical: spacing.small },
  slider: { height: sizes.touch },
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: -spacing.gap,
    pointerEvents: 'none',
  },
});
