import { SPACES } from '@pinweek/contract';
import { findOrCreateUser } from '../../../server/src/account/queries';
import type { Db } from '../../../server/src/db/database';
import { insertDepartment } from '../../../server/src/departments/queries';
import { issueJoinCode } from '../../../server/src/joining/queries';
import { PEOPLE, STAFF } from './people';

async function createPhysics(tx: Db, ownerId: string) {
  const departmentId = await insertDepartment(tx, 'Physics', ownerId);
  for (const space of SPACES) await issueJoinCode(tx, departmentId, space);
  return departmentId;
}

/** Somebody who has joined another department is left there. */
function enrolEverybody(tx: Db, departmentId: string) {
  return tx.run(
    `INSERT INTO users
       (department_id, email, display_name, folded_name, role, space, member_number, phone,
        folded_numbers)
     SELECT $1, email, name, folded, role, space, number, phone, numbers
     FROM json_to_recordset($2) AS person
       (email text, name text, folded text, role text, space text, number text, phone text,
        numbers text)
     ON CONFLICT (email) DO UPDATE
     SET department_id = $1, role = excluded.role, space = excluded.space, membership_change = NULL,
         display_name = excluded.display_name, folded_name = excluded.folded_name
     WHERE users.department_id IS NULL`,
    [departmentId, JSON.stringify(PEOPLE)],
  );
}

/**
 * Resolves to the id of Physics, which is wherever the Exams Office is. Test logins that left it
 * or were deleted come back, and so does a deleted department.
 */
export async function seedDepartment(tx: Db): Promise<string> {
  const head = await findOrCreateUser(tx, STAFF.head.email);
  const examsOffice = await findOrCreateUser(tx, STAFF.exams.email);
  const owner = head.departmentId ? examsOffice : head;

  const departmentId = examsOffice.departmentId ?? (await createPhysics(tx, owner.id));
  await enrolEverybody(tx, departmentId);
  return departmentId;
}
