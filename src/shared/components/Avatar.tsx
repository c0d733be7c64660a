import { StyleSheet, View } from 'react-native';
import { radius, tones, type Tone } from '../theme';
import { Text } from './Text';

const AVATAR_TONES: Tone[] = ['green', 'blue', 'violet', 'amber'];

/** Otherwise half of a department's initials would start with D. */
const TITLES = /^((dr|prof|professor|mr|mrs|ms|mx)\.?\s+)+/i;

function initialsOf(name: string): string {
  const words = name.replace(TITLES, '').match(/[\p{L}\p{N}]\S*/gu) ?? [name];
  const firstAndLast = words.length > 1 ? [words[0], words.at(-1)] : words;
  return firstAndLast
    .map((word = '') => [...word][0])
    .join('')
    .toUpperCase();
}

/** The same name always gets the same colour. */
function toneOf(name: string): Tone {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return AVATAR_TONES[sum % AVATAR_TONES.length] ?? 'green';
}

export function Avatar({ name, size = 32 }: { name: string; size?: number }) {
  const { color, tint } = tones[toneOf(name)];

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: tint }]}>
      <Text
        variant="heading"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
