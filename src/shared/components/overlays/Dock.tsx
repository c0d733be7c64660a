import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDockStore } from '../../../store/dock';
import { spacing } from '../../theme';

/** High enough to clear the tab bar and its raised icon. */
const LOWEST = 100;

/** Stacks what floats near the foot of the screen, and lets touches through around it. */
export function Dock({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  const reaches = useDockStore((state) => state.reaches);
  const lift = Math.max(LOWEST, ...reaches.map(({ height }) => height));

  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[styles.dock, { bottom: bottom + lift + spacing.gap }]}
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
