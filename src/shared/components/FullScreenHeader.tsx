import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';
import { TitleBar } from './Header';

/** Heads a screen that has a dark background of its own, clear of the status bar. */
export function FullScreenHeader(titleBar: ComponentProps<typeof TitleBar>) {
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.header, { marginTop: top }]}>
      <TitleBar {...titleBar} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.page, paddingVertical: spacing.small },
});
