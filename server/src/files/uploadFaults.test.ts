import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { fileRefusals, MB } from '@pinweek/contract';
import { expect, test, vi } from 'vitest';
import { emptyBoard, refusalOf, server, anotherServer } from '../testing';
import { watchDisk } from './testing/disk';
import { sampleOfSize } from './testing/samples';
import { beginUpload } from './testing/uploads';

vi.mock('node:fs/promises', { spy: true });

function* endlessBytes() {
  while (true) yield Buffer.alloc(MB);
}

async function replyTo(upload) {
  const [reply] = await once(upload, 'response');
  return { status: reply.statusCode, ...(await json(reply)) };
}

const TOO_LARGE = { status: 413, code: 'too_large', message: fileRefusals.tooLargeForAnyKind };

test('a video of exactly 100 MB is accepted', async () => {
  const { staff } = await emptyBoard();

  const upload = await staff.upload('Lecture.mp4', sampleOfSize('clip-with-gps.mp4', 100 * MB));

  expect(upload).toMatchObject({ kind: 'video', sizeBytes: 100 * MB });
});

test('an upload that announces 150 MB is refused before it is sent', async () => {
  const { staff } = await emptyBoard();

  const upload = beginUpload(staff, { headers: { 'content-length': 150 * MB } });

  expect(await replyTo(upload)).toEqual(TOO_LARGE);
});

test('an upload that never ends is refused past 100 MB, and leaves nothing on disk', async () => {
  const { staff } = await emptyBoard();
  const newFiles = watchDisk();

  const upload = Readable.from(endlessBytes()).pipe(beginUpload(staff));

  expect(await replyTo(upload)).toEqual(TOO_LARGE);
  expect(newFiles()).toEqual([]);
});

test('a broken-off upload leaves nothing on disk', async () => {
  const { staff } = await emptyBoard();
  const newFiles = watchDisk();
  const upload = beginUpload(staff);
  await expect.poll(newFiles, { timeout: 10_000 }).toHaveLength(1);

  upload.destroy();

  await expect.poll(newFiles, { timeout: 10_000 }).toEqual([]);
});

test('a form that ends in the middle of its file is refused, and leaves nothing on disk', async () => {
  const { staff } = await emptyBoard();
  const newFiles = watchDisk();

  const upload = beginUpload(staff).end();

  expect(await replyTo(upload)).toMatchObject({ status: 400, code: 'invalid_input' });
  expect(newFiles()).toEqual([]);
});

test('a stalled upload is dropped', async () => {
  const { staff } = await emptyBoard();
  const impatient = await anotherServer();
  impatient.http.timeout /= 1000;

  const [error] = await once(beginUpload(staff, { through: impatient }), 'error');

  expect(error.code).toBe('ECONNRESET');
});

test('a request may last as long as 100 MB takes at 10 KB a second', () => {
  expect(server.http.requestTimeout / 1000).toBeGreaterThan((100 * MB) / 10_240);
});

test('a full volume is named as the cause, and nothing half-written stays', async () => {
  const { staff } = await emptyBoard();
  const newFiles = watchDisk();
  vi.mocked(writeFile).mockImplementationOnce(async (path) => {
    writeFileSync(path, 'the part that fitted');
    throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC', syscall: 'write' });
  });

  const refusal = await refusalOf(staff.upload('Notes.pdf', sampleOfSize('timetable.pdf', 5 * MB)));

  expect(refusal).toMatchObject({ status: 507, code: 'storage_full' });
  expect(newFiles()).toEqual([]);
});
