import { StyleSheet } from 'react-native';
import { cardStyle } from '../../shared/components/Card';
import { spacing } from '../../shared/theme';

export const styles = StyleSheet.create({
  section: { gap: spacing.gap, marginTop: spacing.tight },
  card: { gap: 0, padding: 0 },
  comment: { gap: 6, padding: cardStyle.padding },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 2 },
  decisions: { padding: cardStyle.padding, paddingTop: 0 },
});
