import { Text as NativeText, type TextProps } from 'react-native';
import { colors, textStyles, type TextVariant } from '../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: string;
  centered?: boolean;
}

/** A fixed line height can miss its box by a rounding error, and iOS then shrinks the text to 4 points. */
const NATURAL_HEIGHT = { lineHeight: undefined };

export function Text({ variant = 'body', color = colors.text, centered, style, ...props }: Props) {
  return (
    <NativeText
      style={[
        textStyles[variant],
        { color },
        centered && { textAlign: 'center' },
        style,
        props.adjustsFontSizeToFit && NATURAL_HEIGHT,
      ]}
      {...props}
    />
  );
}
