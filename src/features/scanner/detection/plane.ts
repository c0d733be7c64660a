import type { Point, Size } from './corners';
import { clamp } from './numbers';

/** A small copy of a picture, row by row, with four bytes a pixel. */
export type Thumbnail = Size & { rgba: Uint8Array };

/** A grey picture, row by row, with one byte a pixel. */
export type Plane = Size & { values: Uint8Array };

export function toPlane(
  { width, height, rgba }: Thumbnail,
  toGrey: (red: number, green: number, blue: number) => number,
): Plane {
  const count = width * height;
  const values = new Uint8Array(count);
  for (let pixel = 0, byte = 0; pixel < count; pixel++, byte += 4) {
    values[pixel] = toGrey(rgba[byte]!, rgba[byte + 1]!, rgba[byte + 2]!);
  }
  return { width, height, values };
}

export function isInView({ width, height }: Size, { x, y }: Point): boolean {
  return x >= 0 && y >= 0 && x <= width - 1 && y <= height - 1;
}

export function brightnessAt(plane: Plane, point: Point): number {
  return plane.values[nearestPixel(plane, point)]!;
}

/** Red, green and blue. */
export function colourAt(thumbnail: Thumbnail, point: Point): Uint8Array {
  const byte = nearestPixel(thumbnail, point) * 4;
  return thumbnail.rgba.subarray(byte, byte + 3);
}

function nearestPixel({ width, height }: Size, { x, y }: Point): number {
  return clamp(Math.round(y), 0, height - 1) * width + clamp(Math.round(x), 0, width - 1);
}

/**
 * Erases dark marks up to two pixels thick (a "closing"). Bright areas grow by a pixel, which
 * swallows the print, and shrink again, which puts every other edge back where it was.
 */
export function erasePrint(plane: Plane): Plane {
  return spread(spread(plane, Math.max), Math.min);
}

/** Gives each pixel the brightest or darkest value of the 3×3 square around it. */
export function spread(
  { width, height, values }: Plane,
  pick: (a: number, b: number, c: number) => number,
): Plane {
  const result = new Uint8Array(values.length);
  for (let y = 0; y < height; y++) {
    const row = y * width;
    const above = Math.max(y - 1, 0) * width;
    const below = Math.min(y + 1, height - 1) * width;
    let middle = pick(values[above]!, values[row]!, values[below]!);
    let left = middle;
    for (let x = 1; x < width; x++) {
      const right = pick(values[above + x]!, values[row + x]!, values[below + x]!);
      result[row + x - 1] = pick(left, middle, right);
      left = middle;
      middle = right;
    }
    result[row + width - 1] = pick(left, middle, middle);
  }
  return { width, height, values: result };
}
