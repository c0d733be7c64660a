import { memberListQuerySchema, memberMoveSchema } from '@pinweek/contract';
import type { IRouter } from 'express';
import type { Context } from '../context';
import { lockDepartmentStaff, requireDepartmentStaff } from '../departments/access';
import { idParam } from '../http/params';
import { moveMember, removeMember } from './managing';
import { listMembers } from './queries';

export function addMemberRoutes(router: IRouter, { db }: Context): void {
  router.get('/departments/:id/members', async (req, res) => {
    const { departmentId } = requireDepartmentStaff(req);
    const query = memberListQuerySchema.parse(req.query);
    res.json(await listMembers(db, departmentId, query));
  });

  router.patch('/departments/:id/members/:userId', async (req, res) => {
    const member = await db.transaction(async (tx) => {
      const staff = await lockDepartmentStaff(tx, req);
      const { space } = memberMoveSchema.parse(req.body);
      return moveMember(tx, staff, idParam(req, 'userId'), space);
    });
    res.json(member);
  });

  router.delete('/departments/:id/members/:userId', async (req, res) => {
    await db.transaction(async (tx) => {
      const staff = await lockDepartmentStaff(tx, req);
      await removeMember(tx, staff, idParam(req, 'userId'));
    });
    res.sendStatus(204);
  });
}
