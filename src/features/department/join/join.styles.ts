import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../../shared/theme';

export const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 240,
    borderRadius: radius.sheet,
    backgroundColor: colors.night,
    overflow: 'hidden',
  },
  overlay: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.page,
    padding: spacing.page,
  },
  dimmed: { backgroundColor: colors.scrim },
  frame: { flexGrow: 1, alignSelf: 'stretch', minHeight: 120, maxHeight: 260 },
  hint: {
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.small,
    borderRadius: radius.control,
    backgroundColor: colors.night,
  },
});
