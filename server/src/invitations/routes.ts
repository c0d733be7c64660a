import { invitationAnswerSchema, newInvitationSchema } from '@pinweek/contract';
import type { IRouter } from 'express';
import { getUser } from '../account/queries';
import { callerOf } from '../auth/caller';
import type { Context } from '../context';
import { lockDepartmentOwner } from '../departments/access';
import { idParam } from '../http/params';
import { limitPerUser } from '../http/rateLimits';
import { sendOrRefuse } from '../mail/mailer';
import {
  acceptInvitation,
  createInvitation,
  invitationMail,
  refuseIfOnStaff,
  withdrawOrDecline,
} from './invitations';
import { listInvitationsFrom, listInvitationsTo } from './queries';

export function addInvitationRoutes(router: IRouter, { db, mailer }: Context): void {
  const mailLimit = limitPerUser({
    limit: 100,
    minutes: 60,
    message: "You've sent a lot of invitations. Try again in an hour.",
  });

  router.get('/me/invitations', async (req, res) => {
    const { email } = await getUser(db, callerOf(req).id);
    res.json({ invitations: await listInvitationsTo(db, email) });
  });

  router.get('/departments/:id/invitations', async (req, res) => {
    const owner = await db.transaction((tx) => lockDepartmentOwner(tx, req));
    res.json({ invitations: await listInvitationsFrom(db, owner.departmentId) });
  });

  router.post('/departments/:id/invitations', mailLimit, async (req, res) => {
    const owner = await db.transaction((tx) => lockDepartmentOwner(tx, req));
    const { email } = newInvitationSchema.parse(req.body);
    await refuseIfOnStaff(db, owner, email);
    // The mail goes first, so that there is no invitation if it fails.
    await sendOrRefuse(mailer, invitationMail(owner, email));
    const invitation = await db.transaction((tx) => createInvitation(tx, owner, email));
    res.status(201).json(invitation);
  });

  router.delete('/invitations/:id', async (req, res) => {
    await db.transaction((tx) => withdrawOrDecline(tx, callerOf(req).id, idParam(req)));
    res.sendStatus(204);
  });

  router.post('/invitations/:id/accept', async (req, res) => {
    const { leaveCurrent } = invitationAnswerSchema.parse(req.body ?? {});
    const user = await db.transaction((tx) =>
      acceptInvitation(tx, callerOf(req).id, idParam(req), leaveCurrent),
    );
    res.json(user);
  });
}
