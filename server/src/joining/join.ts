import type { JoinPreview, JoinRequest, User } from '@pinweek/contract';
import { getUser, lockUser } from '../account/queries';
import type { Db } from '../db/database';
import { refuse } from '../http/refusal';
import { enterDepartment, refuseIfOwner, setMembership } from '../members/membership';
import { findJoinCode } from './queries';

export async function previewJoin(db: Db, userId: string, code: string): Promise<JoinPreview> {
  const found = await findJoinCode(db, code, userId);
  if (!found) throw refuse('not_found', 'No department has this code. Check it and try again.');

  const { active, predatesRemoval, ...preview } = found;
  if (!active) {
    throw refuse('join_code_replaced', 'This code is no longer valid — ask staff for a new one.');
  }
  if (predatesRemoval) {
    throw refuse(
      'forbidden',
      `You were removed from ${preview.departmentName}. Ask staff for a new code.`,
    );
  }
  return preview;
}

export async function joinWithCode(tx: Db, userId: string, request: JoinRequest): Promise<User> {
  const user = await lockUser(tx, userId);
  const place = await previewJoin(tx, userId, request.code);
  const isOwnDepartment = user.departmentId === place.departmentId;
  if (isOwnDepartment && (user.role === 'staff' || user.space === place.space)) return user;

  await enterDepartment(tx, user, place, request.leaveCurrent);
  return getUser(tx, userId);
}

export async function leaveDepartment(tx: Db, userId: string): Promise<User> {
  const user = await lockUser(tx, userId);
  refuseIfOwner(user);
  await setMembership(tx, user, null);
  return getUser(tx, userId);
}
