import type { Space } from '@pinweek/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, spaceTones, spacing, tones, type IconName, type Tone } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** As wide as its label in a row. In a column, set the parent's `alignItems`. */
export function Pill({ label, tone = 'grey', icon }: Props) {
  const { color, tint } = tones[tone];

  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="pill" color={color} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function SpacePill({ space }: { space: Space }) {
  const { t } = useTranslation();
  return <Pill label={t(`common.space.${space}`)} tone={spaceTones[space]} />;
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
    paddingHorizontal: 10,
    paddingVertical: spacing.tight,
    borderRadius: radius.dialog,
  },
  label: { flexShrink: 1 },
});
