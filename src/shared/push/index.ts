/** Keeps this phone's pushes in step with the server. None of it needs a screen. */
import { randomUUID } from 'expo-crypto';
import { currentSession } from '../../store/session';
import { ApiError, isRefusal } from '../api/errors';
import { device } from '../device';
import { deleteRegistration, fetchMissedPushes, saveRegistration } from '../services/push';
import { restoreSession } from '../session';
import { oneAtATime } from '../utils/oneAtATime';
import { currentRecipient } from './recipient';
import { readPushRecord, savePushRecord } from './record';
import {
  closeTray,
  noticesInTray,
  openTray,
  showPush,
  withdrawExpiredPushes,
  withdrawPush,
} from './tray';

/** Turning push off and on again must reach the server in that order. */
const inTurn = oneAtATime();
let registeredRecipient: string | null = null;

async function phoneToken(): Promise<string> {
  const saved = await readPushRecord();
  const token = saved.token ?? randomUUID();
  if (!saved.token) await savePushRecord({ token });
  return token;
}

const register = () =>
  inTurn(async () => {
    const recipient = currentRecipient();
    if (!recipient || recipient === registeredRecipient) return;

    const token = await phoneToken();
    await saveRegistration(token);
    if (recipient === currentRecipient()) await openTray(token);
    registeredRecipient = recipient;
  });

/** Failing is harmless: the server also checks the user's switch, membership and sign-in. */
const unregister = () =>
  inTurn(async () => {
    const wasRegistered = registeredRecipient !== null;
    registeredRecipient = null;
    if (wasRegistered && currentSession()) await deleteRegistration();
  });

async function showMissedPushes(): Promise<void> {
  const recipient = currentRecipient();
  if (!recipient) return;

  // Read first: a push that arrives while we ask may be newer than the reply.
  const showing = await noticesInTray();
  const { pushes } = await fetchMissedPushes();
  const unread = new Set(pushes.map(({ noticeId }) => noticeId));
  const goneOrRead = showing.filter((noticeId) => !unread.has(noticeId));
  await Promise.all(goneOrRead.map(withdrawPush));

  const oldestFirst = pushes.reverse();
  for (const push of oldestFirst) await showPush(push, recipient);
}

export async function catchUpOnPushes(): Promise<void> {
  await register();
  await showMissedPushes();
}

/** The phone's own part does not wait for the server, so it works offline. */
export async function stopPushes(): Promise<void> {
  await Promise.all([closeTray(), unregister()]);
}

/** For when the app is closed, and has no socket to hear pushes on. */
export async function checkForPushesInBackground(): Promise<void> {
  await restoreSession();
  if (!currentRecipient()) return stopPushes();

  await withdrawExpiredPushes();
  try {
    await showMissedPushes();
  } catch (error) {
    if (!isRefusal(error, 'signed_out')) throw error;
    await closeTray();
  }
}

/** A failed call is no fault: the next catch-up repeats it. */
export function reportPushFault(error: unknown): void {
  if (!(error instanceof ApiError)) device().reportError(error);
}
