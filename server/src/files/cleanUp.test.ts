import { randomUUID } from 'node:crypto';
import { rm, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { expireNotices } from '../notices/expiry';
import {
  age,
  context,
  db,
  emptyBoard,
  filesDir,
  refusalOf,
  serverOnEmptyDatabase,
} from '../testing';
import { sweepFiles } from './cleanUp';
import { isOnDisk } from './testing/disk';

vi.mock('node:fs/promises', { spy: true });

/** Makes it as if the file had been written that many hours ago. */
async function ageFile({ fileKey }, hours) {
  const then = new Date(Date.now() - hours * 3_600_000);
  await utimes(join(filesDir, fileKey), then, then);
  await db.run(
    `UPDATE uploads SET discard_at = discard_at - make_interval(hours => $2) WHERE file_key = $1`,
    [fileKey, hours],
  );
}

test('replacing an attachment deletes the old file', async () => {
  const { staff } = await emptyBoard();
  const notice = await staff.postFile();
  const replacement = await staff.upload('voice.mp3');

  await staff.edit(notice, { fileKey: replacement.fileKey });

  expect([notice.attachment, replacement].filter(isOnDisk)).toEqual([replacement]);
});

test('removing an attachment deletes its file', async () => {
  const { staff } = await emptyBoard();
  const notice = await staff.postFile();

  await staff.edit(notice, { fileKey: null });

  expect(isOnDisk(notice.attachment)).toBe(false);
});

test('deleting a notice deletes its file', async () => {
  const { staff } = await emptyBoard();
  const notice = await staff.postFile();

  await staff.deleteNotice(notice);

  expect(isOnDisk(notice.attachment)).toBe(false);
});

test('a file that could not be deleted with its notice goes with the next sweep', async () => {
  const { staff } = await emptyBoard();
  const notice = await staff.postFile();
  vi.mocked(rm).mockRejectedValueOnce(new Error('Input/output error'));
  await staff.deleteNotice(notice);
  expect(isOnDisk(notice.attachment)).toBe(true);

  await sweepFiles(context);

  expect(isOnDisk(notice.attachment)).toBe(false);
});

test("the expiry job deletes an expired notice's file", async () => {
  const { staff } = await emptyBoard();
  const notice = await staff.postFile();
  await age(notice, '7 days');

  await expireNotices(context);

  expect(isOnDisk(notice.attachment)).toBe(false);
});

test('deleting a department deletes its files', async () => {
  const { staff, department, path } = await emptyBoard();
  const notice = await staff.postFile();

  await staff.delete(path, { name: department.name });

  expect(isOnDisk(notice.attachment)).toBe(false);
});

test("a file outlives its uploader's account", async () => {
  const { addColleague } = await emptyBoard();
  const colleague = await addColleague();
  const notice = await colleague.postFile();

  await colleague.delete('/me');
  await sweepFiles(context);

  expect(isOnDisk(notice.attachment)).toBe(true);
});

test('an unused upload is swept after 24 hours, and not before', async () => {
  const { staff } = await emptyBoard();
  const [old, recent] = [await staff.upload(), await staff.upload()];
  await ageFile(old, 24);
  await ageFile(recent, 23);

  await sweepFiles(context);

  expect([old, recent].filter(isOnDisk)).toEqual([recent]);
});

test('a swept upload has to be sent again', async () => {
  const { staff } = await emptyBoard();
  const upload = await staff.upload();
  await ageFile(upload, 24);
  await sweepFiles(context);

  const refusal = await refusalOf(staff.postNotice({ fileKey: upload.fileKey }));

  expect(refusal).toMatchObject({ status: 409, code: 'upload_missing' });
});

test("the sweep keeps a notice's file, however old", async () => {
  const { staff } = await emptyBoard();
  const { attachment } = await staff.postFile();
  await ageFile(attachment, 100);

  await sweepFiles(context);

  expect(isOnDisk(attachment)).toBe(true);
});

test('a server that starts before its database is restored deletes no live file', async () => {
  const { staff } = await emptyBoard();
  const { attachment } = await staff.postFile();
  await ageFile(attachment, 7 * 24);

  await serverOnEmptyDatabase();

  expect(isOnDisk(attachment)).toBe(true);
});

test.each([
  ['removes half an upload that a crash left', `${randomUUID()}.part`, 2, false],
  ['removes a whole file that a crash left unrecorded', `${randomUUID()}.pdf`, 9 * 24, false],
  ['keeps an upload in progress', `${randomUUID()}.part`, 0, true],
  ["keeps a file that is not Pinweek's", 'backup.tar', 9 * 24, true],
])('the sweep %s', async (_, fileKey, hoursOld, stays) => {
  await writeFile(join(filesDir, fileKey), 'bytes');
  await ageFile({ fileKey }, hoursOld);

  await sweepFiles(context);

  expect(isOnDisk({ fileKey })).toBe(stays);
});
