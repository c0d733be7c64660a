import { StyleSheet } from 'react-native';
import { colors, radius, sizes, spacing } from '../../../shared/theme';

export const styles = StyleSheet.create({
  blank: { flex: 1 },
  viewfinder: {
    flex: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.night,
  },
  hint: { paddingHorizontal: spacing.page, paddingBottom: spacing.gap },
  problem: { flexGrow: 1, justifyContent: 'center', padding: spacing.page },

  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  shutter: {
    width: 76,
    height: 76,
    padding: spacing.tight,
    borderRadius: radius.round,
    borderWidth: 4,
    borderColor: colors.white,
  },
  shutterCore: { flex: 1, borderRadius: radius.round, backgroundColor: colors.white },
  dimmed: { opacity: 0.35 },
  side: { flex: 1, alignItems: 'center', gap: spacing.tight },
  tile: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.glass,
  },
  lastPhoto: {
    width: '100%',
    height: '100%',
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.actionOnDark,
  },
  count: { position: 'absolute', top: -5, left: 0, right: -4 },
});
