import { File, UploadType } from 'expo-file-system';
import { files } from './files';
import { bytesOf, setUpStrictDisk } from './testing/disk';
import { transfers } from './transfers';

setUpStrictDisk();
afterEach(() => jest.restoreAllMocks());

const headers = { Authorization: 'Bearer token' };
const nativeUpload = () => jest.spyOn(File.prototype, 'upload');

const transfer = (changes) => ({
  url: 'https://board.test/file',
  path: 'outbox/a.pdf',
  headers,
  signal: new AbortController().signal,
  onProgress: () => {},
  ...changes,
});

async function upload(changes = {}) {
  await files.write('outbox/a.pdf', bytesOf('0123456789'));
  return transfers.upload(transfer({ name: 'Résumé.pdf', mime: 'application/pdf', ...changes }));
}

test('an upload is a signed form of the real name and the file', async () => {
  const start = nativeUpload();

  await upload();

  expect(start.mock.lastCall[1]).toMatchObject({
    uploadType: UploadType.MULTIPART,
    parameters: { name: 'Résumé.pdf' },
    fieldName: 'file',
    mimeType: 'application/pdf',
    headers,
  });
});

test('an upload avoids the background session, which waits for ever when offline', async () => {
  const start = nativeUpload();

  await upload();

  expect(start.mock.lastCall[1].sessionType).toBe('foreground');
});

test("a refused upload resolves with the server's reply", async () => {
  nativeUpload().mockResolvedValue({ status: 413, body: 'Too large', headers: {} });

  expect(await upload()).toEqual({ status: 413, body: 'Too large' });
});

test("an upload's progress never passes the size of the file", async () => {
  nativeUpload().mockImplementation(async (_, { onProgress }) => {
    onProgress({ bytesSent: 4, totalBytes: 260 });
    onProgress({ bytesSent: 260, totalBytes: 260 });
    return { status: 201, body: '{}' };
  });
  const seen = new Set();

  await upload({ onProgress: (bytes) => seen.add(bytes) });

  expect([...seen]).toEqual([4, 10]);
});

test.each([
  ['upload', upload],
  ['download', (changes) => transfers.download(transfer(changes))],
])('an aborted %s rejects', async (_, start) => {
  const controller = new AbortController();
  controller.abort();

  await expect(start({ signal: controller.signal })).rejects.toMatchObject({ name: 'AbortError' });
});

test('a download lands in a new folder and reports its progress', async () => {
  const onProgress = jest.fn();

  await transfers.download(transfer({ path: 'cache/a.part', onProgress }));

  expect(await files.list('cache')).toEqual(['cache/a.part']);
  expect(onProgress).toHaveBeenLastCalledWith(await files.size('cache/a.part'));
});

test('a download is signed, and may replace what an earlier try left', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync');

  await transfers.download(transfer({ path: 'cache/a.part' }));

  expect(download.mock.lastCall[2]).toMatchObject({ headers, idempotent: true });
});
