import * as skia from '@shopify/react-native-skia';

import { renderPage } from '.';
import { WHOLE_PHOTO } from '../detection/corners';
import { median, range } from '../detection/numbers';
import { inStudio } from './studio';
import { brightnessIn, plainPhoto } from './testing/pictures';
import { drawScene } from './testing/scenes';

const UNTOUCHED = { corners: WHOLE_PHOTO, quarterTurns: 0, finish: 'original' };
const tilted = drawScene(skia, 'tilted', 1);

test('a tilted A4 sheet comes out in the proportions of A4', () => {
  const edits = { ...UNTOUCHED, corners: tilted.corners };

  const page = renderPage(tilted.photo, edits, { longestSide: 297 });

  expect(page.height).toBe(297);
  expect(Math.abs(page.width - 210)).toBeLessThan(5);
});

test('a small photo is not enlarged', () => {
  const page = renderPage(tilted.photo, UNTOUCHED, { longestSide: 2200 });

  expect(page).toMatchObject({ width: 480, height: 640 });
});

test('a quarter turn takes the top left of the photo to the top right', () => {
  const mark = { x: 0, y: 0, width: 20, height: 20, colour: 'black' };
  const photo = plainPhoto({ width: 60, height: 100 }, 'white', [mark]);

  const page = renderPage(photo, { ...UNTOUCHED, quarterTurns: 1 }, { longestSide: 100 });

  expect(page).toMatchObject({ width: 100, height: 60 });
  expect(median(brightnessIn(page, { ...mark, x: 80 }))).toBeLessThan(10);
});

test('fine lines shrink to an even grey, not to stripes', () => {
  const lines = range(0, 600, 3).map((y) => ({ x: 0, y, width: 600, height: 1, colour: 'black' }));
  const photo = plainPhoto({ width: 600, height: 600 }, 'white', lines);

  const page = renderPage(photo, UNTOUCHED, { longestSide: 47 });

  const greys = brightnessIn(page, { x: 20, y: 2, width: 1, height: 43 });
  expect(Math.max(...greys) - Math.min(...greys)).toBeLessThan(40);
});

test.each([20_000, 5_000])('a page is fitted into %i bytes', (maxBytes) => {
  const page = renderPage(tilted.photo, UNTOUCHED, { longestSide: 640, maxBytes });

  expect(page.jpeg.length).toBeLessThanOrEqual(maxBytes);
  expect(page.jpeg.length).toBeGreaterThan(maxBytes / 2);
});

test('a budget that no JPEG can meet is refused', () => {
  const limits = { longestSide: 100, maxBytes: 10 };

  expect(() => renderPage(tilted.photo, UNTOUCHED, limits)).toThrow('No JPEG fits in 10 bytes.');
});

test.each([
  [1, 1],
  [900, 2],
])('a photo of %i by %i pixels still makes a page', (width, height) => {
  const photo = plainPhoto({ width, height }, 'grey');

  const page = renderPage(photo, { ...UNTOUCHED, finish: 'document' }, { longestSide: 900 });

  expect(page).toMatchObject({ width, height });
});

test('a job that fails still frees its images', () => {
  const image = { dispose: jest.fn() };
  const failingJob = ({ keep }) => {
    keep(image);
    throw new Error('Out of memory');
  };

  expect(() => inStudio(skia, failingJob)).toThrow('Out of memory');
  expect(image.dispose).toHaveBeenCalledTimes(1);
});
