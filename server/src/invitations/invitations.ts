import type { Invitation, User } from '@pinweek/contract';
import { getUser, lockUser } from '../account/queries';
import type { Db } from '../db/database';
import { ownerOnly, type StaffMember } from '../departments/access';
import { refuse } from '../http/refusal';
import type { Mail } from '../mail/mailer';
import { enterDepartment } from '../members/membership';
import { isOnStaff } from '../members/queries';
import { announce } from '../realtime/changes';
import { deleteInvitation, findParties, insertInvitation, lockInvitation } from './queries';

const noSuchInvitation = () => refuse('not_found', 'This invitation is no longer open.');

export function invitationMail({ displayName, departmentName }: StaffMember, to: string): Mail {
  return {
    to,
    subject: `Join ${departmentName} on Pinweek`,
    text:
      `${displayName} has invited you to join ${departmentName} on Pinweek as staff.\n\n` +
      `To accept, open the Pinweek app and sign in as ${to}.\n` +
      `If you weren't expecting this, you can ignore this email.\n`,
  };
}

async function tellParties(tx: Db, invitation: Invitation) {
  for (const { id } of await findParties(tx, invitation)) {
    await announce(tx, { type: 'account.changed', userId: id });
  }
}

export async function refuseIfOnStaff(db: Db, owner: StaffMember, email: string): Promise<void> {
  if (await isOnStaff(db, owner.departmentId, email)) {
    throw refuse('conflict', `${email} is already on the staff.`);
  }
}

export async function createInvitation(
  tx: Db,
  owner: StaffMember,
  email: string,
): Promise<Invitation> {
  const invitation = await insertInvitation(tx, owner.departmentId, email);
  await tellParties(tx, invitation);
  return invitation;
}

export async function endInvitation(tx: Db, invitation: Invitation): Promise<void> {
  await deleteInvitation(tx, invitation.id);
  await tellParties(tx, invitation);
}

export async function withdrawOrDecline(tx: Db, userId: string, id: string): Promise<void> {
  const user = await lockUser(tx, userId);
  const invitation = await lockInvitation(tx, id);
  if (!invitation) throw noSuchInvitation();

  if (invitation.email !== user.email) {
    if (invitation.departmentId !== user.departmentId) throw noSuchInvitation();
    if (!user.isOwner) throw ownerOnly();
  }
  await endInvitation(tx, invitation);
}

export async function acceptInvitation(
  tx: Db,
  userId: string,
  id: string,
  leaveCurrent?: boolean,
): Promise<User> {
  const user = await lockUser(tx, userId);
  const invitation = await lockInvitation(tx, id);
  if (invitation?.email !== user.email) throw noSuchInvitation();

  const place = { departmentId: invitation.departmentId, space: null };
  await enterDepartment(tx, user, place, leaveCurrent);
  await endInvitation(tx, invitation);
  return getUser(tx, userId);
}
