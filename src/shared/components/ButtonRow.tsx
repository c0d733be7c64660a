import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../theme';

const NARROWEST_BUTTON = 136;

/** Buttons of equal width side by side. They stack on a narrow phone, or when text is large. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  const cell = [styles.cell, { flexBasis: NARROWEST_BUTTON * fontScale }];

  return (
    <View style={styles.row}>
      {Children.map(children, (button) => (
        <View style={cell}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  cell: { flexGrow: 1, flexShrink: 1 },
});
