import { fileRefusals, MB } from '@pinweek/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { device } from '../../../shared/device';
import {
  attach,
  attachmentIsReady,
  button,
  composeCloses,
  field,
  holdCompression,
  holdUpload,
  keepDraft,
  paddedTo,
  pickers,
  postAs,
  refuseForGood,
  restartApp,
  sample,
  staffComposing,
  storedFiles,
  see,
  tap,
  tapItem,
  temporaryFiles,
  willPick,
  type,
} from '../testing';

const timetable = paddedTo(2 * MB, sample('timetable.pdf'));
const clip = sample('clip-with-gps.mp4');

describe('sources', () => {
  test('a picked file is posted, and leaves nothing on the phone', async () => {
    const staff = await staffComposing();
    await attach(timetable);

    const { attachment } = await postAs(staff);

    expect(attachment).toMatchObject({ name: 'timetable.pdf', sizeBytes: 2 * MB });
    await waitFor(() => expect([...storedFiles(), ...temporaryFiles()]).toEqual([]));
  });

  test('a video from the gallery shows its size and duration', async () => {
    await staffComposing();

    await attach(clip, 'Gallery');

    expect(screen.getByText(/^22 KB · 0:0\d$/)).toBeOnTheScreen();
  });

  test('a photo from the camera is named for its day', async () => {
    await staffComposing();
    willPick('camera', sample('photo.heic'));

    await tap('Camera');
    await tapItem('Take a photo');

    await see(/^Photo \d+ \w+\.jpg$/);
  });

  test('a double tap opens one picker', async () => {
    await staffComposing();
    willPick('file', timetable);

    const tile = await button('File');
    fireEvent.press(tile);
    fireEvent.press(tile);

    await attachmentIsReady();
    expect(pickers.file).toHaveBeenCalledTimes(1);
  });

  test('a camera that was refused for good leads to Settings', async () => {
    await staffComposing();
    refuseForGood('camera');

    await tap('Camera');
    await tapItem('Record a video');
    await tap('Open Settings');

    await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
    expect(pickers.camera).not.toHaveBeenCalled();
  });

  test('the draft and the photo come back after the app was destroyed behind the camera', async () => {
    await staffComposing();
    await type('Title', 'Lab moved');
    pickers.camera.mockReturnValue(new Promise(() => {}));
    await tap('Camera');
    await tapItem('Take a photo');
    await waitFor(() => expect(pickers.camera).toHaveBeenCalled());

    willPick('lostResult', sample('sideways-with-gps.jpg'));
    await restartApp();

    await see(/^Photo .*\.jpg$/);
    expect(await field('Title')).toHaveDisplayValue('Lab moved');
  });
});

describe('an attached file', () => {
  let staff;

  beforeEach(async () => {
    staff = await staffComposing();
    await attach(timetable);
  });

  test('survives the app being killed', async () => {
    await restartApp();
    await tap('New notice');

    expect((await postAs(staff)).attachment).toMatchObject({ name: 'timetable.pdf' });
  });

  test('is deleted when it is replaced', async () => {
    willPick('gallery', clip);

    await tap('Replace');
    await tapItem('Gallery');

    await waitFor(() => expect(storedFiles()).toEqual([expect.stringMatching(/\.mp4$/)]));
  });

  test('stays when its replacement is refused', async () => {
    willPick('file', sample('empty.pdf'));

    await tap('File');
    await see(fileRefusals.empty);
    await tap('OK');

    await see('timetable.pdf');
    expect([...storedFiles(), ...temporaryFiles()]).toHaveLength(1);
  });

  test('stays when the phone has no room for its replacement', async () => {
    jest.spyOn(device().files, 'copyIn').mockRejectedValue(new Error('The disk is full.'));
    willPick('file', clip);

    await tap('File');
    await see(/free storage/);
    await tap('OK');

    expect((await postAs(staff)).attachment).toMatchObject({ name: 'timetable.pdf' });
  });

  test('is deleted when it is removed', async () => {
    await tap('Remove');
    await see('Remove the attachment?');
    await tap('Remove');

    await waitFor(() => expect(storedFiles()).toEqual([]));
    expect((await postAs(staff)).attachment).toBeNull();
  });

  test('is deleted with a discarded draft', async () => {
    await tap('Close');
    await tap('Discard');

    await composeCloses();
    expect(storedFiles()).toEqual([]);
  });
});

describe('while a video is compressed', () => {
  let finish;

  beforeEach(async () => {
    await staffComposing();
    finish = holdCompression();
    willPick('gallery', clip);
    await tap('Gallery');
    await see('Compressing · 40%');
  });

  test('the notice cannot be posted without it', async () => {
    expect(await button('Post')).toBeDisabled();
  });

  test('Cancel leaves no file behind', async () => {
    await tap('Cancel attaching');

    await waitFor(() => expect([...storedFiles(), ...temporaryFiles()]).toEqual([]));
    expect(await button('Post')).toBeEnabled();
  });

  test('a kept draft still gets it', async () => {
    await type('Title', 'Safety briefing');
    await keepDraft();

    finish();
    await tap('New notice');

    expect(await attachmentIsReady()).toBeOnTheScreen();
  });

  test('discarding the draft stops it', async () => {
    await tap('Close');
    await tap('Discard');

    await waitFor(() => expect([...storedFiles(), ...temporaryFiles()]).toEqual([]));
  });
});

test('a video that was being compressed at a kill is attached at the next launch', async () => {
  await staffComposing();
  device().compressVideo.mockReturnValueOnce(new Promise(() => {}));
  willPick('gallery', clip);
  await tap('Gallery');
  await see(/Compressing/);

  await restartApp();

  expect(await attachmentIsReady()).toBeOnTheScreen();
  await waitFor(() => expect([...storedFiles(), ...temporaryFiles()]).toHaveLength(1));
});

describe('while a file uploads', () => {
  let staff;
  let goOn;

  beforeEach(async () => {
    staff = await staffComposing();
    goOn = holdUpload();
    await attach(timetable);
    await type('Title', 'Lab moved');
    await tap('Post');
    await see('Uploading · 1.0 MB of 2.0 MB');
  });

  test('staff may leave, and the board shows it going on', async () => {
    await tap('Close');
    await see('Uploading · 50%');

    goOn();

    await waitFor(async () => expect(await staff.board()).toHaveLength(1));
  });

  test('Cancel gives the draft back whole, to be posted once', async () => {
    await tap('Cancel upload');
    await button('Post');

    await postAs(staff, 'Lab moved again');

    expect(await staff.board()).toMatchObject([
      { title: 'Lab moved again', attachment: { sizeBytes: 2 * MB } },
    ]);
  });
});
