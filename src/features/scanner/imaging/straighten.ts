import type { SkImage } from '@shopify/react-native-skia';

import { mapCorners, type Corners, type Size } from '../detection/corners';
import { drawImage, imagePaint, resize, scaleSize, sizeOf } from './images';
import { pageToPhoto, trueSize } from '../detection/perspective';
import type { Studio } from './studio';

/** Skia has no mipmaps under perspective: shrinking further than this would drop thin strokes. */
const SMALLEST_DIRECT_SCALE = 0.6;

/** Cuts the sheet out of the photo as an upright rectangle. It is never enlarged. */
export function straighten(
  studio: Studio,
  photo: SkImage,
  corners: Corners,
  longestSide: number,
): SkImage {
  const photoSize = sizeOf(photo);
  const sheet = trueSize(inPixels(corners, photoSize), photoSize);
  const scale = Math.min(longestSide / Math.max(sheet.width, sheet.height), 1);
  const size = scaleSize(sheet, scale);
  const source =
    scale < SMALLEST_DIRECT_SCALE ? resize(studio, photo, scaleSize(photoSize, scale)) : photo;

  return drawImage(studio, size, (canvas) => {
    canvas.concat(invert(pageToPhoto(inPixels(corners, sizeOf(source)), size)));
    canvas.drawPaint(imagePaint(studio, source, sizeOf(source)));
  });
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
