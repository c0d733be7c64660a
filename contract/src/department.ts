import { z } from 'zod';
import { emailSchema, type Role } from './account';
import { MAX_LENGTH } from './limits';
import { cursorSchema, idSchema, requestOf, switchSchema } from './request';
import { searchQuerySchema } from './search';
import { SPACES, spaceSchema, type Space } from './space';
import { lineOfText } from './text';

export interface Department {
  id: string;
  name: string;
  ownerId: string;
  staffIds: string[];
  spaces: Record<Space, { memberCount: number; commentsEnabled: boolean }>;
  createdAt: string;
}

/** A person as their department's staff see them. */
export interface Member {
  id: string;
  displayName: string;
  email: string;
  phone: string | null;
  memberNumber: string | null;
  role: Role;
  space: Space | null;
  isOwner: boolean;
}

export interface MemberPage {
  members: Member[];
  nextCursor: string | null;
}

/** An offer to join a department as staff. */
export interface Invitation {
  id: string;
  email: string;
  departmentId: string;
  departmentName: string;
  ownerName: string;
  createdAt: string;
}

const departmentNameSchema = lineOfText({
  label: "The department's name",
  min: 3,
  max: MAX_LENGTH.departmentName,
});

/** Creating a department and deleting one both take its name. */
export const namedDepartmentSchema = requestOf({ name: departmentNameSchema });
export const spaceChangesSchema = requestOf({ commentsEnabled: switchSchema });
export const memberMoveSchema = requestOf({ space: spaceSchema });
export const ownerTransferSchema = requestOf({ userId: idSchema });
export const newInvitationSchema = requestOf({ email: emailSchema });
export const invitationAnswerSchema = requestOf({ leaveCurrent: switchSchema.optional() });

export const memberListQuerySchema = requestOf({
  group: z.enum([...SPACES, 'staff'], 'The group must be ug, pg, alumni or staff.'),
  q: searchQuerySchema.optional(),
  cursor: cursorSchema.optional(),
});
export type MemberListQuery = z.output<typeof memberListQuerySchema>;
export type MemberGroup = MemberListQuery['group'];
