import type { z } from 'zod';
import { MAX_LENGTH } from './limits';
import { cursorSchema, idSchema, requestOf } from './request';
import { paragraphsOfText } from './text';

/** What is the same for everybody who may see the comment. */
export interface SharedComment {
  id: string;
  noticeId: string;
  /** Null once the account is deleted; the name then reads "Deleted user". */
  authorId: string | null;
  authorName: string;
  byStaff: boolean;
  text: string;
  status: 'visible' | 'hidden' | 'deleted';
  createdAt: string;
}

export interface Comment extends SharedComment {
  reportedByMe: boolean;
  /** Staff get the number of reports; students always get 0. */
  reportCount: number;
}

/** Newest first; the cursor leads to older comments. */
export interface CommentPage {
  comments: Comment[];
  nextCursor: string | null;
}

/** Deleted, or hidden from the reader. A phone takes these out of its saved copies. */
export interface RemovedComments {
  comments: Pick<Comment, 'id' | 'noticeId'>[];
}

export interface ModerationRow extends Comment {
  noticeTitle: string;
  /** Hidden by reports rather than by staff. */
  autoHidden: boolean;
}

export interface Moderation {
  /** Comments with a report that staff have not yet acted on: most reported first, one page. */
  reported: ModerationRow[];
  reportedTotal: number;
  /** One page of the newest other comments. */
  latest: ModerationRow[];
}

export const commentTextSchema = paragraphsOfText({
  label: 'A comment',
  min: 1,
  max: MAX_LENGTH.comment,
});

export const newCommentSchema = requestOf({ id: idSchema, text: commentTextSchema });
export type NewComment = z.output<typeof newCommentSchema>;

export const commentListQuerySchema = requestOf({ cursor: cursorSchema.optional() });
