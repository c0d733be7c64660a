/** Guards for routes under /departments/:id. Outsiders get 404, and members without the right 403. */
import type { User } from '@pinweek/contract';
import type { Request } from 'express';
import { lockUser } from '../account/queries';
import { callerOf, requireMember, requireStaff, type MemberCaller } from '../auth/caller';
import type { Db } from '../db/database';
import { idParam } from '../http/params';
import { refuse } from '../http/refusal';
import { noSuchDepartment } from './queries';

export function requireDepartmentMember(req: Request): MemberCaller {
  if (idParam(req) !== callerOf(req).departmentId) throw noSuchDepartment();
  return requireMember(req);
}

export function requireDepartmentStaff(req: Request): MemberCaller {
  requireDepartmentMember(req);
  return requireStaff(req);
}

export interface StaffMember extends User {
  departmentId: string;
  departmentName: string;
}

/** For changing who is in a department: the caller keeps their rights until the transaction ends. */
export async function lockDepartmentStaff(tx: Db, req: Request): Promise<StaffMember> {
  const { id, departmentId } = requireDepartmentStaff(req);
  const user = await lockUser(tx, id);
  if (user.departmentId !== departmentId || !user.departmentName) throw noSuchDepartment();
  return { ...user, departmentId, departmentName: user.departmentName };
}

export const ownerOnly = () => refuse('forbidden', "Only the department's owner can do this.");

export async function lockDepartmentOwner(tx: Db, req: Request): Promise<StaffMember> {
  const staff = await lockDepartmentStaff(tx, req);
  if (!staff.isOwner) throw ownerOnly();
  return staff;
}
