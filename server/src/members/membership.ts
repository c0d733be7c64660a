/** Every way into, out of and around a department goes through here, so that sockets follow. */
import type { MembershipChange, Space, User } from '@pinweek/contract';
import type { Db } from '../db/database';
import { refuse } from '../http/refusal';
import { announce } from '../realtime/changes';
import { forgetRemoval } from './queries';

/** Where a member is. Staff are in no space. */
interface Place {
  departmentId: string;
  space: Space | null;
}

export function explanation(
  reason: MembershipChange['reason'],
  departmentName: string,
): MembershipChange {
  return { reason, departmentName, at: new Date().toISOString() };
}

/** `change` explains it to the user, when somebody else did it. */
export async function setMembership(
  tx: Db,
  user: Pick<User, 'id' | 'departmentId' | 'space'>,
  place: Place | null,
  change: MembershipChange | null = null,
): Promise<void> {
  const role = place && (place.space ? 'student' : 'staff');
  await tx.run(
    `UPDATE users
     SET department_id = $2, space = $3, role = coalesce($4, role), membership_change = $5,
         joined_at = now()
     WHERE id = $1`,
    [user.id, place?.departmentId, place?.space, role, change],
  );
  await announce(tx, { type: 'account.changed', userId: user.id });

  // A department hears of its staff coming and going, but not of each student.
  for (const side of [user, place]) {
    if (side?.departmentId && !side.space) {
      await announce(tx, { type: 'department.changed', departmentId: side.departmentId });
    }
  }
}

export function refuseIfOwner(user: User): void {
  if (!user.isOwner) return;
  throw refuse(
    'owner_must_transfer',
    `You own ${user.departmentName}. Transfer ownership or delete the department first.`,
  );
}

/** For a user's own move. Lock them first. */
export async function enterDepartment(
  tx: Db,
  user: User,
  place: Place,
  leaveCurrent = false,
): Promise<void> {
  if (!user.displayName) throw refuse('forbidden', 'Add your name to your profile first.');
  refuseIfOwner(user);
  if (user.departmentId && !leaveCurrent) {
    const current =
      user.departmentId === place.departmentId ? 'your current space' : user.departmentName;
    throw refuse('leave_first', `Joining means leaving ${current}. Confirm to continue.`);
  }
  await forgetRemoval(tx, user.id, place.departmentId);
  await setMembership(tx, user, place);
}
