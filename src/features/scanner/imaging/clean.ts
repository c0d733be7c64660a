import type { SkColorFilter, SkImage, SkShader } from '@shopify/react-native-skia';

import type { Thumbnail } from '../detection/plane';
import { imagineBlankSheet } from './blankSheet';
import {
  drawImage,
  fromPixels,
  paintWith,
  readPixels,
  scaleSize,
  sizeOf,
  stretched,
  withLongestSide,
} from './images';
import { findSlivers } from './slivers';
import { cutOut, drawStraight, straightened, type Cutout } from './straighten';
import type { Studio } from './studio';

/** Light changes slowly across a page, so a blank sheet this small is enough to describe it. */
const BLANK_SIDE = 192;
/** Each of its pixels is sampled at these places across, and the same places down. */
const SAMPLE_OFFSETS = [-1, 0, 1];
const SAMPLES = SAMPLE_OFFSETS.length;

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

/**
 * Makes a sheet look scanned: white paper, dark print, no shadows and no desk. Painting at full
 * size is the slow part, so everything is measured on a small draft and the page is painted once.
 */
export function drawClean(
  studio: Studio,
  cutout: Cutout,
  finish: keyof typeof COLOUR_MIXES,
): SkImage {
  const draft = drawDraft(studio, cutout);
  const blank = imagineBlankSheet(readPixels(studio, shrinkToLightest(studio, draft)));
  const slivers = findSlivers(readPixels(studio, draft), blank);

  const page = paintWith(studio, evenlyLit(studio, cutout, blank));
  page.setColorFilter(contrastFilter(studio, COLOUR_MIXES[finish]));
  const white = studio.keep(studio.Skia.Paint());
  white.setColor(studio.Skia.Color('white'));

  return drawImage(studio, cutout.size, (canvas) => {
    canvas.drawPaint(page);
    canvas.scale(cutout.size.width / draft.width(), cutout.size.height / draft.height());
    for (const sliver of slivers) canvas.drawRect(sliver, white);
  });
}

/** The straightened page, with one pixel for each sample of the blank sheet. */
function drawDraft(studio: Studio, { photo, corners, size }: Cutout): SkImage {
  const small = cutOut(studio, photo, corners, BLANK_SIDE * SAMPLES);
  const draftSize = scaleSize(withLongestSide(size, BLANK_SIDE), SAMPLES);
  return drawStraight(studio, { ...small, size: draftSize });
}

/** An average would turn small print into a grey block. The lightest sample falls between lines. */
function shrinkToLightest(studio: Studio, draft: SkImage): SkImage {
  const keepLighter = paintWith(studio, stretched(studio, draft, sizeOf(draft)));
  keepLighter.setBlendMode(studio.BlendMode.Lighten);
  return drawImage(studio, scaleSize(sizeOf(draft), 1 / SAMPLES), (canvas) => {
    canvas.clear(studio.Skia.Color('black'));
    canvas.scale(1 / SAMPLES, 1 / SAMPLES);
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

/** Divides the page by a blank sheet in the same light: paper turns white, in shadow or not. */
function evenlyLit(studio: Studio, cutout: Cutout, blank: Thumbnail): SkShader {
  const { Skia, BlendMode, keep } = studio;
  // Skia has no "divide", but "colour dodge" divides by the negative of its second picture.
  const rgba = blank.rgba.map((value, byte) => (byte % 4 === 3 ? value : 255 - value));
  const negative = stretched(studio, fromPixels(studio, { ...blank, rgba }), cutout.size);
  return keep(Skia.Shader.MakeBlend(BlendMode.ColorDodge, straightened(studio, cutout), negative));
}

function contrastFilter({ Skia, keep }: Studio, mixes: number[][]): SkColorFilter {
  const gain = 1 / (WHITE_POINT - BLACK_POINT);
  const colourRow = (mix: number[]) => [...mix, 0, -BLACK_POINT].map((entry) => entry * gain);
  const alphaRow = [0, 0, 0, 1, 0];
  return keep(Skia.ColorFilter.MakeMatrix([...mixes.flatMap(colourRow), ...alphaRow]));
}
