import { StyleSheet } from 'react-native';
import { colors, radius, shadows, spacing } from '../../../shared/theme';

export const styles = StyleSheet.create({
  screen: { flex: 1 },
  middle: { flexGrow: 1, justifyContent: 'center', gap: spacing.page },
  card: {
    alignItems: 'center',
    paddingVertical: spacing.wide,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  words: { alignSelf: 'stretch', paddingHorizontal: spacing.page },
  code: { letterSpacing: 3 },
});
