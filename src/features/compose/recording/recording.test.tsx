import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { device } from '../../../shared/device';
import {
  attachmentIsReady,
  button,
  openApp,
  postAs,
  quitApp,
  refuseForGood,
  staffComposing,
  see,
  tap,
  temporaryFiles,
} from '../testing';
import { recorder, speakFor } from '../testing/recorder';

jest.mock('expo-audio', () => ({
  ...jest.requireActual('../../../../dev/testing/jest/players').audio,
  ...jest.requireActual('../testing/recorder'),
}));

let staff;

beforeEach(async () => {
  staff = await staffComposing();
});

async function startRecording() {
  await tap('Record');
  await tap('Start recording');
  await button('Stop recording');
}

async function recordClip() {
  await startRecording();
  await tap('Stop recording');
  await button('Attach clip');
}

test('a recorded clip is posted as audio', async () => {
  await recordClip();

  await tap('Attach clip');
  await attachmentIsReady();

  expect((await postAs(staff)).attachment).toMatchObject({ kind: 'audio', durationSec: 3 });
  expect(temporaryFiles()).toEqual([]);
});

test('a clip that was not yet attached survives the app being killed', async () => {
  await recordClip();
  // A real kill gives the screen no chance to tidy up.
  const disk = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  jest.spyOn(device().files, 'discardTemporary').mockResolvedValueOnce();
  await quitApp();
  await AsyncStorage.multiSet(disk);

  await openApp();

  expect(await attachmentIsReady()).toBeOnTheScreen();
});

test('the timer follows the recording', async () => {
  await startRecording();

  speakFor(75);

  await see('1:15');
});

test('recording stops by itself after half an hour', async () => {
  await startRecording();

  speakFor(30 * 60);

  expect(await button('Attach clip')).toBeOnTheScreen();
});

test('a clip can be played back, through the loudspeaker', async () => {
  await recordClip();

  expect(await button('Play')).toBeOnTheScreen();
  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    allowsRecording: false,
    playsInSilentMode: true,
  });
});

test('recording again deletes the first take', async () => {
  await recordClip();

  await tap('Record again');
  await tap('Discard');

  await button('Start recording');
  await waitFor(() => expect(temporaryFiles()).toEqual([]));
});

test('leaving in the middle asks first, and leaves no file', async () => {
  await startRecording();

  await tap('Back');
  await tap('Discard');

  await waitFor(() => expect(temporaryFiles()).toEqual([]));
});

test('a clip that a full phone cannot attach can be tried again', async () => {
  await recordClip();
  jest.spyOn(device().files, 'copyIn').mockRejectedValueOnce(new Error('The disk is full.'));

  await tap('Attach clip');
  await tap('OK');
  await tap('Attach clip');

  expect(await attachmentIsReady()).toBeOnTheScreen();
});

test('a microphone that is in use says so', async () => {
  jest.spyOn(recorder, 'prepareToRecordAsync').mockRejectedValueOnce(new Error('In a call.'));

  await tap('Record');
  await tap('Start recording');

  await see(/Another app may be using it/);
});

test('a microphone that was refused for good leads to Settings', async () => {
  refuseForGood('microphone');

  await tap('Record');

  expect(await button('Open Settings')).toBeOnTheScreen();
});
