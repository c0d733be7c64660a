import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../theme';
import { MENU_BUTTON_ROOM } from '../WithMenu';

export const styles = StyleSheet.create({
  card: { gap: 7 },
  byline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
    paddingRight: MENU_BUTTON_ROOM,
  },
  authorAndAge: { flexShrink: 1, marginLeft: spacing.tight },
  oneLine: { flexDirection: 'row', gap: spacing.tight },
  author: { flexShrink: 1 },
  age: { flexShrink: 0 },
  unread: {
    width: 9,
    height: 9,
    marginLeft: spacing.tight,
    borderRadius: radius.round,
    backgroundColor: colors.link,
  },
  body: { fontSize: 14, lineHeight: 20 },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.small,
  },
});
