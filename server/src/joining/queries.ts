import { randomInt } from 'node:crypto';
import {
  JOIN_CODE_ALPHABET,
  JOIN_CODE_LENGTH,
  SPACES,
  type JoinPreview,
  type Space,
  type SpaceCode,
} from '@pinweek/contract';
import type { Db } from '../db/database';

interface FoundCode extends JoinPreview {
  active: boolean;
  predatesRemoval: boolean;
}

const SPACE_CODE_COLUMNS = `
  c.space, c.code,
  (SELECT count(*)::int FROM users WHERE department_id = c.department_id AND space = c.space)
    AS "memberCount"`;

function randomJoinCode() {
  const randomCharacter = () => JOIN_CODE_ALPHABET[randomInt(JOIN_CODE_ALPHABET.length)];
  return Array.from({ length: JOIN_CODE_LENGTH }, randomCharacter).join('');
}

/** Replaces the space's code, if it has one. Parallel calls take turns on the space's row. */
export async function issueJoinCode(
  tx: Db,
  departmentId: string,
  space: Space,
): Promise<SpaceCode> {
  await tx.run(`SELECT FROM spaces WHERE department_id = $1 AND space = $2 FOR UPDATE`, [
    departmentId,
    space,
  ]);
  await tx.run(
    `UPDATE join_codes SET active = false WHERE department_id = $1 AND space = $2 AND active`,
    [departmentId, space],
  );
  return tx.one(
    `INSERT INTO join_codes AS c (department_id, space, code) VALUES ($1, $2, $3)
     RETURNING ${SPACE_CODE_COLUMNS}`,
    [departmentId, space, randomJoinCode()],
  );
}

export function listJoinCodes(db: Db, departmentId: string): Promise<SpaceCode[]> {
  return db.rows(
    `SELECT ${SPACE_CODE_COLUMNS}
     FROM join_codes c
     WHERE c.department_id = $1 AND c.active
     ORDER BY array_position($2::text[], c.space::text)`,
    [departmentId, SPACES],
  );
}

export function findJoinCode(db: Db, code: string, userId: string): Promise<FoundCode | undefined> {
  return db.first(
    `SELECT d.id AS "departmentId", d.name AS "departmentName", c.space, c.active,
            (c.created_at < r.removed_at) IS TRUE AS "predatesRemoval"
     FROM join_codes c
     JOIN departments d ON d.id = c.department_id
     LEFT JOIN removals r ON r.department_id = d.id AND r.user_id = $2
     WHERE c.code = $1`,
    [code, userId],
  );
}
