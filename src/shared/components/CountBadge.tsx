import { StyleSheet, View } from 'react-native';
import { colors, radius, tones, type Tone } from '../theme';
import { Text } from './Text';

/** Sits on the top right corner of its parent, whose label must say the count. */
export function CountBadge({ count, tone = 'red' }: { count: number; tone?: Tone }) {
  if (count === 0) return null;

  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: tones[tone].color }]}>
      <Text variant="pill" color={colors.white} maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -2,
    right: -4,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.white,
  },
});
