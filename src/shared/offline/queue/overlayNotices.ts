/** Shows notices as they will be once the waiting actions have gone through. */
import {
  NOTICE_LIFETIME_DAYS,
  type Attachment,
  type Notice,
  type Space,
  type User,
} from '@pinweek/contract';
import { addDays } from 'date-fns/addDays';
import {
  isInEffect,
  isUnsentPost,
  targetOf,
  type LocalFile,
  type NoticeContent,
  type PendingAction,
  type PendingPost,
} from './actions';

export interface ShownNotice extends Notice {
  /** The post's action, while the notice is not known to be on the server. */
  unsent?: PendingPost;
  /** Where the attachment is while it waits to be sent. Its `url` leads nowhere until then. */
  localFilePath?: string;
}

function asAttachment({ path, ...facts }: LocalFile): Attachment {
  return { ...facts, fileKey: path, url: '' };
}

function withContent(notice: ShownNotice, { file, ...text }: Partial<NoticeContent>): ShownNotice {
  if (file === undefined) return { ...notice, ...text };
  return { ...notice, ...text, attachment: file && asAttachment(file), localFilePath: file?.path };
}

function unsentNotice(post: PendingPost, author: User): ShownNotice {
  const { title, body, spaces, file } = post.payload;
  return {
    id: post.id,
    departmentId: post.departmentId,
    authorId: author.id,
    authorName: author.displayName ?? '',
    title,
    body,
    spaces,
    attachment: file && asAttachment(file),
    commentsEnabled: true,
    status: 'active',
    createdAt: post.createdAt,
    // Its week starts when the server receives it, however long it has waited here.
    expiresAt: addDays(Date.now(), NOTICE_LIFETIME_DAYS).toISOString(),
    editedAt: null,
    viewCount: 0,
    downloadCount: 0,
    reactionCounts: { '👍': 0, '❤️': 0, '😮': 0, '✅': 0 },
    commentCount: 0,
    viewed: true,
    myReaction: null,
    unsent: post,
    localFilePath: file?.path,
  };
}

function applied(notice: ShownNotice | null, action: PendingAction): ShownNotice | null {
  if (!notice || targetOf(action) !== notice.id || !isInEffect(action)) return notice;
  switch (action.type) {
    case 'editNotice':
      return { ...withContent(notice, action.payload.changes), editedAt: action.createdAt };
    case 'toggleComments':
      return { ...notice, commentsEnabled: action.payload.commentsEnabled };
    case 'deleteNotice':
      return null;
    default:
      return notice;
  }
}

/** A notice that no action touches stays the same object, so that its card is not drawn again. */
export function overlayNotices(notices: Notice[], actions: PendingAction[]): ShownNotice[] {
  const inEffect = actions.filter(isInEffect);
  if (inEffect.length === 0) return notices;
  return notices.flatMap((notice) => inEffect.reduce(applied, notice) ?? []);
}

/** Also puts unsent posts first, and leaves out what is not, or no longer, for `space`. */
export function overlayBoard(
  notices: Notice[],
  actions: PendingAction[],
  { author, space }: { author: User; space?: Space },
): ShownNotice[] {
  const unsent = actions
    .filter(isUnsentPost)
    .filter((post) => !notices.some(({ id }) => id === post.id))
    .map((post) => unsentNotice(post, author))
    .reverse();
  const shown = overlayNotices([...unsent, ...notices], actions);
  return space ? shown.filter(({ spaces }) => spaces.includes(space)) : shown;
}

/** Null when the notice is being deleted; undefined when neither the server nor the queue has it. */
export function overlayNotice(
  notice: Notice | undefined,
  actions: PendingAction[],
  { author, noticeId }: { author: User; noticeId: string },
): ShownNotice | null | undefined {
  const post = actions.filter(isUnsentPost).find(({ id }) => id === noticeId);
  const known = notice ?? (post && unsentNotice(post, author));
  return known && actions.reduce(applied, known);
}
