import { MB } from '@pinweek/contract';
import { waitFor } from '@testing-library/react-native';
import { device } from '../../../shared/device';
import {
  attach,
  attachmentIsReady,
  button,
  field,
  keepDraft,
  newcomer,
  openApp,
  openAppAs,
  ownerOf,
  physics,
  postAs,
  quitApp,
  restartApp,
  sample,
  see,
  setPhoneDate,
  shareIntoApp,
  signInPhoneAs,
  staffComposing,
  storedFiles,
  tap,
  tapSpace,
  temporaryFiles,
  type,
} from '../testing';

const timetable = sample('timetable.pdf');

test('a file shared into the running app can be posted', async () => {
  const staff = await ownerOf('Physics');
  await openAppAs(staff);

  await shareIntoApp(timetable);
  await attachmentIsReady();
  tapSpace('PG');

  expect(await postAs(staff)).toMatchObject({
    spaces: ['pg'],
    attachment: { name: 'timetable.pdf' },
  });
});

test('a share that starts the app opens Compose, and only once', async () => {
  await shareIntoApp(timetable);
  await openAppAs(await ownerOf('Physics'));
  await attachmentIsReady();
  await keepDraft();

  await restartApp();

  expect(await button('New notice')).toBeOnTheScreen();
  expect(storedFiles()).toHaveLength(1);
});

test("a share is released, and the user's original is left alone", async () => {
  await openAppAs(await ownerOf('Physics'));

  const share = await shareIntoApp(timetable);
  await attachmentIsReady();

  expect(share.release).toHaveBeenCalledTimes(1);
  expect(temporaryFiles()).toHaveLength(1);
});

test('a share waits for sign-in, even if the app is killed meanwhile', async () => {
  await openApp();
  const share = await shareIntoApp(timetable);
  await waitFor(() => expect(share.release).toHaveBeenCalled());
  await quitApp();

  await openAppAs(await ownerOf('Physics'));

  expect(await attachmentIsReady()).toBeOnTheScreen();
});

describe('a shared video whose compression is cut short by a kill', () => {
  async function killWhileCompressing() {
    const { compressVideo } = device();
    compressVideo.mockClear().mockImplementationOnce(() => new Promise(() => {}));
    await openApp();
    await waitFor(() => expect(compressVideo).toHaveBeenCalled());
    await quitApp();
  }

  beforeEach(async () => {
    await signInPhoneAs(await ownerOf('Physics'));
    await shareIntoApp(sample('clip-with-gps.mp4'));
    await killWhileCompressing();
  });

  test('is attached at the next launch', async () => {
    await openApp();

    expect(await attachmentIsReady()).toBeOnTheScreen();
  });

  test('is dropped the second time, in case it is the cause', async () => {
    await killWhileCompressing();

    await openApp();

    await waitFor(() => expect(storedFiles()).toEqual([]));
  });
});

test('a share that nobody signs in for is dropped after a day', async () => {
  await openApp();
  const share = await shareIntoApp(timetable);
  await waitFor(() => expect(share.release).toHaveBeenCalled());

  setPhoneDate(Date.now() + 24 * 3600_000);
  await restartApp();

  await waitFor(() => expect(storedFiles()).toEqual([]));
});

test('staff with no department yet are told that the file waits', async () => {
  await openAppAs(await newcomer('staff'));

  await shareIntoApp(timetable);

  await see(/once you have a department/);
});

test('a student is told that only staff can post, and no copy stays', async () => {
  await openAppAs((await physics()).ug);

  await shareIntoApp(timetable);

  await see('Only staff can post');
  expect(storedFiles()).toEqual([]);
});

test('a share with no file says what can be shared', async () => {
  await openAppAs(await ownerOf('Physics'));

  await shareIntoApp(null);

  await see(/takes a PDF, an image, audio or a video/);
});

test('a shared video over the limit is refused with the limit', async () => {
  await openAppAs(await ownerOf('Physics'));
  jest.spyOn(device().files, 'sizeOfUri').mockResolvedValue(150 * MB);

  await shareIntoApp(sample('clip-with-gps.mp4'));

  await see(/The limit is 100 MB/);
});

describe('a share that meets a draft', () => {
  beforeEach(async () => {
    await staffComposing();
    await type('Title', 'Lab moved');
    await attach(sample('voice.mp3'));
    await shareIntoApp(timetable);
    await see('You already have a draft');
  });

  test("can replace the draft's attachment and keep its text", async () => {
    await tap('Replace attachment');

    await see('timetable.pdf');
    expect(await field('Title')).toHaveDisplayValue('Lab moved');
  });

  test('can start a new notice in its place', async () => {
    await tap('Discard and start again');

    await see('timetable.pdf');
    expect(await field('Title')).toHaveDisplayValue('');
    await waitFor(() => expect(storedFiles()).toHaveLength(1));
  });

  test('can be cancelled, which leaves the draft as it was', async () => {
    await tap('Cancel');

    await waitFor(() => expect(storedFiles()).toEqual([expect.stringMatching(/\.mp3$/)]));
    expect(await field('Title')).toHaveDisplayValue('Lab moved');
  });
});
