import type { SkImage } from '@shopify/react-native-skia';

import { turnCorners, type Corners, type Size } from '../detection/corners';
import { clean } from './clean';
import { decode, resize, scaleSize, sizeOf } from './images';
import { straighten } from './straighten';
import { inStudio, type Engine, type Studio } from './studio';

export type Finish = 'document' | 'greyscale' | 'original';

/** The corners are those in the photo as it was taken; the clockwise turns come after. */
export type PageEdits = { corners: Corners; quarterTurns: number; finish: Finish };

export type PageLimits = { longestSide: number; maxBytes?: number };

export type RenderedPage = Size & { jpeg: Uint8Array };

/** About 190 dots an inch on A4, and small enough that 30 pages stay under 15 MB. */
export const PRINT_LIMITS = { longestSide: 2200, maxBytes: 480_000 };

/** Below the last of these, a smaller picture reads better than a rougher one. */
const JPEG_QUALITIES = [80, 65, 50, 40];
const SHRINK_STEP = 0.8;

export function drawPage(
  engine: Engine,
  photo: Uint8Array,
  { corners, quarterTurns, finish }: PageEdits,
  { longestSide, maxBytes = Infinity }: PageLimits,
): RenderedPage {
  return inStudio(engine, (studio) => {
    const turned = turnCorners(corners, quarterTurns);
    const straight = straighten(studio, decode(studio, photo), turned, longestSide);
    const finished = finish === 'original' ? straight : clean(studio, straight, finish);
    return encodeWithin(studio, finished, maxBytes);
  });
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
