import { StyleSheet } from 'react-native';
import { colors, radius, shadows, sizes, spacing, tones } from '../../../shared/theme';

export const styles = StyleSheet.create({
  grid: { gap: spacing.gap, padding: spacing.page },
  tile: { paddingTop: 6, paddingHorizontal: 6, borderRadius: radius.card, borderWidth: 2 },
  card: { borderColor: colors.card, backgroundColor: colors.card, boxShadow: shadows.card },
  addTile: { borderStyle: 'dashed', borderColor: colors.dashedLine },

  sheet: { aspectRatio: 3 / 4 },
  outlined: {
    borderRadius: spacing.small,
    borderWidth: 1,
    borderColor: colors.line,
    overflow: 'hidden',
    backgroundColor: colors.inset,
  },
  readyFace: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.tight,
    pointerEvents: 'none',
  },
  // Like a `Pill`, but large text wraps in it.
  mark: {
    paddingHorizontal: 10,
    paddingVertical: spacing.tight,
    borderRadius: radius.inset,
    overflow: 'hidden',
    backgroundColor: tones.amber.tint,
  },
  blankFace: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    padding: spacing.tight,
  },

  caption: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center' },
  number: { flex: 1, paddingLeft: 6 },
  delete: {
    width: sizes.touch,
    height: sizes.touch,
    marginRight: -6,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
