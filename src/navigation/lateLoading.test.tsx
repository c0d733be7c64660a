import { screen } from '@testing-library/react-native';
import { physics, sample, see } from '../../dev/testing/app';
import { openLiveAppAs, openNotice } from '../../dev/testing/reading';

/** A function, because the app's imports would reach it before any constant here is set. */
function mockLoad(name, library = {}) {
  mockLoad.names = [...(mockLoad.names ?? []), name];
  return library;
}

jest.mock('expo-audio', () => mockLoad('audio'));
jest.mock('expo-video', () =>
  mockLoad('video', jest.requireActual('../../dev/testing/jest/players').video),
);
jest.mock('@react-native-community/slider', () => mockLoad('slider'));
jest.mock('@shopify/react-native-skia', () => mockLoad('skia'));
jest.mock('../features/scanner/ScannerScreen', () => mockLoad('scanner'));

test('start-up loads no player, scanner or Skia: each comes when it is first shown', async () => {
  const { staff } = await physics();
  await staff.post({ title: 'Room change', file: sample('voice.m4a') });
  const briefing = await staff.post({ title: 'Briefing', file: sample('clip-with-gps.mp4') });

  await openLiveAppAs(staff);
  await see('Room change');
  expect(mockLoad.names).toBeUndefined();

  await openNotice(briefing);
  await screen.findByTestId('video-view');
  expect(mockLoad.names).toEqual(['video']);
});
