import { StyleSheet, View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { bottomBar, spacing } from '../theme';

/** The white bar at the foot of a screen. It rides on top of the keyboard. */
export function Footer({ style, ...props }: ViewProps) {
  const { bottom } = useSafeAreaInsets();

  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View
        style={[bottomBar, styles.footer, { paddingBottom: bottom + spacing.gap }, style]}
        {...props}
      />
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.small, paddingHorizontal: spacing.page, paddingTop: spacing.gap },
});
