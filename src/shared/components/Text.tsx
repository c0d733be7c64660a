import { Text as NativeText, type TextProps } from 'react-native';
import { colors, textStyles, type TextVariant } from '../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: string;
  centered?: boolean;
}

export function Text({ variant = 'body', color = colors.text, centered, style, ...props }: Props) {
  return (
    <NativeText
      style={[textStyles[variant], { color }, centered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
