import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../store/connection';
import { radius, spacing, tones, type IconName, type Tone } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone: Tone;
  message: string;
  /** A `TextLink`. */
  children?: ReactNode;
}

export function Banner({ icon, tone, message, children }: Props) {
  const { color, tint } = tones[tone];

  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: tint }]}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="detailStrong" color={color} style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

/** Shows only while offline. The message says what that means on this screen. */
export function OfflineBanner({ message }: { message: string }) {
  const isOffline = useIsOffline();
  return isOffline ? <Banner icon="offline" tone="amber" message={message} /> : null;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: 14,
    borderRadius: radius.control,
  },
  message: { flex: 1, paddingVertical: 10 },
});
