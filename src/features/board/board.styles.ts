import { StyleSheet } from 'react-native';
import { colors, radius, shadows, sizes, spacing } from '../../shared/theme';

export const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  titles: { flex: 1, gap: 2, paddingLeft: spacing.tight },
  banner: {
    paddingHorizontal: spacing.page,
    paddingTop: spacing.gap,
    paddingBottom: spacing.tight,
  },
  clearOfButton: { paddingBottom: sizes.fab + 2 * spacing.page },
  buttonPlace: {
    position: 'absolute',
    right: spacing.page,
    bottom: spacing.page,
    borderRadius: radius.round,
    backgroundColor: colors.action,
    boxShadow: shadows.raised,
  },
  button: {
    width: sizes.fab,
    height: sizes.fab,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
