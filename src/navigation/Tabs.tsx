import { isStaffMember } from '@pinweek/contract';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BoardScreen } from '../features/board/BoardScreen';
import { ModerationScreen } from '../features/moderation/ModerationScreen';
import { SearchScreen } from '../features/search/SearchScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { SummaryScreen } from '../features/summary/SummaryScreen';
import { useMember } from '../shared/hooks/account/useUser';
import { useModeration } from '../shared/hooks/comments/useModeration';
import type { TabRoutes } from '../shared/routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  const isStaff = isStaffMember(useMember());
  const { moderation } = useModeration();

  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Board" component={BoardScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      {isStaff && (
        <Tab.Screen
          name="Moderation"
          component={ModerationScreen}
          options={{ tabBarBadge: moderation?.reportedTotal }}
        />
      )}
      {!isStaff && <Tab.Screen name="Summary" component={SummaryScreen} />}
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
