import { z } from 'zod';
import { requestOf, switchSchema } from './request';
import type { Space } from './space';

/** No 0/O or 1/I/L, so that a code can be read off a poster. */
export const JOIN_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const JOIN_CODE_LENGTH = 10;

const WHOLE_CODE = new RegExp(`^[${JOIN_CODE_ALPHABET}]{${JOIN_CODE_LENGTH}}$`);
const CODE_IN_LINK = new RegExp(`PINWEEK://JOIN/([${JOIN_CODE_ALPHABET}]{${JOIN_CODE_LENGTH}})`);

export interface SpaceCode {
  space: Space;
  code: string;
  memberCount: number;
}

export interface JoinPreview {
  departmentId: string;
  departmentName: string;
  space: Space;
}

export function joinLink(code: string): string {
  return `pinweek://join/${code}`;
}

/** Finds the code in what was scanned or pasted: the code, its link, or a message holding the link. */
export function readJoinCode(text: string): string | null {
  const compact = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '');
  if (WHOLE_CODE.test(compact)) return compact;
  return CODE_IN_LINK.exec(compact)?.[1] ?? null;
}

const NOT_A_JOIN_CODE = `That is not a Pinweek code. A code has ${JOIN_CODE_LENGTH} letters and digits, and never 0, O, 1, I or L.`;

const joinCodeSchema = z
  .string(NOT_A_JOIN_CODE)
  .transform(readJoinCode)
  .pipe(z.string(NOT_A_JOIN_CODE));

export const joinRequestSchema = requestOf({
  code: joinCodeSchema,
  leaveCurrent: switchSchema.optional(),
});
export type JoinRequest = z.output<typeof joinRequestSchema>;
