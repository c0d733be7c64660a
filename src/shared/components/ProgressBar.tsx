import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../theme';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }) {
  const percent = Math.round(Math.min(1, fraction) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: radius.round, backgroundColor: colors.line },
  fill: { height: 6, borderRadius: radius.round, backgroundColor: colors.action },
});
