import { screen, waitFor } from '@testing-library/react-native';
import {
  goOffline,
  goOnline,
  loseServer,
  openApp,
  physics,
  quitApp,
  restartApp,
  returnToApp,
  sample,
  setPhoneDate,
} from '../../../dev/testing/app';
import {
  expectListed,
  fetchesEnded,
  holdReplies,
  openLiveAppAs,
  openNotice,
  readNotice,
} from '../../../dev/testing/reading';
import { device } from '../../shared/device';
import { signOut } from '../../shared/hooks/account/useAccount';
import { readSavedNotice } from '../../shared/offline/cache';
import { countDownload } from '../../shared/offline/engagement';

const savedRows = () => device().database.all('SELECT id FROM notices', []);
const savedFiles = () => device().files.list('notices');
const expectNothingSaved = () =>
  waitFor(async () => expect([await savedRows(), await savedFiles()]).toEqual([[], []]));

async function studentWhoReadTimetable() {
  const { staff, ug } = await physics();
  const unopened = await staff.post({ title: 'Unopened' });
  const file = sample('timetable.pdf');
  const notice = await staff.post({ title: 'Timetable', body: 'Starts on Monday.', file });
  await openLiveAppAs(ug);
  await readNotice(notice);
  expect(await savedFiles()).toHaveLength(1);
  return { staff, ug, notice, unopened };
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['no connection', goOffline],
  ['Wi-Fi that leads nowhere', loseServer],
])('started with %s, the board shows its banner and the opened notices', async (_, cutOff) => {
  await studentWhoReadTimetable();

  await cutOff();
  await restartApp();

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  await expectListed(['Timetable']);
});

test('an opened notice can be read after a restart with no connection', async () => {
  const { notice } = await studentWhoReadTimetable();
  await goOffline();
  await restartApp();

  await openNotice(notice);

  expect(screen.getByText('Starts on Monday.')).toBeOnTheScreen();
});

test('offline with nothing saved, the board does not claim to be empty', async () => {
  const { staff, ug } = await physics();
  await staff.post();
  await openLiveAppAs(ug);

  await goOffline();
  await restartApp();

  expect(await screen.findByText('No notices on this phone')).toBeOnTheScreen();
});

test('saved notices show while a slow board is still on its way', async () => {
  await studentWhoReadTimetable();
  const replies = holdReplies('fetchNotices');

  await restartApp();
  await expectListed(['Timetable']);

  replies.release();
  await expectListed(['Timetable', 'Unopened']);
});

test("an expired notice leaves the board and the disk by the phone's clock, even offline", async () => {
  const { notice } = await studentWhoReadTimetable();
  await goOffline();

  setPhoneDate(Date.parse(notice.expiresAt));
  await returnToApp();

  await expectListed([]);
  await expectNothingSaved();
});

test('a notice deleted while the app is open leaves the disk', async () => {
  const { staff, notice } = await studentWhoReadTimetable();

  await staff.deleteNotice(notice);

  await expectNothingSaved();
});

test.each([
  ['deleted', (staff, notice) => staff.deleteNotice(notice)],
  ['moved to another space', (staff, notice) => staff.edit(notice, { spaces: ['pg'] })],
])('a notice %s while the phone was away goes at the next contact', async (_, takeAway) => {
  const { staff, notice } = await studentWhoReadTimetable();
  await goOffline();
  await takeAway(staff, notice);

  await goOnline();

  await expectListed(['Unopened']);
  await expectNothingSaved();
});

test('an edit made while the app was closed replaces the saved text and file', async () => {
  const { staff, notice } = await studentWhoReadTimetable();
  await quitApp();
  const { fileKey } = await staff.upload(sample('transparent.png'));
  await staff.edit(notice, { body: 'Starts on Tuesday.', fileKey });

  await openApp();

  await waitFor(async () => expect(await savedFiles()).toEqual([`notices/${fileKey}`]));
  expect(await readSavedNotice(notice.id)).toMatchObject({ body: 'Starts on Tuesday.' });
});

test('a view made offline is counted once the phone is back, even after a restart', async () => {
  const { staff, unopened } = await studentWhoReadTimetable();
  await goOffline();
  await readNotice(unopened);
  await restartApp();

  await goOnline();

  await waitFor(async () => expect(await staff.notice(unopened)).toMatchObject({ viewCount: 1 }));
});

test('a download made offline is counted once the phone is back', async () => {
  const { staff, notice } = await studentWhoReadTimetable();
  await goOffline();
  countDownload(notice.id);
  await restartApp();

  await goOnline();

  await waitFor(async () => expect(await staff.notice(notice)).toMatchObject({ downloadCount: 1 }));
});

test('an offline view of a notice that has since gone holds up no later count', async () => {
  const { staff, notice, unopened } = await studentWhoReadTimetable();
  await goOffline();
  await readNotice(unopened);
  countDownload(notice.id);
  await staff.deleteNotice(unopened);

  await goOnline();

  await waitFor(async () => expect(await staff.notice(notice)).toMatchObject({ downloadCount: 1 }));
});

test('leaving the department empties the cache', async () => {
  const { ug } = await studentWhoReadTimetable();

  await ug.call('POST', '/leave');

  await expectNothingSaved();
});

test('sign-out empties the cache, and a late reply writes nothing back', async () => {
  const { unopened } = await studentWhoReadTimetable();
  const replies = holdReplies('fetchNotice');
  await openNotice(unopened);
  await replies.untilAnswered();

  await signOut();
  replies.release();
  await fetchesEnded();

  await screen.findByLabelText('Email');
  await expectNothingSaved();
});
