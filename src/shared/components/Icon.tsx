import Ionicons from '@expo/vector-icons/Ionicons';
import { colors, icons, type IconName } from '../theme';

interface Props {
  name: IconName;
  size?: number;
  color?: string;
  /** For an icon that stands for a word in a line of text. */
  growsWithText?: boolean;
}

/** Screen readers skip it: the control around it carries the label. */
export function Icon({ name, size = 20, color = colors.muted, growsWithText = false }: Props) {
  return (
    <Ionicons
      name={icons[name]}
      size={size}
      color={color}
      allowFontScaling={growsWithText}
      maxFontSizeMultiplier={1.6}
      aria-hidden
    />
  );
}
