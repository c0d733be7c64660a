import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { radius, spacing, tones } from '../theme';
import { Card } from './Card';

function Pulse({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

function Bars() {
  return (
    <>
      <View style={styles.byline}>
        <View style={[styles.bar, styles.avatar]} />
        <View style={[styles.bar, styles.short]} />
      </View>
      <View style={styles.bar} />
      <View style={[styles.bar, styles.medium]} />
    </>
  );
}

/** Grey cards that stand in for a list while it loads. */
export function Skeleton({ cards = 3 }: { cards?: number }) {
  return (
    <Pulse>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index} style={styles.list}>
          <Bars />
        </Card>
      ))}
    </Pulse>
  );
}

/** For a list inside a card. */
export function SkeletonRow() {
  return (
    <Pulse>
      <Bars />
    </Pulse>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.gap },
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  bar: { height: 14, borderRadius: radius.round, backgroundColor: tones.grey.tint },
  avatar: { width: 32, height: 32 },
  short: { width: '40%' },
  medium: { width: '70%' },
});
