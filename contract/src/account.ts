import { z } from 'zod';
import { MAX_LENGTH, SIGN_IN_CODE_LENGTH } from './limits';
import { requestOf, switchSchema } from './request';
import type { Space } from './space';
import { lineOfText } from './text';

export type Role = 'staff' | 'student';

/** What somebody else last did to a user's membership, kept so that the app can explain it. */
export interface MembershipChange {
  reason: 'moved' | 'removed' | 'departmentDeleted' | 'madeOwner';
  departmentName: string;
  at: string;
}

export interface User {
  id: string;
  email: string;
  displayName: string | null;
  /** Outside a department, what the user picked. Inside one, what their membership makes them. */
  role: Role | null;
  departmentId: string | null;
  departmentName: string | null;
  /** Null for staff, who belong to every space. */
  space: Space | null;
  isOwner: boolean;
  pushEnabled: boolean;
  phone: string | null;
  memberNumber: string | null;
  membershipChange: MembershipChange | null;
  createdAt: string;
}

export interface SignIn {
  token: string;
  user: User;
}

/** Copying from a mail or a contact card brings invisible marks and full-width characters along. */
const asTyped = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();

const NOT_AN_EMAIL = 'Enter an email address, like you@example.edu.';

export const emailSchema = z
  .string(NOT_AN_EMAIL)
  .overwrite((email) => asTyped(email).replaceAll('’', "'"))
  .toLowerCase()
  .max(MAX_LENGTH.email, NOT_AN_EMAIL)
  .pipe(z.email(NOT_AN_EMAIL));

const NOT_A_CODE = `Enter the ${SIGN_IN_CODE_LENGTH}-digit code from the email.`;

const signInCodeSchema = z
  .string(NOT_A_CODE)
  .overwrite((code) => asTyped(code).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), NOT_A_CODE);

export const codeRequestSchema = requestOf({ email: emailSchema });
export const verifyRequestSchema = requestOf({ email: emailSchema, code: signInCodeSchema });

const nullIfBlank = (text: string) => text || null;

const phoneSchema = lineOfText({ label: 'The phone number', min: 0, max: MAX_LENGTH.phone })
  .overwrite(asTyped)
  .regex(/^$|^[+( ]*\d[\d ()./\p{Pd}]{3,}$/u, 'Enter a phone number, like +44 20 7946 0000.');

const memberNumberSchema = lineOfText({
  label: 'The number',
  min: 0,
  max: MAX_LENGTH.memberNumber,
});

const displayNameSchema = lineOfText({
  label: 'Your name',
  min: 1,
  max: MAX_LENGTH.displayName,
});

const roleSchema = z.enum(['staff', 'student'], 'Choose staff or student.');

/** What a new user gives before anything else. */
export const firstProfileSchema = requestOf({ displayName: displayNameSchema, role: roleSchema });

export const profileChangesSchema = requestOf({
  displayName: displayNameSchema.optional(),
  role: roleSchema.optional(),
  pushEnabled: switchSchema.optional(),
  phone: phoneSchema.transform(nullIfBlank).nullish(),
  memberNumber: memberNumberSchema.transform(nullIfBlank).nullish(),
});
export type ProfileChanges = z.output<typeof profileChangesSchema>;
