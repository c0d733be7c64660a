import { StyleSheet } from 'react-native';
import { spacing } from '../../shared/theme';

export const styles = StyleSheet.create({
  source: {
    paddingHorizontal: spacing.page,
    paddingTop: spacing.gap,
    paddingBottom: spacing.tight,
  },
  centered: { alignItems: 'center' },
  message: { paddingTop: spacing.page },
});
