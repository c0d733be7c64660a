import { memberActions, type Member, type Space } from '@pinweek/contract';
import type { Db } from '../db/database';
import type { StaffMember } from '../departments/access';
import { refuse } from '../http/refusal';
import { endInvitation } from '../invitations/invitations';
import { listInvitationsTo } from '../invitations/queries';
import { explanation, setMembership } from './membership';
import { lockMember, recordRemoval } from './queries';

export async function moveMember(
  tx: Db,
  staff: StaffMember,
  userId: string,
  space: Space,
): Promise<Member> {
  const { departmentId, departmentName } = staff;
  const member = await lockMember(tx, departmentId, userId);
  if (!memberActions(staff, member).includes('move')) {
    throw refuse('forbidden', 'Only students can be moved to another space.');
  }
  if (member.space === space) return member;

  const change = explanation('moved', departmentName);
  await setMembership(tx, { ...member, departmentId }, { departmentId, space }, change);
  return { ...member, space };
}

export async function removeMember(tx: Db, staff: StaffMember, userId: string): Promise<void> {
  const { departmentId, departmentName } = staff;
  const member = await lockMember(tx, departmentId, userId);
  if (!memberActions(staff, member).includes('remove')) {
    throw refuse('forbidden', 'Only the owner can remove staff, and nobody can remove themselves.');
  }

  const change = explanation('removed', departmentName);
  await setMembership(tx, { ...member, departmentId }, null, change);
  await recordRemoval(tx, member.id, departmentId);

  // A waiting invitation would be a way straight back in.
  const invitations = await listInvitationsTo(tx, member.email);
  const waiting = invitations.find((invitation) => invitation.departmentId === departmentId);
  if (waiting) await endInvitation(tx, waiting);
}
