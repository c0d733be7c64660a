import { joinRequestSchema } from '@pinweek/contract';
import type { IRouter } from 'express';
import { callerOf } from '../auth/caller';
import type { Context } from '../context';
import { requireDepartmentStaff } from '../departments/access';
import { spaceParam } from '../http/params';
import { limitPerAddress } from '../http/rateLimits';
import { announce } from '../realtime/changes';
import { joinWithCode, leaveDepartment, previewJoin } from './join';
import { issueJoinCode, listJoinCodes } from './queries';

export function addJoiningRoutes(router: IRouter, { db }: Context): void {
  const addressLimit = limitPerAddress();

  router.get('/departments/:id/codes', async (req, res) => {
    const { departmentId } = requireDepartmentStaff(req);
    res.json({ codes: await listJoinCodes(db, departmentId) });
  });

  router.post('/departments/:id/codes/:space/regenerate', async (req, res) => {
    const { departmentId } = requireDepartmentStaff(req);
    const space = spaceParam(req);
    const code = await db.transaction(async (tx) => {
      await announce(tx, { type: 'department.changed', departmentId });
      return issueJoinCode(tx, departmentId, space);
    });
    res.json(code);
  });

  router.post('/join/preview', addressLimit, async (req, res) => {
    const { code } = joinRequestSchema.parse(req.body);
    res.json(await previewJoin(db, callerOf(req).id, code));
  });

  router.post('/join', addressLimit, async (req, res) => {
    const request = joinRequestSchema.parse(req.body);
    const user = await db.transaction((tx) => joinWithCode(tx, callerOf(req).id, request));
    res.json(user);
  });

  router.post('/leave', async (req, res) => {
    const user = await db.transaction((tx) => leaveDepartment(tx, callerOf(req).id));
    res.json(user);
  });
}
