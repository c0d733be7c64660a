import { Image } from 'expo-image';
import { dismissDialogs } from '../../store/dialog';
import { cancelHandOvers } from '../../store/handOvers';
import { closeMenu } from '../../store/menu';
import { useSeenNewsStore } from '../../store/seenNews';
import { queryClient } from '../api/queryClient';
import { device } from '../device';
import { draftStorage, removeWorkFolders } from '../drafts/storage';
import { closeCache } from '../offline/cache';
import { unsentEngagements } from '../offline/engagement';
import { queueStorage } from '../offline/queue/storage';
import { scanStorage } from '../scan/storage';
import { removePartialDownloads } from '../services/files';
import type { AccountStore } from '../utils/accountStorage';

/** Saved stores that belong to one account. Sign-out keeps them on disk for its next sign-in. */
const accountStores: AccountStore[] = [
  useSeenNewsStore,
  queueStorage,
  draftStorage,
  scanStorage,
  unsentEngagements,
];

export async function openAccountData(userId: string): Promise<void> {
  await Promise.all(accountStores.map((store) => store.open(userId)));
  await removeWorkFolders().catch(device().reportError);
  await removePartialDownloads().catch(device().reportError);
}

export async function closeAccountData(): Promise<void> {
  // A change that is waiting its turn would go out with the next user's token.
  queryClient.getMutationCache().clear();
  await Promise.all(accountStores.map((store) => store.close()));
}

/** For a deleted account, once its session has ended. */
export async function eraseAccountData(userId: string): Promise<void> {
  await Promise.all(accountStores.map((store) => store.erase(userId)));
}

/** Drops what was read from a department, when the user leaves it, moves space or signs out. */
export async function forgetDepartmentData(): Promise<void> {
  closeMenu();
  dismissDialogs();
  cancelHandOvers();
  queryClient.removeQueries();
  await closeCache();
  await device().sharing.removeCopies().catch(device().reportError);
  await Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
