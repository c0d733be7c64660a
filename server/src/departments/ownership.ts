import { foldForSearch, memberActions } from '@pinweek/contract';
import type { Db } from '../db/database';
import { refuse } from '../http/refusal';
import { endInvitation } from '../invitations/invitations';
import { listInvitationsFrom } from '../invitations/queries';
import { explanation, setMembership } from '../members/membership';
import { lockMember } from '../members/queries';
import { announce } from '../realtime/changes';
import type { StaffMember } from './access';
import { dissolveDepartment, setOwner } from './queries';

export async function transferOwnership(tx: Db, owner: StaffMember, userId: string): Promise<void> {
  const { departmentId, departmentName } = owner;
  const heir = await lockMember(tx, departmentId, userId);
  if (!memberActions(owner, heir).includes('makeOwner')) {
    throw refuse('forbidden', 'Ownership can only go to another member of staff.');
  }

  await setOwner(tx, departmentId, heir.id, explanation('madeOwner', departmentName));
  await announce(tx, { type: 'account.changed', userId: owner.id });
  await announce(tx, { type: 'account.changed', userId: heir.id });
  await announce(tx, { type: 'department.changed', departmentId });
}

export async function deleteDepartment(
  tx: Db,
  owner: StaffMember,
  typedName: string,
): Promise<void> {
  const { departmentId, departmentName } = owner;
  if (foldForSearch(typedName) !== foldForSearch(departmentName)) {
    throw refuse('invalid_input', `Type the department's name, ${departmentName}, to delete it.`);
  }

  for (const invitation of await listInvitationsFrom(tx, departmentId)) {
    await endInvitation(tx, invitation);
  }
  // The owner goes first, since they need no explanation.
  await setMembership(tx, owner, null);
  await dissolveDepartment(tx, departmentId, explanation('departmentDeleted', departmentName));
  await announce(tx, { type: 'department.deleted', departmentId });
}
