import { StyleSheet, View } from 'react-native';
import { radius, tones, type IconName, type Tone } from '../theme';
import { Icon } from './Icon';

interface Props {
  icon: IconName;
  tone: Tone;
  size?: number;
  /** Files and figures get a rounded square; actions get a circle. */
  square?: boolean;
}

export function TintedIcon({ icon, tone, size = 40, square }: Props) {
  const { color, tint } = tones[tone];
  const borderRadius = square ? size * 0.28 : radius.round;

  return (
    <View
      style={[styles.frame, { width: size, height: size, borderRadius, backgroundColor: tint }]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
