import { JOIN_CODE_LENGTH } from '@pinweek/contract';

const HALF = JOIN_CODE_LENGTH / 2;

/** "7KQ4M 9XTRB": two halves are easier to read out and to type. */
export function formatCode(code: string): string {
  return `${code.slice(0, HALF)} ${code.slice(HALF)}`;
}
