import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TitleBar } from '../../shared/components/Header';
import { colors, radius, spacing } from '../../shared/theme';

interface Props extends ComponentProps<typeof TitleBar> {
  children: ReactNode;
  /** What goes in the panel at the foot. */
  controls: ReactNode;
}

/** The frame around the camera, and around a photo that is being adjusted. */
export function DarkScreen({ children, controls, ...titleBar }: Props) {
  const { top, bottom } = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <View style={styles.title}>
        <TitleBar {...titleBar} />
      </View>
      {children}
      <View style={[styles.panel, { paddingBottom: bottom + spacing.page }]}>{controls}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.dusk },
  title: { paddingHorizontal: spacing.page, paddingVertical: spacing.small },
  panel: {
    gap: spacing.gap,
    padding: spacing.page,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.night,
  },
});
