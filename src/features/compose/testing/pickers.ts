/** The system's pickers, permissions and image encoder. Import this before anything that loads the app. */
import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { temporaryFile } from '../../../../dev/testing/phone';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => jest.requireActual('./imageManipulator'));
jest.mock('expo-camera', () => ({ Camera: { requestMicrophonePermissionsAsync: jest.fn() } }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

export const pickers = {
  file: getDocumentAsync,
  gallery: ImagePicker.launchImageLibraryAsync,
  camera: ImagePicker.launchCameraAsync,
  lostResult: ImagePicker.getPendingResultAsync,
};

const permissions = {
  camera: ImagePicker.requestCameraPermissionsAsync,
  microphone: Camera.requestMicrophonePermissionsAsync,
};

beforeEach(() => {
  for (const picker of Object.values(pickers)) {
    picker.mockReset().mockResolvedValue({ canceled: true, assets: null });
  }
  for (const ask of Object.values(permissions)) {
    ask.mockResolvedValue({ granted: true, canAskAgain: true });
  }
});

export function willPick(picker, file) {
  const asset = { uri: temporaryFile(file), name: file.name, fileName: file.name };
  pickers[picker].mockResolvedValueOnce({ canceled: false, assets: [asset] });
}

export function refuseForGood(sensor) {
  permissions[sensor].mockResolvedValue({ granted: false, canAskAgain: false });
}
