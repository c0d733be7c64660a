import { isStaffMember } from '@pinweek/contract';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';
import { isInDepartment, UserContext } from '../shared/hooks/account/useUser';
import { MenuWatch } from '../shared/menus/MenuWatch';
import { colors } from '../shared/theme';
import { useSessionStore, type Session } from '../store/session';
import { AppEffects, MemberEffects, SignedInEffects, StaffEffects } from './effects';
import { Screens } from './Screens';

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.action, background: colors.page },
};

export function Navigation() {
  const session = useSessionStore((state) => state.session);
  const user = session?.user ?? null;
  // Another account, department or space starts from a clean stack and a new socket.
  const membership = `${user?.id}/${user?.departmentId}/${user?.space}`;

  return (
    <UserContext value={user}>
      <AppEffects />
      <MembershipNavigation key={membership} session={session} />
    </UserContext>
  );
}

function MembershipNavigation({ session }: { session: Session | null }) {
  const [canNavigate, setCanNavigate] = useState(false);

  return (
    <NavigationContainer theme={theme} onReady={() => setCanNavigate(true)}>
      <Screens user={session?.user} />
      {canNavigate && session && (
        <>
          <SignedInEffects token={session.token} />
          {isInDepartment(session.user) && <MemberEffects />}
          <MenuWatch />
          {isStaffMember(session.user) && <StaffEffects />}
        </>
      )}
    </NavigationContainer>
  );
}
