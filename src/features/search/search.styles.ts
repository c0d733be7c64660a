import { StyleSheet } from 'react-native';
import { spacing } from '../../shared/theme';

export const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
  message: { paddingTop: spacing.page },
});
