import { files } from './files';
import { bytesOf, putFile, setUpStrictDisk, textOf } from './testing/disk';

setUpStrictDisk();

const write = (path, text) => files.write(path, bytesOf(text));
const read = async (path, range?) => textOf(await files.read(path, range));

test('a file is kept where the system never empties it', () => {
  expect(files.uriOf('outbox/a.pdf')).toBe('file:///mock/document/store/outbox/a.pdf');
});

test('writing makes the folder and replaces what was there', async () => {
  await write('drafts/1/a.pdf', 'a longer first version');
  await write('drafts/1/a.pdf', 'second');

  expect(await read('drafts/1/a.pdf')).toBe('second');
});

test('a missing file has no size, and an empty one has size 0', async () => {
  await write('empty.pdf', '');

  expect(await files.size('missing.pdf')).toBeNull();
  expect(await files.size('empty.pdf')).toBe(0);
});

test.each([
  [{ offset: 2, length: 3 }, '234'],
  [{ offset: 8, length: 50 }, '89'],
  [{ offset: 20, length: 5 }, ''],
])('reading %j gives as much as the file holds', async (range, expected) => {
  await write('a.pdf', '0123456789');

  expect(await read('a.pdf', range)).toBe(expected);
});

test('copying replaces the target and keeps the source', async () => {
  await write('drafts/a.pdf', 'new');
  await write('outbox/a.pdf', 'old');

  await files.copy('drafts/a.pdf', 'outbox/a.pdf');

  expect([await read('drafts/a.pdf'), await read('outbox/a.pdf')]).toEqual(['new', 'new']);
});

test('moving leaves nothing behind', async () => {
  await write('drafts/a.pdf', 'notice');

  await files.move('drafts/a.pdf', 'outbox/a.pdf');

  expect(await files.list('drafts')).toEqual([]);
  expect(await read('outbox/a.pdf')).toBe('notice');
});

test.each(['copy', 'move'])('a %s to the same path keeps the file', async (how) => {
  await write('a.pdf', 'notice');

  await files[how]('a.pdf', 'a.pdf');

  expect(await read('a.pdf')).toBe('notice');
});

test.each(['cache/a.pdf', 'cache'])('removing %s removes the file', async (path) => {
  await write('cache/a.pdf', 'notice');

  await files.remove(path);

  expect(await files.size('cache/a.pdf')).toBeNull();
});

test('removing what is already gone is no error', async () => {
  await expect(files.remove('cache/a.pdf')).resolves.toBeUndefined();
});

test('a folder lists the paths of its files, and not its folders', async () => {
  await write('cache/a.pdf', 'a');
  await write('cache/inner/b.pdf', 'b');

  expect(await files.list('cache')).toEqual(['cache/a.pdf']);
});

test('a missing folder lists nothing', async () => {
  expect(await files.list('cache')).toEqual([]);
});

test("copying in leaves the user's original alone", async () => {
  const original = putFile('content://documents/document/primary%3AExams%2Fa.pdf', 'timetable');

  await files.copyIn(original.uri, 'drafts/a.pdf');

  expect([await original.text(), await read('drafts/a.pdf')]).toEqual(['timetable', 'timetable']);
});

test("a provider's size of 0 counts as unknown", async () => {
  const { uri } = putFile('content://cloud/document/7', '');

  expect(await files.sizeOfUri(uri)).toBeNull();
});

test.each([
  'file:///mock/cache/ImagePicker/a.jpg',
  'file:///mock/tmp/a.mp4',
  'file:///private/mock/tmp/a.mp4',
])('the temporary file %s is discarded', async (uri) => {
  const file = putFile(uri);

  await files.discardTemporary(uri);

  expect(file.exists).toBe(false);
});

test.each([
  'content://documents/document/7',
  'file:///storage/emulated/0/cache/a.pdf',
  'file:///mock/cache-of-another/a.pdf',
  'file:///mock/document/store/outbox/a.pdf',
  'file:///mock/cache/../document/store/outbox/a.pdf',
])('%s is never discarded', async (uri) => {
  const file = putFile(uri);

  await files.discardTemporary(uri);

  expect(file.exists).toBe(true);
});

test('discarding what is already gone is no error', async () => {
  await expect(files.discardTemporary('file:///mock/cache/a.jpg')).resolves.toBeUndefined();
});
