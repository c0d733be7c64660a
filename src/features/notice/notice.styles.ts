import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../shared/theme';

export const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  link: { textDecorationLine: 'underline' },
  reach: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.page,
    rowGap: spacing.tight,
    marginTop: spacing.tight,
    paddingTop: spacing.gap,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
});
