import { SPACES, type Department } from '@pinweek/contract';
import { lockUser } from '../account/queries';
import type { Db } from '../db/database';
import { refuse } from '../http/refusal';
import { issueJoinCode } from '../joining/queries';
import { enterDepartment } from '../members/membership';
import { getDepartment, insertDepartment } from './queries';

export async function createDepartment(tx: Db, userId: string, name: string): Promise<Department> {
  const user = await lockUser(tx, userId);
  if (user.role !== 'staff') throw refuse('forbidden', 'Only staff can create a department.');
  if (user.departmentId) {
    throw refuse('conflict', `You're already in ${user.departmentName}. Leave it first.`);
  }

  const departmentId = await insertDepartment(tx, name, user.id);
  await enterDepartment(tx, user, { departmentId, space: null });
  for (const space of SPACES) await issueJoinCode(tx, departmentId, space);
  return getDepartment(tx, departmentId);
}
