import { MAX_CACHED_FILE_BYTES } from '@pinweek/contract';
import { sample } from '../../../../dev/testing/files';
import { madeUpBoard, madeUpNotice } from '../../../../dev/testing/notices';
import { physics, studentOf } from '../../../../dev/testing/people';
import { loseServer, quitApp, regainServer, signInPhoneAs } from '../../../../dev/testing/phone';
import { runInBackground } from '../../background';
import { device } from '../../device';
import { checkSavedNotices } from '../../hooks/notices/checkSavedNotices';
import * as noticeService from '../../services/notices';
import {
  cachedFilePath,
  changeSavedComments,
  closeCache,
  forgetNotice,
  openCache,
  readIndex,
  readSavedComments,
  readSavedNotice,
  readSavedNotices,
  saveComments,
  saveNotice,
} from '.';

const savedRows = () => device().database.all('SELECT id FROM notices', []);
const savedFiles = () => device().files.list('notices');
const makeContact = () => checkSavedNotices(new AbortController().signal);

async function cacheAndNotice() {
  const { staff, ug, pg } = await physics();
  await signInPhoneAs(ug);
  await openCache(ug.user);
  return { staff, ug, pg, notice: await staff.post({ file: sample('timetable.pdf') }) };
}

async function saveWhole(notice) {
  await saveNotice(notice);
  return cachedFilePath(notice);
}

afterEach(() => jest.restoreAllMocks());

test('a file is downloaded once, however often its notice is opened', async () => {
  const { ug, notice } = await cacheAndNotice();
  const download = jest.spyOn(device().transfers, 'download');

  await Promise.all([saveWhole(notice), saveWhole(notice)]);
  await quitApp();
  await openCache(ug.user);
  const path = await saveWhole(notice);

  expect(download).toHaveBeenCalledTimes(1);
  expect(await device().files.size(path)).toBe(notice.attachment.sizeBytes);
});

test('of a notice whose file is over 25 MB, only the text is kept', async () => {
  const { notice } = await cacheAndNotice();
  const download = jest.spyOn(device().transfers, 'download');
  const attachment = { ...notice.attachment, sizeBytes: MAX_CACHED_FILE_BYTES + 1 };

  await saveWhole({ ...notice, attachment });

  expect(download).not.toHaveBeenCalled();
  expect(await readSavedNotice(notice.id)).toMatchObject({ title: 'Lab moved' });
});

test('a file that failed to download is fetched at the next contact', async () => {
  const { notice } = await cacheAndNotice();
  loseServer();
  expect(await saveWhole(notice)).toBeNull();

  regainServer();
  await makeContact();

  expect(await cachedFilePath(notice)).not.toBeNull();
});

test('a notice that goes during its download leaves no file', async () => {
  const { notice } = await cacheAndNotice();

  await saveNotice(notice);
  await forgetNotice(notice.id);

  expect(await cachedFilePath(notice)).toBeNull();
  expect(await savedFiles()).toEqual([]);
});

test('a notice that has gone is not listed, even if a full disk kept its row', async () => {
  const { notice } = await cacheAndNotice();
  await saveWhole(notice);
  jest.spyOn(device().database, 'run').mockRejectedValue(new Error('database or disk is full'));
  device().reportError.mockImplementation();

  await forgetNotice(notice.id);

  expect(await readSavedNotices({})).toMatchObject({ notices: [] });
});

test('a closed cache takes nothing in', async () => {
  const { notice } = await cacheAndNotice();

  await Promise.all([saveWhole(notice), closeCache(), saveWhole(notice)]);

  expect([await savedRows(), await savedFiles()]).toEqual([[], []]);
});

test('what one reader left behind is cleared when the next opens the cache', async () => {
  const { pg, notice } = await cacheAndNotice();
  await saveWhole(notice);
  await quitApp();

  await openCache(pg.user);

  expect([await savedRows(), await savedFiles()]).toEqual([[], []]);
});

test('saved comments can be changed, and outlast an edit of their notice', async () => {
  await cacheAndNotice();
  const notice = madeUpNotice();
  await saveNotice(notice);

  await saveComments(notice.id, [{ text: 'Which room?' }]);
  await changeSavedComments(notice.id, (comments) => [{ text: 'Room 214' }, ...comments]);
  await saveNotice({ ...notice, title: 'Lab closed' });

  expect(await readSavedComments(notice.id)).toEqual([
    { text: 'Room 214' },
    { text: 'Which room?' },
  ]);
});

test('a check reads the board only as far back as the oldest saved notice, and keeps them all', async () => {
  await cacheAndNotice();
  const { notices, pageAt } = madeUpBoard(500);
  await Promise.all(notices.slice(20, 120).map(saveNotice));
  const fetchOne = jest.spyOn(noticeService, 'fetchNotice');
  const fetchPage = jest.spyOn(noticeService, 'fetchNotices');
  fetchPage.mockImplementation(async ({ cursor }) => pageAt(cursor));

  await makeContact();

  expect(fetchPage).toHaveBeenCalledTimes(3);
  expect(fetchOne).not.toHaveBeenCalled();
  expect(await readIndex()).toHaveLength(100);
});

test('absence from the board alone does not remove a saved notice', async () => {
  const { notice } = await cacheAndNotice();
  await saveWhole(notice);
  jest.spyOn(noticeService, 'fetchNotices').mockResolvedValue({ notices: [], nextCursor: null });

  await makeContact();

  expect(await readSavedNotice(notice.id)).not.toBeNull();
});

test('a comment that was hidden while the phone was away goes at the next contact', async () => {
  const { staff, ug, notice } = await cacheAndNotice();
  const rude = await (await studentOf(staff, 'ug')).comment(notice, 'Something rude');
  await staff.comment(notice, 'Room 214');
  await saveWhole(notice);
  await saveComments(notice.id, await ug.comments(notice));
  await staff.hide(rude);

  await makeContact();

  expect(await readSavedComments(notice.id)).toMatchObject([{ text: 'Room 214' }]);
});

test("a gone notice's words do not linger in the search index", async () => {
  await cacheAndNotice();
  const notice = madeUpNotice({ title: 'qzx' });
  await saveNotice(notice);

  await forgetNotice(notice.id);

  const traces = "SELECT id FROM notice_search_data WHERE instr(block, CAST('qzx' AS BLOB))";
  expect(await device().database.all(traces, [])).toEqual([]);
});

test('a notice that expires while the app is closed goes at the next background run', async () => {
  const { notice } = await cacheAndNotice();
  await saveWhole(notice);
  await quitApp();
  jest.useFakeTimers({ advanceTimers: true, now: Date.parse(notice.expiresAt) });

  await runInBackground();

  expect([await savedRows(), await savedFiles()]).toEqual([[], []]);
});
