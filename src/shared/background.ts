import { useCacheIndex } from '../store/cacheIndex';
import { currentSession } from '../store/session';
import { forgetExpired, openCache } from './offline/cache';
import { checkForPushesInBackground } from './push';
import { restoreSession } from './session';

/** What the system runs now and then, while the app is closed or behind another. */
export async function runInBackground(): Promise<void> {
  await restoreSession();
  const session = currentSession();
  if (session && !useCacheIndex.getState().reader) await openCache(session.user);
  await forgetExpired();
  await checkForPushesInBackground();
}
