import { z } from 'zod';
import type { Attachment } from './attachment';
import { MAX_LENGTH } from './limits';
import { cursorSchema, idSchema, requestOf, switchSchema } from './request';
import { searchQuerySchema } from './search';
import { SPACES, spaceSchema, type Space } from './space';
import { lineOfText, paragraphsOfText } from './text';

export const EMOJIS = ['👍', '❤️', '😮', '✅'] as const;
export type Emoji = (typeof EMOJIS)[number];

export interface NoticeCounts {
  viewCount: number;
  downloadCount: number;
  reactionCounts: Record<Emoji, number>;
  commentCount: number;
}

/** What is the same for every reader, so that one socket message serves them all. */
export interface SharedNotice extends NoticeCounts {
  id: string;
  departmentId: string;
  spaces: Space[];
  /** Null once the account is deleted; the name then reads "Deleted user". */
  authorId: string | null;
  authorName: string;
  title: string;
  body: string;
  attachment: Attachment | null;
  commentsEnabled: boolean;
  status: 'active' | 'expired' | 'deleted';
  createdAt: string;
  expiresAt: string;
  editedAt: string | null;
}

export interface Notice extends SharedNotice {
  viewed: boolean;
  myReaction: Emoji | null;
}

export interface NoticePage {
  notices: Notice[];
  nextCursor: string | null;
}

const NO_SPACE = 'Choose at least one space.';

/** What Compose asks for, the attachment aside. */
export const noticeTextSchema = requestOf({
  title: lineOfText({ label: 'The title', min: 1, max: MAX_LENGTH.title }),
  body: paragraphsOfText({ label: 'The details', min: 0, max: MAX_LENGTH.body }),
  spaces: z
    .array(spaceSchema, NO_SPACE)
    .min(1, NO_SPACE)
    .overwrite((chosen) => SPACES.filter((space) => chosen.includes(space))),
});
export type NoticeText = z.output<typeof noticeTextSchema>;

const NOT_A_FILE_KEY = 'That file key is not valid.';
export const fileKeySchema = z
  .string(NOT_A_FILE_KEY)
  .regex(/^[0-9a-f-]{36}\.[a-z0-9]{2,4}$/, NOT_A_FILE_KEY);

export const newNoticeSchema = noticeTextSchema.extend({
  id: idSchema,
  departmentId: idSchema,
  body: noticeTextSchema.shape.body.default(''),
  fileKey: fileKeySchema.nullish(),
});
export type NewNotice = z.output<typeof newNoticeSchema>;

export const noticeChangesSchema = noticeTextSchema
  .extend({ fileKey: fileKeySchema.nullable(), commentsEnabled: switchSchema })
  .partial();
export type NoticeChanges = z.output<typeof noticeChangesSchema>;

export const noticeListQuerySchema = requestOf({
  space: z.preprocess((space) => space || undefined, spaceSchema.optional()).optional(),
  q: searchQuerySchema.optional(),
  cursor: cursorSchema.optional(),
});
export type NoticeListQuery = z.output<typeof noticeListQuerySchema>;

const NOT_A_REACTION = `A reaction must be one of ${EMOJIS.join(' ')}.`;

/** Keyboards differ on whether this invisible mark follows an emoji. */
const withoutStyleMark = (text: string) => text.replace('\ufe0f', '');

const emojiSchema = z
  .string(NOT_A_REACTION)
  .transform((text) => EMOJIS.find((emoji) => withoutStyleMark(emoji) === withoutStyleMark(text)))
  .pipe(z.enum(EMOJIS, NOT_A_REACTION));

export const reactionSchema = requestOf({ emoji: emojiSchema.nullable() });

export function hasExpired(notice: Pick<SharedNotice, 'expiresAt'>, now: number): boolean {
  return now >= Date.parse(notice.expiresAt);
}
