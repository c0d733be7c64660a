import { StyleSheet } from 'react-native';
import { colors, sizes } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  color?: string;
  disabled?: boolean;
}

export function TextLink({ label, onPress, color = colors.link, disabled }: Props) {
  return (
    <Touchable onPress={() => onPress()} disabled={disabled} style={styles.link}>
      <Text variant="detailStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
