import { namedDepartmentSchema, ownerTransferSchema, spaceChangesSchema } from '@pinweek/contract';
import type { IRouter } from 'express';
import { getUser } from '../account/queries';
import { callerOf } from '../auth/caller';
import type { Context } from '../context';
import { deleteDiscardedFiles } from '../files/cleanUp';
import { spaceParam } from '../http/params';
import { announce } from '../realtime/changes';
import { lockDepartmentOwner, requireDepartmentMember, requireDepartmentStaff } from './access';
import { createDepartment } from './create';
import { deleteDepartment, transferOwnership } from './ownership';
import { getDepartment, setSpaceComments } from './queries';

export function addDepartmentRoutes(router: IRouter, context: Context): void {
  const { db } = context;

  router.post('/departments', async (req, res) => {
    const { name } = namedDepartmentSchema.parse(req.body);
    const department = await db.transaction((tx) => createDepartment(tx, callerOf(req).id, name));
    res.status(201).json(department);
  });

  router.get('/departments/:id', async (req, res) => {
    const { departmentId } = requireDepartmentMember(req);
    res.json(await getDepartment(db, departmentId));
  });

  router.delete('/departments/:id', async (req, res) => {
    const user = await db.transaction(async (tx) => {
      const owner = await lockDepartmentOwner(tx, req);
      const { name } = namedDepartmentSchema.parse(req.body);
      await deleteDepartment(tx, owner, name);
      return getUser(tx, owner.id);
    });
    await deleteDiscardedFiles(context);
    res.json(user);
  });

  router.post('/departments/:id/transfer', async (req, res) => {
    const user = await db.transaction(async (tx) => {
      const owner = await lockDepartmentOwner(tx, req);
      const { userId } = ownerTransferSchema.parse(req.body);
      await transferOwnership(tx, owner, userId);
      return getUser(tx, owner.id);
    });
    res.json(user);
  });

  router.patch('/departments/:id/spaces/:space', async (req, res) => {
    const { departmentId } = requireDepartmentStaff(req);
    const space = spaceParam(req);
    const { commentsEnabled } = spaceChangesSchema.parse(req.body);
    await db.transaction(async (tx) => {
      await setSpaceComments(tx, departmentId, space, commentsEnabled);
      await announce(tx, { type: 'department.changed', departmentId });
    });
    res.json(await getDepartment(db, departmentId));
  });
}
