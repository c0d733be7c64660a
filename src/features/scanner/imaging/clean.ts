import type { SkImage } from '@shopify/react-native-skia';

import { imagineBlankSheet } from './blankSheet';
import {
  drawImage,
  fromPixels,
  imagePaint,
  readPixels,
  resize,
  sizeOf,
  withLongestSide,
} from './images';
import type { Studio } from './studio';

/** Light changes slowly across a page, so a copy this small is enough to measure it. */
const LIGHT_MAP_SIDE = 192;
/** As shares of the paper's brightness: lighter than this is white, darker than that is black. */
const WHITE_POINT = 0.95;
const BLACK_POINT = 0.2;

/** How much of red, green and blue goes into each of the result's three colours. */
const LUMA = [0.299, 0.587, 0.114];
const COLOUR_MIXES = {
  document: [
    [1, 0, 0],
    [0, 1, 0],
    [0, 0, 1],
  ],
  greyscale: [LUMA, LUMA, LUMA],
};

/** Divides the page by a blank sheet in the same light: paper turns white, in shadow or not. */
export function clean(studio: Studio, page: SkImage, finish: keyof typeof COLOUR_MIXES): SkImage {
  const { Skia, BlendMode, keep } = studio;
  const size = sizeOf(page);
  const small = readPixels(studio, resize(studio, page, withLongestSide(size, LIGHT_MAP_SIDE)));
  const blank = imagineBlankSheet(small);

  // Skia has no "divide", but "colour dodge" divides by the negative of what is painted.
  const negative = blank.rgba.map((value, byte) => (byte % 4 === 3 ? value : 255 - value));
  const divide = imagePaint(studio, fromPixels(studio, { ...blank, rgba: negative }), size);
  divide.setBlendMode(BlendMode.ColorDodge);
  const evenlyLit = drawImage(studio, size, (canvas) => {
    canvas.drawImage(page, 0, 0);
    canvas.drawPaint(divide);
  });

  const contrast = keep(Skia.Paint());
  contrast.setColorFilter(keep(Skia.ColorFilter.MakeMatrix(contrastMatrix(COLOUR_MIXES[finish]))));
  return drawImage(studio, size, (canvas) => canvas.drawImage(evenlyLit, 0, 0, contrast));
}

function contrastMatrix(mixes: number[][]): number[] {
  const gain = 1 / (WHITE_POINT - BLACK_POINT);
  const colourRows = mixes.map((mix) => [
    ...mix.map((share) => share * gain),
    0,
    -BLACK_POINT * gain,
  ]);
  const alphaRow = [0, 0, 0, 1, 0];
  return [...colourRows, alphaRow].flat();
}
