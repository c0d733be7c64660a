/**
 * The life of a sign-in, and what the phone opens and forgets at each step of it. The app starts
 * signed in only if it finds both a token and a user, so a kill between two writes is a sign-out.
 */
import type { Department, User } from '@pinweek/contract';
import { createSavedStore } from '../../store/savedStore';
import { currentSession, useSessionStore, type Session } from '../../store/session';
import { showToast } from '../../store/toast';
import { isTemporary } from '../api/errors';
import { device } from '../device';
import { t } from '../i18n';
import { revokeToken } from '../services/account';
import { oneAtATime } from '../utils/oneAtATime';
import { closeAccountData, forgetDepartmentData, openAccountData } from './accountData';

interface LastUser {
  user: User | null;
  department: Department | null;
}

/** Lets the app open signed in with no connection. */
const lastUser = createSavedStore<LastUser>({
  name: 'user',
  version: 1,
  empty: { user: null, department: null },
});

const inTurn = oneAtATime();

async function closeSession(): Promise<void> {
  useSessionStore.setState({ session: null });
  await closeAccountData();
  await forgetDepartmentData();
  await lastUser.erase().catch(device().reportError);
}

export const restoreSession = () =>
  inTurn(async () => {
    if (currentSession()) return;
    const [token] = await Promise.all([device().tokens.read(), lastUser.open()]);
    const { user } = lastUser.getState();
    // A sign-out may have been cut short.
    if (!token || !user) return closeSession();

    await openAccountData(user.id);
    useSessionStore.setState({ session: { token, user } });
  });

/** In this order, the disk never holds one user beside another's token. */
async function remember({ token, user }: Session): Promise<void> {
  await lastUser.erase();
  await device().tokens.write(token);
  await lastUser.save(() => ({ user, department: null }));
}

/** Does nothing if a full phone could not keep this sign-in's token. */
async function rememberChanges({ token }: Session, changes: Partial<LastUser>): Promise<void> {
  if ((await device().tokens.read()) === token) await lastUser.save(() => changes);
}

export const beginSession = (session: Session) =>
  inTurn(async () => {
    await forgetDepartmentData();
    await openAccountData(session.user.id);
    await remember(session).catch(() => showToast(t('signIn.notRemembered')));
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
    const changes = hasMoved ? { user, department: null } : { user };
    await rememberChanges(session, changes).catch(device().reportError);
  });

/** Keeps the spaces' sizes and comment switches for a start with no connection. */
export const rememberDepartment = (department: Department) =>
  inTurn(async () => {
    const session = currentSession();
    if (session?.user.departmentId !== department.id) return;
    await rememberChanges(session, { user: session.user, department }).catch(device().reportError);
  });

export function rememberedDepartment(id: string): Department | undefined {
  const { department } = lastUser.getState();
  return department?.id === id ? department : undefined;
}

/** For a sign-in that the server has already ended. */
export const endSession = () =>
  inTurn(async () => {
    await device().tokens.clear().catch(device().reportError);
    await closeSession();
  });

async function revoke(token: string): Promise<void> {
  const mustTryAgain = await revokeToken(token).then(() => false, isTemporary);
  if (mustTryAgain) return;

  const { tokens } = device();
  await inTurn(async () => {
    if ((await tokens.read()) === token) await tokens.clear();
  });
}

/** Signs out at once. The token stays, without its user, until the server has been told. */
export const giveUpSession = () =>
  inTurn(async () => {
    const session = currentSession();
    if (!session) return;

    // A full phone may be unable even to erase.
    await lastUser.erase().catch(device().tokens.clear);
    revoke(session.token).catch(device().reportError);
    await closeSession();
  });

/** Tells the server of a sign-out that it has not heard of. Call it only after `restoreSession`. */
export async function finishSignOut(): Promise<void> {
  const token = await inTurn(async () => (currentSession() ? null : device().tokens.read()));
  if (token) await revoke(token);
}
