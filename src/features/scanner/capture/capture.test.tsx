import {
  cameraStarts,
  freeShutter,
  importPhotos,
  pickOf,
  printedWords,
  review,
  shoot,
  staffScanning,
  takePictureAsync,
  tapInGrid,
} from '../testing/steps';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import {
  returnToApp,
  see,
  setCameraAccess,
  tap,
  temporaryFiles,
} from '../../../../dev/testing/app';
import { device } from '../../../shared/device';
import { imaging } from '../testing/standIns';

const numbered = (count) => Array.from({ length: count }, (_, index) => `page ${index + 1}`);

test('pages are shot one after another, and processed only once the camera is left', async () => {
  await staffScanning();

  await shoot('one', 'two', 'three');
  await see('3 of 30 pages');
  expect(imaging.findPage).not.toHaveBeenCalled();

  await review();
  expect(screen.queryByTestId('camera', { hidden: true })).not.toBeOnTheScreen();
  expect(await printedWords()).toEqual(['one', 'two', 'three']);
});

test('the shutter waits until the camera is ready', async () => {
  await staffScanning();

  await screen.findByTestId('camera');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});

test('a shot that never comes back frees the shutter, and no second one overlaps it', async () => {
  await staffScanning();
  await cameraStarts();
  takePictureAsync.mockReturnValueOnce(new Promise(() => {}));
  jest.useFakeTimers({ advanceTimers: true });

  await tap('Take photo');
  fireEvent.press(screen.getByRole('button', { name: 'Take photo' }));
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  await see("The camera didn't take that photo. Try again.");
  await freeShutter();
  expect(takePictureAsync).toHaveBeenCalledTimes(1);
});

test('a full phone says that the shot was not saved', async () => {
  await staffScanning();
  jest.spyOn(device().files, 'copyIn').mockRejectedValue(new Error('No space left.'));

  await shoot('one');

  await see(/storage may be full/);
  await see('Scan pages');
});

test('the torch can be lit', async () => {
  await staffScanning();
  await cameraStarts();

  await tap('Turn torch on');

  expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
});

test('with the camera refused, Settings is offered and photos can still be imported', async () => {
  setCameraAccess('refusedForGood');
  await staffScanning();
  await see('Open Settings');

  await importPhotos('one', 'two');

  expect(await printedWords()).toEqual(['one', 'two']);
});

test('the camera starts on return from allowing it in Settings', async () => {
  setCameraAccess('refusedForGood');
  await staffScanning();
  await see('Scanning needs the camera');

  setCameraAccess('allowed');
  await returnToApp();

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('a camera that does not start can be tried again', async () => {
  await staffScanning();
  fireEvent(await screen.findByTestId('camera'), 'mountError');
  await see("The camera didn't start");

  await tap('Retry');

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('the 31st shot is refused with the limit', async () => {
  getPendingResultAsync.mockResolvedValueOnce(pickOf(numbered(29)));
  await staffScanning();
  await see('29 of 30 pages');
  await shoot('page 30');

  fireEvent.press(await freeShutter());

  await see('A scan holds up to 30 pages');
  expect(takePictureAsync).toHaveBeenCalledTimes(1);
});

test('an import past the limit keeps the first 30 photos, and says so', async () => {
  await staffScanning();

  await importPhotos(...numbered(32));

  await see(/The last 2 photos were left out/);
  await tap('OK');
  expect(await printedWords()).toEqual(numbered(30));
  expect(temporaryFiles()).toEqual([]);
});

test('a gallery that cannot fetch its photos is explained', async () => {
  await staffScanning();
  launchImageLibraryAsync.mockRejectedValueOnce(new Error('Cannot load representation.'));

  await tap('Import photos');

  await see(/Those photos couldn't be fetched/);
});

test('photos picked while Android had closed the app join the scan', async () => {
  getPendingResultAsync.mockResolvedValueOnce(pickOf(['one', 'two']));

  await staffScanning();

  await see('2 of 30 pages');
});

test('Add page goes back to the camera, and the new page comes last', async () => {
  await staffScanning();
  await importPhotos('one');

  await tapInGrid('Add page');
  await shoot('two');
  await review();

  expect(await printedWords()).toEqual(['one', 'two']);
});
