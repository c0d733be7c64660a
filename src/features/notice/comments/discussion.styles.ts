import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../../shared/theme';

const CARD_PADDING = 14;

/** The comments look like one card, but each is a row of the list, so the card comes in slices. */
const slice = { paddingHorizontal: CARD_PADDING, backgroundColor: colors.card };

export const styles = StyleSheet.create({
  page: { padding: spacing.page },
  above: { gap: spacing.gap },
  head: {
    ...slice,
    gap: spacing.small,
    paddingTop: CARD_PADDING,
    paddingBottom: spacing.tight,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  slice,
  foot: {
    ...slice,
    minHeight: radius.card,
    paddingBottom: CARD_PADDING,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  row: { flexDirection: 'row', gap: spacing.small, paddingVertical: spacing.small },
  words: { flex: 1, gap: 2 },
  more: { top: -2, right: -spacing.gap },
});
