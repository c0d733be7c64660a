import * as skia from '@shopify/react-native-skia';

import { findPage, renderPage } from '.';
import { WHOLE_PHOTO } from '../detection/corners';
import { median, range, shareOf } from '../detection/numbers';
import { brightnessIn, pixelsIn, plainPhoto } from './testing/pictures';
import { A4, PARTS } from './testing/printedSheet';
import { drawScene } from './testing/scenes';

const SHEET = { width: 420, height: 594 };
const FOOT_MARGIN = { x: 20, y: 805, width: 555, height: 20 };

function finished({ photo, corners = WHOLE_PHOTO }, finish = 'document') {
  return renderPage(photo, { corners, quarterTurns: 0, finish }, { longestSide: 1200 });
}

describe('a circular under a shadow', () => {
  const scene = drawScene(skia, 'under a shadow', 1, 1500);
  const page = finished(scene);

  test('Original keeps the shadow', () => {
    const margin = brightnessIn(finished(scene, 'original'), FOOT_MARGIN, A4);

    expect(Math.min(...margin)).toBeLessThan(160);
  });

  test('Document turns the paper white, in the shadow too', () => {
    const margin = brightnessIn(page, FOOT_MARGIN, A4);

    expect(shareOf(margin, (value) => value > 245)).toBeGreaterThan(0.97);
  });

  test('8-point print stays dark', () => {
    const print = brightnessIn(page, PARTS.smallPrint, A4);

    expect(shareOf(print, (value) => value < 150)).toBeGreaterThan(0.05);
  });

  test('a stamp stays red', () => {
    const stamp = pixelsIn(page, PARTS.stamp, A4);

    expect(shareOf(stamp, ({ red, green }) => red > green + 80)).toBeGreaterThan(0.05);
  });

  test('a signature stays blue', () => {
    const signature = pixelsIn(page, PARTS.signature, A4);

    expect(shareOf(signature, ({ red, blue }) => blue > red + 40)).toBeGreaterThan(0.05);
  });

  test('a shaded table row stays shaded', () => {
    const shade = median(brightnessIn(page, PARTS.shadedRow, A4));

    expect(shade).toBeGreaterThan(205);
    expect(shade).toBeLessThan(235);
  });

  test('a printed picture is not bleached', () => {
    const picture = brightnessIn(page, PARTS.picture, A4);

    expect(shareOf(picture, (value) => value < 235)).toBeGreaterThan(0.97);
  });

  test('Greyscale leaves no colour', () => {
    const stamp = pixelsIn(finished(scene, 'greyscale'), PARTS.stamp, A4);

    expect(stamp.filter(({ red, green }) => Math.abs(red - green) > 2)).toEqual([]);
  });
});

test('a page that is found has no desk along its edges', () => {
  const { photo } = drawScene(skia, 'on a desk', 1);

  const page = finished({ photo, corners: findPage(photo).edits.corners }, 'original');

  const { width, height } = page;
  const edges = [
    { x: 0, y: 0, width, height: 1 },
    { x: 0, y: height - 1, width, height: 1 },
    { x: 0, y: 0, width: 1, height },
    { x: width - 1, y: 0, width: 1, height },
  ];
  expect(Math.min(...edges.flatMap((edge) => brightnessIn(page, edge)))).toBeGreaterThan(160);
});

test('a sliver of desk beside a curled edge is whitened', () => {
  const sliver = { x: 0, y: 100, width: 6, height: 300, colour: '#6b4423' };

  const page = finished({ photo: plainPhoto(SHEET, '#ddd', [sliver]) });

  expect(Math.min(...brightnessIn(page, sliver))).toBeGreaterThan(245);
});

test('words that touch the edge of the page are not taken for desk', () => {
  const words = range(20, 400, 28).map((x) => ({ x, y: 0, width: 24, height: 6, colour: '#222' }));

  const page = finished({ photo: plainPhoto(SHEET, '#ddd', words) });

  expect(median(brightnessIn(page, words[5]))).toBeLessThan(60);
});

test('the transparent parts of a PNG become white paper', () => {
  const page = finished({ photo: plainPhoto(SHEET, 'transparent') });

  expect(median(brightnessIn(page, FOOT_MARGIN, A4))).toBeGreaterThan(245);
});

test('a dark poster keeps its light lettering on a dark ground', () => {
  const letters = range(40, 380, 40).map((x) => ({
    x,
    y: 60,
    width: 20,
    height: 90,
    colour: '#eee',
  }));

  const page = finished({ photo: plainPhoto(SHEET, '#1c2550', letters) });

  expect(median(brightnessIn(page, letters[3]))).toBeGreaterThan(245);
  expect(median(brightnessIn(page, { ...letters[3], y: 300 }))).toBeLessThan(60);
});
