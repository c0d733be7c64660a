import { MB } from '@pinweek/contract';
import { paddedTo, sample } from '../../../dev/testing/files';
import { ownerOf } from '../../../dev/testing/people';
import { loseServer, signInPhoneAs } from '../../../dev/testing/phone';
import { isOffline } from '../../store/connection';
import { device } from '../device';
import { downloadFile, uploadFile } from './files';

const timetable = sample('timetable.pdf');
const never = () => new Promise(() => {});

async function fileOnPhone({ bytes } = timetable) {
  await signInPhoneAs(await ownerOf('Physics'));
  await device().files.write('file.pdf', bytes);
  return { path: 'file.pdf', name: 'Lab #2 [final].pdf', mime: 'application/pdf' };
}

/** Spends the time that the link would take on the fake clock, and then really uploads. */
function slowUploadsTo(bytesPerSecond) {
  const { files, transfers } = device();
  const { upload } = transfers;
  transfers.upload = async (transfer) => {
    const size = await files.size(transfer.path);
    for (let sent = 0; sent < size; sent += bytesPerSecond) {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      transfer.onProgress(sent);
    }
    return upload(transfer);
  };
}

async function postedFile() {
  const staff = await ownerOf('Physics');
  await signInPhoneAs(staff);
  const notice = await staff.post({ file: timetable });
  const wanted = { noticeId: notice.id, attachment: notice.attachment, toPath: 'kept/file.pdf' };
  return { staff, notice, wanted };
}

async function filesOnPhone() {
  return [...(await device().files.list('kept')), ...(await device().files.list('partial'))];
}

test('5 MB at 100 KB/s uploads, although it takes far longer than 15 s', async () => {
  const file = await fileOnPhone(paddedTo(5 * MB, timetable));
  slowUploadsTo(100 * 1024);
  jest.useFakeTimers();

  const upload = uploadFile(file);
  await jest.advanceTimersByTimeAsync(53_000);

  expect(await upload).toMatchObject({ name: file.name, sizeBytes: 5 * MB });
});

test('an upload stops after 15 s without progress, even if the phone never settles it', async () => {
  const file = await fileOnPhone();
  device().transfers.upload = never;
  jest.useFakeTimers();
  const onFailure = jest.fn();

  uploadFile(file).catch(onFailure);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(onFailure).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ status: null }));
});

test('cancelling an upload does not make the app think that it is offline', async () => {
  const file = await fileOnPhone();
  const controller = new AbortController();

  await expect(
    uploadFile(file, { signal: controller.signal, onProgress: () => controller.abort() }),
  ).rejects.toThrow();

  expect(isOffline()).toBe(false);
});

test("a refused upload gives the server's message", async () => {
  const file = await fileOnPhone(sample('web-page-named-as.pdf'));

  await expect(uploadFile(file)).rejects.toThrow("This type of file can't be attached");
});

test("a proxy's own size limit is named as the cause", async () => {
  const file = await fileOnPhone();
  device().transfers.upload = async () => ({ status: 413, body: '<h1>Too large</h1>' });

  await expect(uploadFile(file)).rejects.toThrow('set up to refuse a file this large');
});

test('a download leaves the whole file, and nothing else', async () => {
  const { wanted } = await postedFile();

  await downloadFile(wanted);

  expect(timetable.bytes.equals(await device().files.read(wanted.toPath))).toBe(true);
  expect(await filesOnPhone()).toEqual([wanted.toPath]);
});

test('a download reports its progress', async () => {
  const { wanted } = await postedFile();
  const onProgress = jest.fn();

  await downloadFile(wanted, { onProgress });

  expect(onProgress).toHaveBeenLastCalledWith(timetable.bytes.length);
});

test.each([
  ['breaks off', () => Promise.reject(new Error('Connection reset'))],
  ['claims to have finished', async () => {}],
])('half a download that %s is not kept', async (_, end) => {
  const { wanted } = await postedFile();
  device().transfers.download = ({ path }) =>
    device().files.write(path, timetable.bytes.subarray(0, 1000)).then(end);

  await expect(downloadFile(wanted)).rejects.toThrow("The download didn't finish");

  expect(await filesOnPhone()).toEqual([]);
});

test("a download from a deleted notice fails with the server's refusal", async () => {
  const { staff, notice, wanted } = await postedFile();
  await staff.deleteNotice(notice);

  await expect(downloadFile(wanted)).rejects.toMatchObject({ code: 'not_found' });
});

test('a download of a file that an edit has removed says so', async () => {
  const { staff, notice, wanted } = await postedFile();
  await staff.edit(notice, { fileKey: null });

  await expect(downloadFile(wanted)).rejects.toThrow('no longer attached');
});

test('a download that cannot reach the server says so', async () => {
  const { wanted } = await postedFile();
  loseServer();

  await expect(downloadFile(wanted)).rejects.toThrow('The server did not answer');
});
