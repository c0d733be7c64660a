import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, Switch, View } from 'react-native';
import { useIsTextLarge } from '../hooks/ui/useIsTextLarge';
import { colors, sizes, spacing, type IconName, type Tone } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { TintedIcon } from './TintedIcon';
import { Touchable } from './Touchable';

interface RowContent {
  icon: IconName;
  /** A red row is a destructive one, and its label is red too. */
  tone: Tone;
  label: string;
  hint?: string;
}

/** A tinted icon, a label with its hint, and whatever ends the row. */
export function Row({ icon, tone, label, hint, children }: RowContent & { children?: ReactNode }) {
  const isTextLarge = useIsTextLarge();

  return (
    <View style={styles.row}>
      {!isTextLarge && <TintedIcon icon={icon} tone={tone} />}
      <View style={styles.words}>
        <Text variant="bodyStrong" color={tone === 'red' ? colors.danger : colors.text}>
          {label}
        </Text>
        {hint ? (
          <Text variant="detail" color={colors.muted}>
            {hint}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

export function LinkRow({
  onPress,
  busy,
  ...content
}: RowContent & { onPress(): void; busy?: boolean }) {
  return (
    <Touchable onPress={() => onPress()} disabled={busy} aria-busy={busy}>
      <Row {...content}>
        {busy ? <ActivityIndicator color={colors.muted} /> : <Icon name="forward" size={18} />}
      </Row>
    </Touchable>
  );
}

/** The whole row is the switch, which makes it easy to hit and one stop for a screen reader. */
export function SwitchRow({
  value,
  onChange,
  ...content
}: RowContent & { value: boolean; onChange(value: boolean): void }) {
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <Row {...content}>
        <View aria-hidden style={styles.switch}>
          <Switch
            value={value}
            trackColor={{ true: colors.action, false: colors.fieldLine }}
            thumbColor={colors.white}
          />
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: 6,
  },
  words: { flex: 1 },
  switch: { pointerEvents: 'none' },
});
