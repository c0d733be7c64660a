import { hash, randomBytes, randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@pinweek/contract';

export function randomSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

export const randomToken = (): string => randomBytes(32).toString('base64url');

/** Codes and tokens are stored only as this. */
export const hashSecret = (secret: string): Buffer => hash('sha256', secret, 'buffer');
