import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullScreenHeader } from '../../shared/components/FullScreenHeader';
import { colors, radius, spacing } from '../../shared/theme';

interface Props extends ComponentProps<typeof FullScreenHeader> {
  children: ReactNode;
  /** What goes in the panel at the foot. */
  controls: ReactNode;
}

/** The frame around the camera, and around a photo that is being adjusted. */
export function DarkScreen({ children, controls, ...header }: Props) {
  const { bottom } = useSafeAreaInsets();

  return (
    <View style={styles.screen}>
      <FullScreenHeader {...header} />
      {children}
      <View style={[styles.panel, { paddingBottom: bottom + spacing.page }]}>{controls}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.dusk },
  panel: {
    gap: spacing.gap,
    padding: spacing.page,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.night,
  },
});
