import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastClearanceStore } from '../../../store/toastClearance';
import { spacing } from '../../theme';

/** High enough to clear the tab bar and its raised icon. */
const LOWEST = 100;

/** Stacks the download bars and the toast near the foot of the screen. Touches pass around them. */
export function ToastArea({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  const clearances = useToastClearanceStore((state) => state.clearances);
  const lift = Math.max(LOWEST, ...clearances.map(({ height }) => height));

  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[styles.area, { bottom: bottom + lift + spacing.gap }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    left: spacing.page,
    right: spacing.page,
    gap: spacing.small,
    pointerEvents: 'box-none',
  },
});
