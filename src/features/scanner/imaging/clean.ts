import type { SkCanvas, SkImage, SkPaint } from '@shopify/react-native-skia';

import { imagineBlankSheet } from './blankSheet';
import {
  drawImage,
  fromPixels,
  imagePaint,
  readPixels,
  resize,
  scaleSize,
  sizeOf,
  withLongestSide,
} from './images';
import { findSlivers } from './slivers';
import type { Studio } from './studio';

/** Light changes slowly across a page, so a copy this small is enough to measure it. */
const LIGHT_MAP_SIDE = 192;
/** Each of its pixels is sampled at these places across, and the same places down. */
const SAMPLE_OFFSETS = [-1, 0, 1];
const SLIVER_MAP_SIDE = 720;

/** As shares of the paper's brightness: lighter than this is white, darker than that is black. */
const WHITE_POINT = 0.95;
const BLACK_POINT = 0.22;

const LUMA = [0.299, 0.587, 0.114];
/** How much of red, green and blue goes into each of the result's three colours. */
const COLOUR_MIXES = {
  document: [
    [1, 0, 0],
    [0, 1, 0],
    [0, 0, 1],
  ],
  greyscale: [LUMA, LUMA, LUMA],
};

/** Makes a straightened page look scanned: white paper, dark print, no shadows and no desk. */
export function clean(studio: Studio, page: SkImage, finish: keyof typeof COLOUR_MIXES): SkImage {
  const evenlyLit = evenOutLight(studio, page);
  return drawImage(studio, sizeOf(page), (canvas) => {
    canvas.drawImage(evenlyLit, 0, 0, contrastPaint(studio, COLOUR_MIXES[finish]));
    whitenSlivers(studio, canvas, evenlyLit);
  });
}

/** Divides the page by a blank sheet in the same light: paper turns white, in shadow or not. */
function evenOutLight(studio: Studio, page: SkImage): SkImage {
  const blank = imagineBlankSheet(readPixels(studio, shrinkToLightest(studio, page)));

  // Skia has no "divide", but "colour dodge" divides by the negative of what is painted.
  const negative = blank.rgba.map((value, byte) => (byte % 4 === 3 ? value : 255 - value));
  const divide = imagePaint(studio, fromPixels(studio, { ...blank, rgba: negative }), sizeOf(page));
  divide.setBlendMode(studio.BlendMode.ColorDodge);
  return drawImage(studio, sizeOf(page), (canvas) => {
    canvas.drawImage(page, 0, 0);
    canvas.drawPaint(divide);
  });
}

/** An average would turn small print into a grey block. The lightest sample falls between lines. */
function shrinkToLightest(studio: Studio, page: SkImage): SkImage {
  const samples = SAMPLE_OFFSETS.length;
  const size = withLongestSide(sizeOf(page), LIGHT_MAP_SIDE);
  const fine = resize(studio, page, scaleSize(size, samples));
  const keepLighter = imagePaint(studio, fine, sizeOf(fine));
  keepLighter.setBlendMode(studio.BlendMode.Lighten);
  return drawImage(studio, size, (canvas) => {
    canvas.clear(studio.Skia.Color('black'));
    canvas.scale(1 / samples, 1 / samples);
    for (const x of SAMPLE_OFFSETS) {
      for (const y of SAMPLE_OFFSETS) {
        canvas.save();
        canvas.translate(x, y);
        canvas.drawPaint(keepLighter);
        canvas.restore();
      }
    }
  });
}

function contrastPaint({ Skia, keep }: Studio, mixes: number[][]): SkPaint {
  const gain = 1 / (WHITE_POINT - BLACK_POINT);
  const colourRow = (mix: number[]) => [...mix, 0, -BLACK_POINT].map((entry) => entry * gain);
  const alphaRow = [0, 0, 0, 1, 0];
  const paint = keep(Skia.Paint());
  paint.setColorFilter(
    keep(Skia.ColorFilter.MakeMatrix([...mixes.flatMap(colourRow), ...alphaRow])),
  );
  return paint;
}

function whitenSlivers(studio: Studio, canvas: SkCanvas, page: SkImage) {
  const size = withLongestSide(sizeOf(page), SLIVER_MAP_SIDE);
  const slivers = findSlivers(readPixels(studio, resize(studio, page, size)));
  const white = studio.keep(studio.Skia.Paint());
  white.setColor(studio.Skia.Color('white'));
  canvas.scale(page.width() / size.width, page.height() / size.height);
  for (const sliver of slivers) canvas.drawRect(sliver, white);
}
