import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { goOffline, physics, sample, see, tap } from '../../../../dev/testing/app';
import { exitFullscreen } from '../../../../dev/testing/jest/players';
import { goBack, openLiveAppAs, openNotice } from '../../../../dev/testing/reading';
import { device } from '../../../shared/device';
import { holdDownloads, player, studentOpens, studentReads, tooLargeToKeep } from './testing';

const report = (status) => act(async () => player().report(status));
const failPlayer = () => act(async () => player().fail());
const expectPlayer = (status) =>
  waitFor(() => expect(player().currentStatus).toMatchObject(status));

describe('audio', () => {
  const seekBar = () => screen.getByTestId('seek-bar', { includeHiddenElements: true });

  async function studentListens(name = 'voice.m4a') {
    const scene = await studentReads(sample(name));
    await tap('Play');
    await screen.findByRole('button', { name: 'Pause' });
    await report({ duration: 89.97, currentTime: 12 });
    return scene;
  }

  test('is audible with the silent switch on', async () => {
    await studentListens();

    expect(setAudioModeAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ playsInSilentMode: true }),
    );
  });

  test('shows the time played and the length', async () => {
    await studentListens();

    await see('0:12');
    await see('1:30');
  });

  test('pauses where it is', async () => {
    await studentListens();

    await tap('Pause');

    await expectPlayer({ playing: false, currentTime: 12 });
  });

  test('plays from the start once it has ended', async () => {
    await studentListens();
    await report({ playing: false, currentTime: 89.95 });

    await tap('Play');

    await expectPlayer({ playing: true, currentTime: 0 });
  });

  test('shows the time under a dragging finger while it plays on', async () => {
    await studentListens();

    fireEvent(seekBar(), 'slidingStart', 12);
    fireEvent(seekBar(), 'valueChange', 60);
    await report({ currentTime: 13 });

    await see('1:00');
  });

  test('seeks to where the finger lets go', async () => {
    await studentListens();

    fireEvent(seekBar(), 'slidingComplete', 60);

    await expectPlayer({ currentTime: 60 });
  });

  test("moves ten seconds at a screen reader's swipe", async () => {
    await studentListens();

    fireEvent(screen.getByRole('adjustable', { name: 'Position' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    await expectPlayer({ currentTime: 22 });
  });

  test('goes round its speeds and back to normal', async () => {
    await studentListens();

    for (const playbackRate of [1.25, 1.5, 2, 0.75, 1]) {
      await tap(/^Speed/);
      await expectPlayer({ playbackRate });
    }
  });

  test('stops on going back', async () => {
    await studentListens();

    await goBack();

    await expectPlayer({ playing: false });
  });

  test('pauses when another screen covers it', async () => {
    const { staff } = await physics();
    await openLiveAppAs(staff);
    await openNotice(await staff.post({ file: sample('voice.m4a') }));
    await tap('Play');
    await expectPlayer({ playing: true });

    await tap('Actions for this notice');
    fireEvent.press(await screen.findByText('Edit'));

    await expectPlayer({ playing: false });
    expect(player().isReleased).toBe(false);
  });

  test('that the phone cannot play says so, and offers another app', async () => {
    await studentListens('voice.opus');

    await failPlayer();

    await see("This audio can't be played here.");
    await see('Open in another app');
  });
});

describe('video', () => {
  const clip = sample('clip-with-gps.mp4');
  const findVideo = () => screen.findByTestId('video-view');

  async function streamsUntilSaved() {
    const downloads = holdDownloads();
    await studentOpens(clip);
    await tap('Play video');
    await findVideo();
    const stream = player();
    downloads.release();
    await see(/Available offline/);
    return stream;
  }

  test('comes from the saved copy, and waits for Play', async () => {
    await studentReads(clip);

    expect(await findVideo()).toHaveProp('nativeControls', true);
    expect(player()).toMatchObject({
      source: { uri: expect.stringMatching(/^file:.*\.mp4$/) },
      currentStatus: { playing: false },
    });
  });

  test('too large to keep is streamed, with the token in a header', async () => {
    const { ug, notice } = await studentOpens(tooLargeToKeep());

    await tap('Play video');

    await findVideo();
    await expectPlayer({ playing: true });
    expect(player().source).toEqual({
      uri: device().apiUrl + notice.attachment.url,
      headers: { Authorization: `Bearer ${ug.token}` },
    });
  });

  test('too large to keep says offline that it needs a connection', async () => {
    await studentOpens(tooLargeToKeep());

    await goOffline();

    await see("This file isn't on your phone. Connect to open it.");
  });

  test('goes on streaming when its saved copy arrives', async () => {
    const stream = await streamsUntilSaved();

    expect(stream).toMatchObject({ isReleased: false, currentStatus: { playing: true } });
  });

  test('whose stream broke is tried again from the saved copy', async () => {
    await streamsUntilSaved();
    await failPlayer();

    await tap('Retry');

    await findVideo();
    expect(player().source.uri).toMatch(/^file:/);
  });

  test("leaves the system's full screen when its notice is deleted", async () => {
    const { staff, notice } = await studentReads(clip);
    fireEvent(await findVideo(), 'fullscreenEnter');

    await staff.deleteNotice(notice);

    await waitFor(() => expect(exitFullscreen).toHaveBeenCalledTimes(1));
  });
});
