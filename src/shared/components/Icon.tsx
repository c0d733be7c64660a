import Ionicons from '@expo/vector-icons/Ionicons';
import { colors, icons, type IconName } from '../theme';

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Screen readers skip it: the control around it carries the label. */
export function Icon({ name, size = 20, color = colors.muted }: Props) {
  return <Ionicons name={icons[name]} size={size} color={color} aria-hidden />;
}
