import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../theme';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  onDark?: boolean;
}

export function ProgressBar({ fraction, label, onDark }: Props) {
  const percent = Math.round(Math.min(1, fraction) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, onDark && styles.trackOnDark]}
    >
      <View style={[styles.fill, onDark && styles.fillOnDark, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: radius.round, backgroundColor: colors.line },
  fill: { height: 6, borderRadius: radius.round, backgroundColor: colors.action },
  trackOnDark: { backgroundColor: colors.glass },
  fillOnDark: { backgroundColor: colors.actionOnDark },
});
