import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../../shared/theme';

export const styles = StyleSheet.create({
  block: { gap: 10, marginTop: spacing.tight },
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.small },
  // Side by side, the name takes the spare room. On a line of its own, the button fills it.
  facts: { flexGrow: 100, flexShrink: 1 },
  download: { flexGrow: 1 },
  progress: { width: '50%' },

  screen: { flex: 1, backgroundColor: colors.night },
  fill: { flex: 1 },
  stage: { flex: 1, overflow: 'hidden' },
  pageNumber: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.glass,
    backgroundColor: colors.tag,
    pointerEvents: 'none',
  },
  prompt: { gap: spacing.page, padding: spacing.wide },
  promptWords: { alignItems: 'center', gap: spacing.small },
});
