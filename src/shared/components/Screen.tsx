import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../theme';

/** A `Header`, then a `ScreenBody` or a list, then perhaps a `Footer`. */
export function Screen({ children }: { children: ReactNode }) {
  return <View style={styles.screen}>{children}</View>;
}

/** The page's margins and gaps, for the `contentContainerStyle` of whatever scrolls. */
export function usePageStyle() {
  const { bottom } = useSafeAreaInsets();
  return [styles.page, { paddingBottom: bottom + spacing.wide }];
}

export function ScreenBody(props: ScrollViewProps) {
  const pageStyle = usePageStyle();
  return (
    <ScrollView contentContainerStyle={pageStyle} keyboardShouldPersistTaps="handled" {...props} />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  page: { flexGrow: 1, gap: spacing.gap, padding: spacing.page },
});
