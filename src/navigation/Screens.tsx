import { isStaffMember, type User } from '@pinweek/contract';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { NoticeScreen } from '../features/notice/NoticeScreen';
import { PendingSyncScreen } from '../features/pendingSync/PendingSyncScreen';
import { SignInScreen } from '../features/signIn/SignInScreen';
import { WelcomeScreen } from '../features/signIn/WelcomeScreen';
import { isInDepartment } from '../shared/hooks/useUser';
import type { StackRoutes } from '../shared/routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

/** The screens that a user can reach. The first is where they start. */
function screensFor(user?: User) {
  if (!user) return <Stack.Screen name="SignIn" component={SignInScreen} />;
  if (!isInDepartment(user)) return <Stack.Screen name="Welcome" component={WelcomeScreen} />;
  return (
    <>
      {memberScreens()}
      {isStaffMember(user) && staffScreens()}
    </>
  );
}

function memberScreens() {
  return (
    <>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Notice" component={NoticeScreen} />
    </>
  );
}

function staffScreens() {
  return (
    <>
      <Stack.Screen name="PendingSync" component={PendingSyncScreen} />
    </>
  );
}

export function Screens({ user }: { user?: User }) {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      {screensFor(user)}
    </Stack.Navigator>
  );
}
