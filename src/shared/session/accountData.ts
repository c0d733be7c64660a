import { dismissDialogs } from '../../store/dialog';
import { closeMenu } from '../../store/menu';
import { queryClient } from '../api/queryClient';

/** Saved stores that belong to one account. Sign-out keeps them on disk for its next sign-in. */
const accountStores: { open(userId: string): Promise<void>; close(): Promise<void> }[] = [];

export async function openAccountData(userId: string): Promise<void> {
  await Promise.all(accountStores.map((store) => store.open(userId)));
}

export async function closeAccountData(): Promise<void> {
  await Promise.all(accountStores.map((store) => store.close()));
}

/** Drops what was read from a department, when the user leaves it, moves space or signs out. */
export async function forgetDepartmentData(): Promise<void> {
  closeMenu();
  dismissDialogs();
  queryClient.removeQueries();
}
