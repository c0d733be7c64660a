import { StyleSheet } from 'react-native';
import { colors, radius, shadows, sizes, spacing } from '../../shared/theme';

export const styles = StyleSheet.create({
  screen: { flex: 1 },
  page: { flexGrow: 1, justifyContent: 'center', gap: 36, paddingHorizontal: spacing.page },
  brand: { alignItems: 'center' },
  logoTile: {
    marginBottom: spacing.gap,
    padding: spacing.page,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  logo: { width: 64, height: 64 },
  card: {
    gap: 14,
    padding: 20,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  heading: { gap: spacing.small },
  links: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.small,
  },
});
