import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../shared/theme';

export const ICON_SIZE = 40;

/** With less room than this for an action's words, as at large text sizes, its status drops below. */
export const NARROWEST_WORDS = 104;

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.gap },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
  status: { marginLeft: 'auto' },
  notes: { gap: 2, marginLeft: ICON_SIZE + spacing.gap, marginTop: -spacing.tight },
  quietButton: {
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -spacing.gap,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small, marginTop: spacing.tight },
  button: { flexGrow: 1, minWidth: '45%' },
});
