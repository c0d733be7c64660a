import { StyleSheet } from 'react-native';
import { spacing } from '../../shared/theme';

export const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  total: { flexGrow: 1, minWidth: '45%', flexDirection: 'row', alignItems: 'center', gap: 10 },
});
