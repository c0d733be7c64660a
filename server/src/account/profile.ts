import type { ProfileChanges, User } from '@pinweek/contract';
import type { Db } from '../db/database';
import { refuse } from '../http/refusal';
import { announce } from '../realtime/changes';
import { lockUser, saveProfile } from './queries';

export async function changeProfile(
  tx: Db,
  userId: string,
  changes: ProfileChanges,
): Promise<User> {
  const user = await lockUser(tx, userId);
  const changed = { ...user, ...changes };
  if (user.departmentId && changed.role !== user.role) {
    throw refuse('forbidden', 'Leave your department before changing your role.');
  }
  await saveProfile(tx, changed);
  await announce(tx, { type: 'account.changed', userId });
  return changed;
}
