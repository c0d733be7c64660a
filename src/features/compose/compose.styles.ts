import { StyleSheet } from 'react-native';
import { colors, radius, shadows, sizes, spacing, tones } from '../../shared/theme';

export const styles = StyleSheet.create({
  title: { minHeight: sizes.control, paddingVertical: 15 },
  section: { gap: 6 },
  choices: { flexDirection: 'row', gap: spacing.small },
  shrinks: { flexShrink: 1 },

  space: {
    flex: 1,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tight,
    padding: spacing.tight,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  chosenSpace: { borderColor: colors.action, backgroundColor: tones.green.tint },

  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  source: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.tight,
    paddingVertical: 10,
    borderRadius: radius.control,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  inert: { opacity: 0.5 },

  fileRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  fileWords: { flex: 1 },
  fileButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  fileButton: { flexGrow: 1 },
  fileCard: { gap: spacing.gap },
});
