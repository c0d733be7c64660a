import { StyleSheet } from 'react-native';
import { colors, radius, shadows, spacing } from '../../../shared/theme';

const circle = (size: number) =>
  ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  }) as const;

export const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.page },
  timer: { fontSize: 48, lineHeight: 56, fontVariant: ['tabular-nums'] },
  buttonPlace: circle(176),
  halo: { ...circle(176), position: 'absolute', backgroundColor: colors.danger, opacity: 0.15 },
  button: { ...circle(96), boxShadow: shadows.raised },
  stopButton: { backgroundColor: colors.danger },
  player: { alignSelf: 'stretch' },
});
