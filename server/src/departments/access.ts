/** Guards for routes under /departments/:id. Outsiders get 404, and members without the right 403. */
import type { Request } from 'express';
import { callerOf, requireMember, requireStaff, type MemberCaller } from '../auth/caller';
import { idParam } from '../http/params';
import { noSuchDepartment } from './queries';

export function requireDepartmentMember(req: Request): MemberCaller {
  if (idParam(req) !== callerOf(req).departmentId) throw noSuchDepartment();
  return requireMember(req);
}

export function requireDepartmentStaff(req: Request): MemberCaller {
  requireDepartmentMember(req);
  return requireStaff(req);
}
