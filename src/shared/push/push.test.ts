import { newcomer, physics } from '../../../dev/testing/people';
import { fakePush, loseServer, quitApp, signInPhoneAs } from '../../../dev/testing/phone';
import { device } from '../device';
import * as pushService from '../services/push';
import { endSession } from '../session';
import { catchUpOnPushes, checkForPushesInBackground, stopPushes } from '.';
import * as record from './record';
import { showPush, withdrawPush } from './tray';

const inTray = () => fakePush().tray.map(({ title }) => title);

async function registeredStudent() {
  const people = await physics();
  await signInPhoneAs(people.ug);
  await catchUpOnPushes();
  return people;
}

async function checkWhileClosed() {
  await quitApp();
  await checkForPushesInBackground();
}

/** Lets something happen after the server has answered a catch-up, before the phone reads the answer. */
function whileReplyIsOnItsWay(happen) {
  const fetchMissed = pushService.fetchMissedPushes;
  const spy = jest.spyOn(pushService, 'fetchMissedPushes').mockImplementation(async () => {
    spy.mockRestore();
    const reply = await fetchMissed();
    await happen();
    return reply;
  });
}

describe('while the app is closed', () => {
  test('new notices are shown, oldest first', async () => {
    const { staff } = await registeredStudent();
    await staff.post({ title: 'Lab moved' });
    await staff.post({ title: 'Exam timetable' });

    await checkWhileClosed();

    expect(inTray()).toEqual(['Lab moved', 'Exam timetable']);
  });

  test('a notice is shown once, however often the app restarts', async () => {
    const { staff } = await registeredStudent();
    await staff.post();

    await checkWhileClosed();
    await checkWhileClosed();

    expect(fakePush().shown).toHaveLength(1);
  });

  test('a notice deleted before the check is never shown', async () => {
    const { staff } = await registeredStudent();
    await staff.deleteNotice(await staff.post());

    await checkWhileClosed();

    expect(fakePush().shown).toEqual([]);
  });

  test('the push of a notice deleted since is withdrawn', async () => {
    const { staff } = await registeredStudent();
    const mistake = await staff.post({ title: 'Wrong room' });
    await staff.post({ title: 'Lab moved' });
    await checkWhileClosed();

    await staff.deleteNotice(mistake);
    await checkWhileClosed();

    expect(inTray()).toEqual(['Lab moved']);
  });

  test("a push goes when its notice expires by the phone's clock, even offline", async () => {
    const { staff } = await registeredStudent();
    const notice = await staff.post();
    await checkWhileClosed();

    loseServer();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.parse(notice.expiresAt));
    await Promise.allSettled([checkWhileClosed()]);
    clock.mockRestore();

    expect([fakePush().shown.length, inTray()]).toEqual([1, []]);
  });

  test('a sign-in that the server has ended stops the checks', async () => {
    const { ug } = await registeredStudent();
    await ug.call('POST', '/auth/sign-out');

    await checkWhileClosed();

    expect(fakePush().token).toBeNull();
  });
});

test('the phone of somebody in no department is not registered', async () => {
  await signInPhoneAs(await newcomer('student'));

  await catchUpOnPushes();

  expect(fakePush().token).toBeNull();
});

test('two catch-ups at once show a notice once', async () => {
  const { staff } = await registeredStudent();
  await staff.post();

  await Promise.all([catchUpOnPushes(), catchUpOnPushes()]);

  expect(fakePush().shown).toHaveLength(1);
});

test('allowing notifications late brings no flood of old notices', async () => {
  const { staff } = await registeredStudent();
  fakePush().permission = 'blocked';
  await staff.post({ title: 'Old news' });
  await catchUpOnPushes();

  fakePush().permission = 'granted';
  await staff.post({ title: 'Lab moved' });
  await catchUpOnPushes();

  expect(inTray()).toEqual(['Lab moved']);
});

describe('a late reply', () => {
  test('shows nothing after a sign-out', async () => {
    const { staff } = await registeredStudent();
    await staff.post();
    whileReplyIsOnItsWay(() => endSession().then(stopPushes));

    await catchUpOnPushes();

    expect(fakePush().shown).toEqual([]);
  });

  test('does not show a notice that has just gone', async () => {
    const { staff } = await registeredStudent();
    const notice = await staff.post();
    whileReplyIsOnItsWay(() => withdrawPush(notice.id));

    await catchUpOnPushes();

    expect(fakePush().shown).toEqual([]);
  });

  test('does not withdraw a push that is newer than it', async () => {
    const { staff } = await registeredStudent();
    whileReplyIsOnItsWay(async () => {
      const notice = await staff.post({ title: 'Lab moved' });
      await showPush({ ...notice, noticeId: notice.id, departmentName: 'Physics' });
    });

    await catchUpOnPushes();

    expect(inTray()).toEqual(['Lab moved']);
  });
});

test('a full phone shows each missed notice, and only once', async () => {
  const { staff } = await registeredStudent();
  await staff.post({ title: 'Lab moved' });
  await staff.post({ title: 'Exam timetable' });
  const show = jest.spyOn(device().push, 'show');
  const save = jest.spyOn(record, 'savePushRecord').mockRejectedValue(new Error('Disk full'));
  device().reportError.mockImplementation();

  await catchUpOnPushes().then(catchUpOnPushes).finally(save.mockRestore);

  expect(show).toHaveBeenCalledTimes(2);
});
