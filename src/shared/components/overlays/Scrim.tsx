import { useEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '../../hooks/ui/useAndroidBack';
import { colors, spacing } from '../../theme';

interface Props {
  onDismiss(): void;
  justifyContent: ViewStyle['justifyContent'];
  children: ReactNode;
}

/** Dims the screen behind a card. A tap on it, Android's Back or VoiceOver's escape dismisses the card. */
export function Scrim({ onDismiss, justifyContent, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const safeArea = { paddingTop: top + spacing.gap, paddingBottom: Math.max(bottom, spacing.gap) };

  useAndroidBack(onDismiss);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Animated.View
      aria-modal
      onAccessibilityEscape={onDismiss}
      entering={FadeIn.duration(150)}
      exiting={FadeOut.duration(200)}
      style={[StyleSheet.absoluteFill, styles.scrim, safeArea, { justifyContent }]}
    >
      <Pressable aria-hidden testID="scrim" onPress={onDismiss} style={StyleSheet.absoluteFill} />
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { paddingHorizontal: spacing.gap, backgroundColor: colors.scrim },
});
