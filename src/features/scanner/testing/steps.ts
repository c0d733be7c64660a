/** What staff do in the scanner. Import this before anything that loads the app. */
import { fireEvent, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { openAppAs, ownerOf, see, seeNo, tap } from '../../../../dev/testing/app';
import { takePictureAsync } from '../../../../dev/testing/jest/camera';
import { device } from '../../../shared/device';
import { photoOf } from './standIns';

jest.mock('../imaging', () => jest.requireActual('./standIns').imaging);
jest.mock('expo-image-manipulator', () => jest.requireActual('./standIns').manipulator);
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));

// The grid follows its scroll view by a native tag, which no view has in Jest.
jest.mock('react-native-reanimated', () => {
  const actual = jest.requireActual('react-native-reanimated');
  return { __esModule: true, ...actual, useScrollViewOffset: () => actual.useSharedValue(0) };
});

beforeEach(() => jest.clearAllMocks());

export { takePictureAsync };

export async function openScanner() {
  await tap('New notice');
  await tap('Scan');
}

export async function staffScanning(person?) {
  const staff = person ?? (await ownerOf('Physics'));
  await openAppAs(staff);
  await openScanner();
  return staff;
}

export const freeShutter = () =>
  screen.findByRole('button', { name: 'Take photo', disabled: false });

export async function cameraStarts() {
  fireEvent(await screen.findByTestId('camera'), 'cameraReady');
}

export async function shoot(...words) {
  await cameraStarts();
  for (const word of words) {
    takePictureAsync.mockResolvedValueOnce({ uri: photoOf(word) });
    fireEvent.press(await freeShutter());
  }
}

export const pickOf = (words) => ({ assets: words.map((word) => ({ uri: photoOf(word) })) });

export async function importPhotos(...words) {
  launchImageLibraryAsync.mockResolvedValueOnce(pickOf(words));
  await tap('Import photos');
}

export const pagesAreReady = () => see(/One PDF/);

export async function review() {
  fireEvent.press(await screen.findByRole('button', { name: /^Review/, disabled: false }));
  await pagesAreReady();
}

export async function staffWithPages(...words) {
  const staff = await staffScanning();
  await importPhotos(...words);
  await pagesAreReady();
  return staff;
}

export async function tapInGrid(label) {
  fireEvent(await screen.findByLabelText(label), 'tap');
}

export async function screenReaderDoes(actionName, label) {
  const element = await screen.findByLabelText(label);
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

export async function scanIsAttached() {
  await see(/^Scan .*\.pdf$/);
  await seeNo('Making the PDF');
}

/** Taps Done, and returns each printed page's word and edits. */
export async function printedPages() {
  await tap('Done');
  await scanIsAttached();
  const [html] = device().printer.toPdf.mock.lastCall;
  const pictures = [...html.matchAll(/base64,([^"]+)/g)];
  return pictures.map(([, base64]) => JSON.parse(Buffer.from(base64, 'base64').toString()));
}

export const printedWords = async () => (await printedPages()).map(({ word }) => word);

export const scanFilesOf = ({ user }) => device().files.list(`scans/${user.id}`);
