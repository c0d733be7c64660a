import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, sizes, spacing, type IconName } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const looks = {
  primary: { backgroundColor: colors.action, borderColor: colors.action, color: colors.white },
  danger: { backgroundColor: colors.danger, borderColor: colors.danger, color: colors.white },
  outline: { backgroundColor: colors.card, borderColor: colors.line, color: colors.text },
  glass: { backgroundColor: colors.glass, borderColor: 'transparent', color: colors.white },
  quiet: { backgroundColor: 'transparent', borderColor: 'transparent', color: colors.muted },
};

export type ButtonVariant = keyof typeof looks;

interface Props {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** For buttons inside a card. */
  compact?: boolean;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  busy,
  disabled,
  style,
  ...props
}: Props) {
  const { color, ...box } = looks[variant];
  const isInert = disabled || busy;

  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isInert}
      aria-busy={busy}
      style={[styles.button, box, compact && styles.compact, isInert && styles.inert, style]}
      {...props}
    >
      {busy && <ActivityIndicator color={color} aria-hidden />}
      {icon && !busy && <Icon name={icon} size={18} color={color} />}
      <Text
        variant={compact ? 'bodyStrong' : 'heading'}
        color={color}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.small,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touch, gap: 6, paddingHorizontal: spacing.gap },
  inert: { opacity: 0.6 },
  label: { flexShrink: 1 },
});
