import type { Db } from '../db/database';
import { leaveDepartment } from '../joining/join';
import { deleteUser, lockNoticesCountingUser } from './queries';

/** Resolves to the ids of the live notices whose counts went down. */
export async function deleteAccount(tx: Db, userId: string): Promise<string[]> {
  await leaveDepartment(tx, userId);
  const notices = await lockNoticesCountingUser(tx, userId);
  await deleteUser(tx, userId);
  return notices.filter((notice) => notice.isLive).map((notice) => notice.id);
}
