import { StyleSheet } from 'react-native';
import { colors, radius, spacing, tones } from '../../theme';

export const PANEL_HEIGHT = 176;

export const previewStyles = StyleSheet.create({
  panel: {
    minHeight: PANEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    padding: spacing.page,
    borderRadius: radius.inset,
    backgroundColor: colors.inset,
  },
  audio: {
    minHeight: 84,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gap,
    borderRadius: radius.inset,
    backgroundColor: tones.amber.tint,
  },
  video: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.inset,
    backgroundColor: colors.night,
  },
});
