import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '../shared/components/CountBadge';
import { Icon } from '../shared/components/Icon';
import { Text } from '../shared/components/Text';
import { Touchable } from '../shared/components/Touchable';
import type { TabRoutes } from '../shared/routes';
import { bottomBar, colors, radius, shadows, spacing, type IconName } from '../shared/theme';

const TAB_ICONS: Record<keyof TabRoutes, { idle: IconName; active: IconName }> = {
  Board: { idle: 'board', active: 'boardActive' },
  Search: { idle: 'search', active: 'searchActive' },
  Moderation: { idle: 'moderation', active: 'moderationActive' },
  Summary: { idle: 'summary', active: 'summaryActive' },
  Settings: { idle: 'settings', active: 'settingsActive' },
};

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  function open({ key, name }: { key: string; name: string }) {
    // Lists listen for this to scroll back to their top.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[bottomBar, styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.gap) }]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name as keyof TabRoutes}
          isActive={index === state.index}
          waiting={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
          onPress={() => open(route)}
        />
      ))}
    </View>
  );
}

interface TabProps {
  name: keyof TabRoutes;
  isActive: boolean;
  waiting: number;
  onPress(): void;
}

function Tab({ name, isActive, waiting, onPress }: TabProps) {
  const { t } = useTranslation();
  const label = t(`common.tabs.${name}`);
  const color = isActive ? colors.action : colors.muted;

  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={waiting > 0 ? t('common.withWaiting', { label, count: waiting }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.icon, isActive && styles.raised]}>
        <Icon name={TAB_ICONS[name][isActive ? 'active' : 'idle']} size={24} color={color} />
        <CountBadge count={waiting} />
      </View>
      <Text
        variant={isActive ? 'pill' : 'detail'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: spacing.small, paddingTop: 2 },
  tab: { flex: 1, alignItems: 'center' },
  icon: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  raised: { boxShadow: shadows.raised, transform: [{ translateY: -10 }] },
  label: { marginTop: -4, fontSize: 12 },
});
