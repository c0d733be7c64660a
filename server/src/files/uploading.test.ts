import { fileRefusals, MB } from '@pinweek/contract';
import { expect, test } from 'vitest';
import { emptyBoard, inParallel, newUser, refusalOf } from '../testing';
import { UPLOAD_LIMIT } from './routes';
import { watchDisk } from './testing/disk';
import { sample, sampleOfSize } from './testing/samples';

const PDF = sample('timetable.pdf');
const NAMES = ['Lab #2 [final] 75%.pdf', 'Résumé “clinic”.PDF', '時間割 📅.pdf'];

function formOf(...parts) {
  const form = new FormData();
  for (const [field, filename] of parts) form.append(field, new Blob([PDF]), filename);
  return form;
}

test('an upload is described by its bytes, whatever its name says', async () => {
  const { staff } = await emptyBoard();

  const upload = await staff.upload('Briefing.pdf', sample('voice.mp3'));

  expect(upload).toEqual({
    kind: 'audio',
    fileKey: expect.stringMatching(/\.mp3$/),
    url: `/files/${upload.fileKey}`,
    name: 'Briefing.pdf',
    sizeBytes: 11512,
    mime: 'audio/mpeg',
    durationSec: 3,
  });
});

test.each(NAMES)('the name %s is kept', async (name) => {
  const { staff } = await emptyBoard();

  expect(await staff.upload(name, PDF)).toMatchObject({ name });
});

test.each([...NAMES, 'The "final" one.pdf'])(
  "the part's filename %s stands in for a missing name",
  async (name) => {
    const { staff } = await emptyBoard();

    const reply = await staff.send('POST', '/uploads', formOf(['file', name]));

    expect(reply).toMatchObject({ status: 201, body: { name } });
  },
);

test('a name loses line breaks and control characters', async () => {
  const { staff } = await emptyBoard();

  expect(await staff.upload(' Week\r\n2\0.pdf ', PDF)).toMatchObject({ name: 'Week 2.pdf' });
});

test('a file with no name at all is given one', async () => {
  const { staff } = await emptyBoard();

  expect(await staff.post('/uploads', formOf(['file', ' ']))).toMatchObject({
    name: 'Attachment.pdf',
  });
});

test.each([
  ['an empty file', 'empty.pdf', undefined, 415, fileRefusals.empty],
  ['a web page', 'web-page-named-as.pdf', undefined, 415, fileRefusals.unsupported],
  ['half a video', 'a.mp4', sampleOfSize('clip-with-gps.mp4', 9000), 415, fileRefusals.damaged],
  [
    'an 11 MB image',
    'a.png',
    sampleOfSize('transparent.png', 11 * MB),
    413,
    fileRefusals.tooLarge('image'),
  ],
  [
    'an endless name',
    'a'.repeat(256),
    PDF,
    400,
    "The file's name can have at most 255 characters.",
  ],
])('%s is refused, and leaves nothing on disk', async (_, name, bytes, status, message) => {
  const { staff } = await emptyBoard();
  const newFiles = watchDisk();

  expect(await refusalOf(staff.upload(name, bytes))).toMatchObject({ status, message });
  expect(newFiles()).toEqual([]);
});

test.each([
  ['JSON', { name: 'a.pdf' }],
  ['a form with no file', formOf()],
  ['a file in another part', formOf(['attachment', 'a.pdf'])],
  ['two files', formOf(['file', 'a.pdf'], ['file', 'b.pdf'])],
])('%s is refused with what to send instead', async (_, body) => {
  const { staff } = await emptyBoard();

  const refusal = await refusalOf(staff.post('/uploads', body));

  expect(refusal).toMatchObject({ status: 400, message: expect.stringContaining('"file" part') });
});

test('a student cannot upload', async () => {
  const { student } = await emptyBoard();

  expect(await refusalOf(student.upload())).toMatchObject({ status: 403 });
});

test('somebody who only picked "staff" cannot upload', async () => {
  const newcomer = await newUser({ role: 'staff' });

  expect(await refusalOf(newcomer.upload())).toMatchObject({ status: 403 });
});

test('a flood of uploads is refused', async () => {
  const { staff } = await emptyBoard();
  await inParallel(UPLOAD_LIMIT.limit, () => staff.send('POST', '/uploads'));

  expect(await refusalOf(staff.upload())).toMatchObject({ status: 429, code: 'too_many_requests' });
});
