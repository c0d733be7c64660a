/** The life of a sign-in, and what the phone opens and forgets at each step of it. */
import type { User } from '@pinweek/contract';
import { createSavedStore } from '../../store/savedStore';
import { currentSession, useSessionStore, type Session } from '../../store/session';
import { device } from '../device';
import { oneAtATime } from '../utils/oneAtATime';
import { closeAccountData, forgetDepartmentData, openAccountData } from './accountData';

/** Lets the app open signed in with no connection. */
const lastUser = createSavedStore<{ user: User | null }>({
  name: 'user',
  version: 1,
  empty: { user: null },
});

const inTurn = oneAtATime();

export const restoreSession = () =>
  inTurn(async () => {
    if (currentSession()) return;
    const [token] = await Promise.all([device().tokens.read(), lastUser.open()]);
    const { user } = lastUser.getState();
    // The iOS keychain outlives a reinstall and the saved user does not, so both are needed.
    if (!token || !user) return device().tokens.clear();

    await openAccountData(user.id);
    useSessionStore.setState({ session: { token, user } });
  });

export const beginSession = (session: Session) =>
  inTurn(async () => {
    await forgetDepartmentData();
    await lastUser.save(() => ({ user: session.user }));
    await device().tokens.write(session.token);
    await openAccountData(session.user.id);
    useSessionStore.setState({ session });
  });

/** Takes in the server's latest word on the signed-in user. */
export const updateSessionUser = (user: User) =>
  inTurn(async () => {
    const session = currentSession();
    if (session?.user.id !== user.id) return;

    const hasMoved =
      session.user.departmentId !== user.departmentId || session.user.space !== user.space;
    if (hasMoved) await forgetDepartmentData();
    useSessionStore.setState({ session: { ...session, user } });
    await lastUser.save(() => ({ user }));
  });

export const endSession = () =>
  inTurn(async () => {
    await device().tokens.clear();
    useSessionStore.setState({ session: null });
    await closeAccountData();
    await forgetDepartmentData();
    await lastUser.save(() => ({ user: null }));
  });
