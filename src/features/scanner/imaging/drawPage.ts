import type { SkImage } from '@shopify/react-native-skia';

import { rotateCorners, type Corners, type Size } from '../detection/corners';
import { drawClean } from './clean';
import { resize, scaleSize, sizeOf } from './images';
import { cutOut, drawStraight } from './straighten';
import type { Studio } from './studio';

export type Finish = 'document' | 'greyscale' | 'original';

/** The corners are those in the photo as it was taken; the clockwise turns come after. */
export type PageEdits = { corners: Corners; quarterTurns: number; finish: Finish };

export type PageLimits = { longestSide: number; maxBytes?: number };

export type RenderedPage = Size & { jpeg: Uint8Array };

/** About 190 dots an inch on A4, and small enough that 30 pages stay under 15 MB. */
export const PRINT_LIMITS = { longestSide: 2200, maxBytes: 480_000 };

export const GRID_LIMITS = { longestSide: 600 };

/** Below the last of these, a smaller picture reads better than a rougher one. */
const JPEG_QUALITIES = [80, 65, 50, 40];
const SHRINK_STEP = 0.8;

export function drawPage(
  studio: Studio,
  photo: SkImage,
  { corners, quarterTurns, finish }: PageEdits,
  { longestSide, maxBytes = Infinity }: PageLimits,
): RenderedPage {
  const cutout = cutOut(studio, photo, rotateCorners(corners, quarterTurns), longestSide);
  const page =
    finish === 'original' ? drawStraight(studio, cutout) : drawClean(studio, cutout, finish);
  return encodeWithin(studio, page, maxBytes);
}

function encodeWithin(studio: Studio, page: SkImage, maxBytes: number): RenderedPage {
  const size = sizeOf(page);
  for (const quality of JPEG_QUALITIES) {
    const jpeg = page.encodeToBytes(studio.ImageFormat.JPEG, quality);
    if (jpeg.length <= maxBytes) return { ...size, jpeg };
  }
  const smaller = scaleSize(size, SHRINK_STEP);
  if (smaller.width === size.width) throw new Error(`No JPEG fits in ${maxBytes} bytes.`);
  return encodeWithin(studio, resize(studio, page, smaller), maxBytes);
}
