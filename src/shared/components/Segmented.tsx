import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Option> {
  options: readonly Option[];
  value: Option;
  labelOf(option: Option): string;
  onChange(option: Option): void;
  /** On a dark screen rather than on the gradient. */
  onDark?: boolean;
}

export function Segmented<Option extends string>({
  options,
  value,
  labelOf,
  onChange,
  onDark,
}: Props<Option>) {
  return (
    <View role="radiogroup" style={[styles.track, onDark && styles.trackOnDark]}>
      {options.map((option) => {
        const isChosen = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option)}
            style={styles.option}
          >
            <View style={[styles.thumb, isChosen && styles.chosen]}>
              <Text
                variant="bodyStrong"
                color={isChosen ? colors.action : colors.white}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.4}
                style={styles.label}
              >
                {labelOf(option)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.round, backgroundColor: colors.glassTrack },
  trackOnDark: { backgroundColor: colors.glass },
  option: { flex: 1, minHeight: sizes.touch, padding: spacing.tight },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  chosen: { backgroundColor: colors.white },
  label: { fontSize: 14 },
});
