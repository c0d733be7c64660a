import { StyleSheet } from 'react-native';
import { colors, radius, sizes, spacing } from '../../../shared/theme';

export const styles = StyleSheet.create({
  edited: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    margin: spacing.page,
  },
  spinner: { padding: spacing.gap, borderRadius: radius.round, backgroundColor: colors.scrim },
  viewSwitch: {
    alignSelf: 'center',
    marginBottom: spacing.gap,
    paddingHorizontal: spacing.page,
    borderRadius: radius.round,
  },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  tool: { width: sizes.control, height: sizes.control, borderRadius: radius.control },
  keep: { flex: 1 },
});
