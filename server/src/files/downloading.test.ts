import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { age, emptyBoard, filesDir, newDepartment, refusalOf, signedOut } from '../testing';
import { LARGEST_FILE_IN_MEMORY } from './recentFiles';
import { fetchFile } from './testing/disk';
import { PLACE, sample, sampleOfSize } from './testing/samples';

const PDF = sample('timetable.pdf');
const SMALL_AND_LARGE = [
  ['small', PDF],
  ['large', sampleOfSize('timetable.pdf', LARGEST_FILE_IN_MEMORY + 1)],
];

async function boardWithFile(name, bytes) {
  const board = await emptyBoard();
  return { ...board, notice: await board.staff.postFile(name, bytes) };
}

function savedName({ headers }) {
  const disposition = headers['content-disposition'];
  const encoded = disposition.match(/filename\*=UTF-8''(.+)/i);
  return encoded ? decodeURIComponent(encoded[1]) : disposition.match(/filename="(.+)"/)[1];
}

test.each(SMALL_AND_LARGE)('a %s file comes with a safe type and no caching', async (_, pdf) => {
  const { student, notice } = await boardWithFile('page.html', pdf);

  const { bytes, headers } = await fetchFile(student, notice);

  expect(bytes.equals(pdf)).toBe(true);
  expect(headers).toMatchObject({
    'content-type': 'application/pdf',
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
    'accept-ranges': 'bytes',
  });
});

test.each([
  ['Lab #2 [final] 75%.pdf', 'Lab #2 [final] 75%.pdf'],
  ['Résumé “clinic”.PDF', 'Résumé “clinic”.PDF'],
  ['Résumé.pdf', 'Résumé.pdf'],
  ['Timetable 2026/27.pdf', 'Timetable 2026-27.pdf'],
])('%s downloads as %s', async (name, expected) => {
  const { student, notice } = await boardWithFile(name, PDF);

  expect(savedName(await fetchFile(student, notice))).toBe(expected);
});

test('two files with one name each give their own bytes', async () => {
  const { staff, student, notice } = await boardWithFile('Notes.pdf', PDF);
  const other = await staff.postFile('Notes.pdf', sample('locked.pdf'));

  expect((await fetchFile(student, notice)).bytes.equals(PDF)).toBe(true);
  expect((await fetchFile(student, other)).bytes.equals(sample('locked.pdf'))).toBe(true);
});

test("the students' copy of a video holds no location", async () => {
  const { student, notice } = await boardWithFile('clip-with-gps.mov');

  const { bytes } = await fetchFile(student, notice);

  expect(bytes.length).toBe(notice.attachment.sizeBytes);
  expect(bytes.includes(PLACE)).toBe(false);
});

test.each([
  ['bytes=0-1', 0, 1],
  ['bytes=38000-', 38000, 38811],
  ['bytes=-12', 38800, 38811],
  ['bytes=38800-99999', 38800, 38811],
])('Range: %s gives just those bytes', async (range, first, last) => {
  const { student, notice } = await boardWithFile();

  expect(await fetchFile(student, notice, { range })).toMatchObject({
    status: 206,
    headers: { 'content-range': `bytes ${first}-${last}/${PDF.length}` },
    bytes: PDF.subarray(first, last + 1),
  });
});

test('a range outside the file gets a refusal that cannot pass for the file', async () => {
  const { student, notice } = await boardWithFile();

  const { status, headers, bytes } = await fetchFile(student, notice, { range: 'bytes=99999-' });

  expect({ status, ...JSON.parse(bytes) }).toMatchObject({ status: 416, code: 'bad_range' });
  expect(headers['content-range']).toBe(`bytes */${PDF.length}`);
  expect(headers['content-type']).toContain('application/json');
  expect(headers).not.toHaveProperty('content-disposition');
});

test('a file needs a session', async () => {
  const { notice } = await boardWithFile();

  expect(await fetchFile(signedOut, notice)).toMatchObject({ status: 401 });
});

test('a student of another space cannot get the file', async () => {
  const { addStudent, notice } = await boardWithFile();

  expect(await fetchFile(await addStudent('pg'), notice)).toMatchObject({ status: 404 });
});

test("another department's staff cannot get the file", async () => {
  const { notice } = await boardWithFile();
  const chemistry = await newDepartment('Chemistry');

  expect(await fetchFile(chemistry.staff, notice)).toMatchObject({ status: 404 });
});

test('a file expires with its notice, before any job has run', async () => {
  const { student, notice } = await boardWithFile();

  await age(notice, '7 days');

  expect(await fetchFile(student, notice)).toMatchObject({ status: 410 });
});

test('a file that was just downloaded goes with its notice all the same', async () => {
  const { staff, student, notice } = await boardWithFile();
  await fetchFile(student, notice);

  await staff.deleteNotice(notice);

  expect(await fetchFile(student, notice)).toMatchObject({ status: 404 });
});

// A 404 would make phones forget the notice.
test.each(SMALL_AND_LARGE)('a %s file missing from the volume is an outage', async (_, pdf) => {
  const { student, notice } = await boardWithFile('Notes.pdf', pdf);

  await rm(join(filesDir, notice.attachment.fileKey));

  expect(await refusalOf(student.get(notice.attachment.url))).toMatchObject({ status: 503 });
});
