/** What the screens ask of the queue. Each resolves to the action's id. */
import { randomUUID } from 'node:crypto';
import { sample } from '../../../../../dev/testing/files';
import { device } from '../../../device';
import { enqueue } from '../commands';

/** A PDF where a draft would keep it. Its name is also its last bytes, so no two are alike. */
export async function draftFile(name = 'Seating plan.pdf') {
  const path = 'test-draft/attachment.pdf';
  const bytes = pdfNamed(name);
  await device().files.write(path, bytes);
  const sizeBytes = bytes.length;
  return { path, name, kind: 'pdf', mime: 'application/pdf', sizeBytes, durationSec: null };
}

export const pdfNamed = (name) => Buffer.concat([sample('timetable.pdf').bytes, Buffer.from(name)]);

const onNotice = ({ id, title = 'Lab moved' }) => ({ noticeId: id, noticeTitle: title });

const onComment = (type) => (comment) =>
  enqueue({
    type,
    payload: {
      ...onNotice({ id: comment.noticeId }),
      commentId: comment.id,
      authorName: comment.authorName,
    },
  });

export const queued = {
  post: (fields = {}) =>
    enqueue({
      type: 'createNotice',
      payload: {
        noticeId: randomUUID(),
        title: 'Lab moved',
        body: '',
        spaces: ['ug'],
        file: null,
        ...fields,
      },
    }),
  edit: (notice, changes) =>
    enqueue({ type: 'editNotice', payload: { ...onNotice(notice), changes } }),
  deleteNotice: (notice) => enqueue({ type: 'deleteNotice', payload: onNotice(notice) }),
  switchComments: (notice, commentsEnabled) =>
    enqueue({ type: 'toggleComments', payload: { ...onNotice(notice), commentsEnabled } }),
  switchSpace: (space, commentsEnabled) =>
    enqueue({ type: 'toggleComments', payload: { space, commentsEnabled } }),
  hide: onComment('hideComment'),
  restore: onComment('restoreComment'),
  deleteComment: onComment('deleteComment'),
};
