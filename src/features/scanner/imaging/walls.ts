import type { Size } from '../detection/corners';
import { spread, type Plane } from '../detection/plane';

/** An edge that a crisp shadow or a crease could make, and one that only print makes. */
export const SOFT_WALL = 1;
export const PRINTED_WALL = 2;

/** As shares of a pixel's brightness. An even slope of light has no bend at all. */
const SHARP_BEND = 0.035;
const PALEST_SHADING = 0.07;
/** At a printed edge, one bend is at least this share of the whole step. A shadow's is less. */
const SUDDEN_STEP = 0.35;

/** Marks the pixels where any colour changes abruptly. */
export function findWalls(channels: Plane[], { width, height }: Size): Uint8Array {
  const walls = new Uint8Array(width * height);
  const inspect = (values: Uint8Array, pixel: number, stride: number) => {
    const value = values[pixel]!;
    const bend = Math.abs(values[pixel - stride]! + values[pixel + stride]! - 2 * value);
    if (bend <= SHARP_BEND * value || walls[pixel] === PRINTED_WALL) return;
    const wholeStep = Math.abs(values[pixel - 2 * stride]! - values[pixel + 2 * stride]!);
    const isPrinted = wholeStep > PALEST_SHADING * value && bend > SUDDEN_STEP * wholeStep;
    walls[pixel] = isPrinted ? PRINTED_WALL : SOFT_WALL;
  };

  for (const { values } of channels) {
    for (let y = 2; y < height - 2; y++) {
      for (let x = 2; x < width - 2; x++) {
        inspect(values, y * width + x, 1);
        inspect(values, y * width + x, width);
      }
    }
  }
  // Thicker walls have no pinholes for a flood to leak through.
  return spread({ width, height, values: walls }, Math.max).values;
}
