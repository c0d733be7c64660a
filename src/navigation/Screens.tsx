import { isStaffMember, type User } from '@pinweek/contract';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { ComposeScreen, composeScreenId } from '../features/compose/ComposeScreen';
import { RecordScreen } from '../features/compose/recording/RecordScreen';
import { QrCodeScreen } from '../features/department/codes/QrCodeScreen';
import { QrCodesScreen } from '../features/department/codes/QrCodesScreen';
import { CreateDepartmentScreen } from '../features/department/create/CreateDepartmentScreen';
import { DeleteDepartmentScreen } from '../features/department/DeleteDepartmentScreen';
import { InviteColleagueScreen } from '../features/department/invitations/InviteColleagueScreen';
import { JoinScreen } from '../features/department/join/JoinScreen';
import { MembersScreen } from '../features/department/members/MembersScreen';
import { AttachmentScreen } from '../features/notice/attachment/AttachmentScreen';
import { NoticeScreen } from '../features/notice/NoticeScreen';
import { PendingSyncScreen } from '../features/pendingSync/PendingSyncScreen';
import { ProfileScreen } from '../features/settings/ProfileScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { SignInScreen } from '../features/signIn/SignInScreen';
import { WelcomeScreen } from '../features/signIn/WelcomeScreen';
import { hasProfile, isInDepartment } from '../shared/hooks/account/useUser';
import type { StackRoutes } from '../shared/routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

/** A swipe pans what is zoomed, and must not go back. */
const viewerOptions = { animation: 'fade', gestureEnabled: false } as const;

/** The scanner has a stack of its own. A corner's drag, which that one ignores, would reach this one. */
const scannerOptions = { gestureEnabled: false };

/** The scanner brings Skia with it, so it is loaded when first opened and not at start-up. */
// eslint-disable-next-line @typescript-eslint/no-require-imports -- getComponent cannot wait for an import()
const loadScanner = () => require('../features/scanner/ScannerScreen').ScannerScreen;

/** The screens that a user can reach. The first is where they start. */
function screensFor(user?: User) {
  if (!user) return <Stack.Screen name="SignIn" component={SignInScreen} />;
  if (!hasProfile(user)) return <Stack.Screen name="Welcome" component={WelcomeScreen} />;
  return (
    <>
      {isInDepartment(user) ? memberScreens() : newcomerScreens(user)}
      {accountScreens()}
      {isStaffMember(user) && staffScreens()}
      {user.isOwner && ownerScreens()}
    </>
  );
}

function newcomerScreens({ role }: User) {
  const create = <Stack.Screen name="CreateDepartment" component={CreateDepartmentScreen} />;
  const join = <Stack.Screen name="Join" component={JoinScreen} />;
  const [first, second] = role === 'staff' ? [create, join] : [join, create];
  return (
    <>
      {first}
      {second}
    </>
  );
}

/** With or without a department. */
function accountScreens() {
  return (
    <>
      <Stack.Screen name="Account" component={SettingsScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
    </>
  );
}

function memberScreens() {
  return (
    <>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Notice" component={NoticeScreen} />
      <Stack.Screen name="Attachment" component={AttachmentScreen} options={viewerOptions} />
      <Stack.Screen name="Join" component={JoinScreen} />
    </>
  );
}

function staffScreens() {
  return (
    <>
      <Stack.Screen name="Compose" component={ComposeScreen} getId={composeScreenId} />
      <Stack.Screen name="Record" component={RecordScreen} />
      <Stack.Screen name="Scanner" getComponent={loadScanner} options={scannerOptions} />
      <Stack.Screen name="PendingSync" component={PendingSyncScreen} />
      <Stack.Screen name="QrCodes" component={QrCodesScreen} />
      <Stack.Screen name="QrCode" component={QrCodeScreen} options={{ animation: 'fade' }} />
      <Stack.Screen name="Members" component={MembersScreen} />
    </>
  );
}

function ownerScreens() {
  return (
    <>
      <Stack.Screen name="InviteColleague" component={InviteColleagueScreen} />
      <Stack.Screen name="DeleteDepartment" component={DeleteDepartmentScreen} />
    </>
  );
}

export function Screens({ user }: { user?: User }) {
  const animation = useReducedMotion() ? 'fade' : 'default';
  // Left on, iOS 26 takes a swipe anywhere for Back, and competes with the audio's seek bar.
  const screenOptions = { headerShown: false, animation, fullScreenGestureEnabled: false } as const;
  return <Stack.Navigator screenOptions={screenOptions}>{screensFor(user)}</Stack.Navigator>;
}
