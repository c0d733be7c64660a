import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';

/** High enough to clear the tab bar or a footer. */
const LIFT = 112;

/** Stacks what floats near the foot of the screen, and lets touches through around it. */
export function Dock({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();

  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[styles.dock, { bottom: bottom + LIFT }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: spacing.page,
    right: spacing.page,
    gap: spacing.small,
    pointerEvents: 'box-none',
  },
});
