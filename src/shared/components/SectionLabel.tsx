import { colors } from '../theme';
import { Text } from './Text';

export function SectionLabel({ children }: { children: string }) {
  return (
    <Text role="heading" variant="label" color={colors.muted}>
      {children}
    </Text>
  );
}
