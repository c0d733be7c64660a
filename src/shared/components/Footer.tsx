import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastsAbove } from '../hooks/ui/useToastsAbove';
import { bottomBar, spacing } from '../theme';

/** The white bar at the foot of a screen. It rides on top of the keyboard. */
export function Footer({ style, onLayout, ...props }: ViewProps) {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useToastsAbove(height - bottom);

  function measure(event: LayoutChangeEvent) {
    setHeight(event.nativeEvent.layout.height);
    onLayout?.(event);
  }

  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View
        style={[bottomBar, styles.footer, { paddingBottom: bottom + spacing.gap }, style]}
        onLayout={measure}
        {...props}
      />
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.small, paddingHorizontal: spacing.page, paddingTop: spacing.gap },
});
