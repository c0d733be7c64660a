import { isDeepStrictEqual } from 'node:util';
import {
  hasExpired,
  type Actor,
  type NewNotice,
  type Notice,
  type NoticeChanges,
} from '@pinweek/contract';
import type { Db } from '../db/database';
import { claimUpload } from '../files/queries';
import { refuse } from '../http/refusal';
import { announce } from '../realtime/changes';
import { eraseNotices, findOwnNotice, insertNotice, saveNotice } from './queries';

/** A notice is over at its time, whether or not the job has erased it yet. */
function asItStands(notice: Notice): Notice {
  if (notice.status !== 'active' || !hasExpired(notice, Date.now())) return notice;
  return { ...notice, status: 'expired', title: '', body: '', attachment: null };
}

/** A repeat changes nothing, and gives its author the notice as it now stands. */
export async function postNotice(
  tx: Db,
  author: Actor,
  draft: NewNotice,
): Promise<{ notice: Notice; isNew: boolean }> {
  if (draft.departmentId !== author.departmentId) {
    throw refuse('forbidden', "This notice was written for a department that you're not in.");
  }

  const isNew = await insertNotice(tx, author.id, draft);
  const notice = await findOwnNotice(tx, author.id, draft);
  if (!notice) throw refuse('conflict', 'Another notice already has this id.');
  if (!isNew) return { notice: asItStands(notice), isNew };

  if (draft.fileKey) {
    notice.attachment = await claimUpload(tx, author.id, draft.fileKey);
    await saveNotice(tx, notice);
  }
  await announce(tx, { type: 'notice.created', noticeId: notice.id });
  return { notice, isNew };
}

/** What makes a notice read "Edited" when it changes. */
const contentOf = ({ title, body, spaces, attachment }: Notice) => [
  title,
  body,
  spaces,
  attachment?.fileKey,
];

async function attachmentAfter(
  tx: Db,
  editor: Actor,
  { attachment }: Notice,
  { fileKey }: NoticeChanges,
) {
  if (fileKey === undefined || fileKey === attachment?.fileKey) return attachment;
  return fileKey === null ? null : claimUpload(tx, editor.id, fileKey);
}

/** Lock the notice first. */
export async function editNotice(
  tx: Db,
  editor: Actor,
  notice: Notice,
  changes: NoticeChanges,
): Promise<Notice> {
  const edited = {
    ...notice,
    title: changes.title ?? notice.title,
    body: changes.body ?? notice.body,
    spaces: changes.spaces ?? notice.spaces,
    attachment: await attachmentAfter(tx, editor, notice, changes),
    commentsEnabled: changes.commentsEnabled ?? notice.commentsEnabled,
  };
  if (isDeepStrictEqual(edited, notice)) return notice;

  if (!isDeepStrictEqual(contentOf(edited), contentOf(notice))) {
    edited.editedAt = new Date().toISOString();
  }
  await saveNotice(tx, edited);
  await announce(tx, { type: 'notice.updated', noticeId: notice.id, formerSpaces: notice.spaces });
  return edited;
}

/** Lock the notice first. */
export async function deleteNotice(tx: Db, notice: Notice): Promise<void> {
  await eraseNotices(tx, [notice.id], 'deleted');
  await announce(tx, { type: 'notice.removed', noticeId: notice.id });
}
