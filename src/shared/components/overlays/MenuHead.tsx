import { colors } from '../../theme';
import { Text } from '../Text';

export function MenuHead({ title, detail }: { title: string; detail?: string }) {
  return (
    <>
      <Text role="heading" variant="heading" numberOfLines={2}>
        {title}
      </Text>
      {detail ? (
        <Text variant="detail" color={colors.muted}>
          {detail}
        </Text>
      ) : null}
    </>
  );
}
