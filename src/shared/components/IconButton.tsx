import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, sizes, type IconName } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const looks = {
  plain: { backgroundColor: 'transparent', color: colors.muted },
  danger: { backgroundColor: 'transparent', color: colors.danger },
  glass: { backgroundColor: colors.glass, color: colors.white },
  primary: { backgroundColor: colors.action, color: colors.white },
};

interface Props {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  /** `glass` is for headers and dark screens. */
  variant?: keyof typeof looks;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** A `CountBadge`. */
  children?: ReactNode;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  busy,
  disabled,
  style,
  children,
}: Props) {
  const { backgroundColor, color } = looks[variant];

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, { backgroundColor }, disabled && styles.disabled, style]}
    >
      {busy ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        <Icon name={icon} size={22} color={color} />
      )}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  disabled: { opacity: 0.45 },
});
