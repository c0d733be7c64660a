import * as skia from '@shopify/react-native-skia';

import { findPage } from '.';
import { distance, isConvex, WHOLE_PHOTO } from '../detection/corners';
import { detectPage } from '../detection/detectPage';
import { decode } from './images';
import { inStudio } from './studio';
import { overlap, shareCutOff } from './testing/overlap';
import { plainPhoto } from './testing/pictures';
import { drawScene } from './testing/scenes';
import { makeThumbnail } from './thumbnail';

const PHOTO = { width: 480, height: 640 };
const UNSURE = { corners: WHOLE_PHOTO, sure: false };

function detectIn(photo) {
  return inStudio(skia, (studio) => detectPage(makeThumbnail(studio, decode(studio, photo))));
}

test.each([
  'on a desk',
  'among clutter',
  'on a tiled floor',
  'tilted',
  'held in a hand',
  'of coloured paper',
  'on a pale desk',
  'pinned to a board',
  'under a shadow',
  'with a bold frame',
  'with a bold table',
  'with a dark banner',
  'with a dark letterhead',
])('a sheet %s is found', (kind) => {
  const { photo, corners } = drawScene(skia, kind, 1);

  expect(overlap(detectIn(photo).corners, corners)).toBeGreaterThan(0.95);
});

describe.each([1, 2, 3, 4, 5])('scene %i', (seed) => {
  test.each(['running off the photo', 'filling the photo', 'missing from the photo'])(
    'with the sheet %s, nothing is cropped',
    (kind) => {
      expect(detectIn(drawScene(skia, kind, seed).photo)).toEqual(UNSURE);
    },
  );
});

test('a bold table on a sheet that runs off the photo is not taken for a spiral binding', () => {
  expect(detectIn(drawScene(skia, 'running off the photo', 252).photo)).toEqual(UNSURE);
});

test('a line that slants across a letterhead is not taken for the top of the sheet', () => {
  const { photo, corners } = drawScene(skia, 'with a dark letterhead', 116);

  expect(shareCutOff(corners, detectIn(photo).corners)).toBeLessThan(0.03);
});

test('a heading that curls away above a dark band is not cut off', () => {
  const heading = { x: 125, y: 120, width: 230, height: 26, colour: '#ddd' };
  const body = { x: 100, y: 160, width: 280, height: 400, colour: '#ddd' };

  const [topLeft] = detectIn(plainPhoto(PHOTO, '#222', [heading, body])).corners;

  expect(topLeft.y * PHOTO.height).toBeLessThan(heading.y + 5);
});

test('a sheet photographed from far off is found', () => {
  const sheet = { x: 180, y: 220, width: 125, height: 175, colour: '#ddd' };

  expect(detectIn(plainPhoto(PHOTO, '#865', [sheet])).sure).toBe(true);
});

test('the corners of a page that is found run clockwise from its top left', () => {
  const scene = drawScene(skia, 'tilted', 3);

  const { corners, sure } = detectIn(scene.photo);

  expect(sure).toBe(true);
  expect(isConvex(corners)).toBe(true);
  expect(distance(corners[0], scene.corners[0])).toBeLessThan(0.02);
});

test.each([
  [1, 1],
  [2400, 3],
])('a photo of %i by %i pixels is kept whole', (width, height) => {
  expect(detectIn(plainPhoto({ width, height }, 'grey'))).toEqual(UNSURE);
});

test('a page that is found comes with a preview of the sheet alone', () => {
  const { preview } = findPage(drawScene(skia, 'on a desk', 1).photo);

  expect(preview.height / preview.width).toBeCloseTo(Math.SQRT2, 1);
});

test('bytes that are no picture are refused', () => {
  expect(() => findPage(Uint8Array.of(1, 2, 3))).toThrow('could not be decoded');
});
