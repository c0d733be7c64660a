import type { SkImage, SkShader } from '@shopify/react-native-skia';

import { mapCorners, type Corners, type Size } from '../detection/corners';
import { pageToPhoto, trueSize } from '../detection/perspective';
import { drawShader, imageShader, resize, scaleSize, sizeOf } from './images';
import type { Studio } from './studio';

/** A sheet that is still in its photo, and the size that it will have as a page. */
export type Cutout = { photo: SkImage; corners: Corners; size: Size };

/** Skia has no mipmaps under perspective: shrinking further than this would drop thin strokes. */
const SMALLEST_DIRECT_SCALE = 0.6;

/** Sizes the page, which is never enlarged. A photo that is much too big for it is shrunk first. */
export function cutOut(
  studio: Studio,
  photo: SkImage,
  corners: Corners,
  longestSide: number,
): Cutout {
  const photoSize = sizeOf(photo);
  const sheet = trueSize(inPixels(corners, photoSize), photoSize);
  const scale = Math.min(longestSide / Math.max(sheet.width, sheet.height), 1);
  const size = scaleSize(sheet, scale);
  if (scale >= SMALLEST_DIRECT_SCALE) return { photo, corners, size };
  return { photo: resize(studio, photo, scaleSize(photoSize, scale)), corners, size };
}

/** Shows the sheet as an upright rectangle. */
export function straightened(studio: Studio, { photo, corners, size }: Cutout): SkShader {
  const photoToPage = invert(pageToPhoto(inPixels(corners, sizeOf(photo)), size));
  return imageShader(studio, photo, photoToPage);
}

export function drawStraight(studio: Studio, cutout: Cutout): SkImage {
  return drawShader(studio, straightened(studio, cutout), cutout.size);
}

function inPixels(corners: Corners, { width, height }: Size): Corners {
  return mapCorners(corners, ({ x, y }) => ({ x: x * width, y: y * height }));
}

/** The inverse of a 3×3 matrix, by its cofactors. */
function invert(matrix: number[]): number[] {
  const at = (row: number, column: number) => matrix[(row % 3) * 3 + (column % 3)]!;
  const cofactor = (row: number, column: number) =>
    at(row + 1, column + 1) * at(row + 2, column + 2) -
    at(row + 1, column + 2) * at(row + 2, column + 1);
  const indices = [0, 1, 2];
  const determinant = indices.reduce((sum, column) => sum + at(0, column) * cofactor(0, column), 0);
  return indices.flatMap((row) => indices.map((column) => cofactor(column, row) / determinant));
}
