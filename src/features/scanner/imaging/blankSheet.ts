import { erasePrint, toPlane, type Plane, type Thumbnail } from '../detection/plane';
import { findBarePaper, paperColour, type Channels } from './barePaper';

const FADE_PER_PIXEL = 0.55;

/** What the sheet would look like in the same light with nothing printed on it. */
export function imagineBlankSheet(page: Thumbnail): Thumbnail {
  const channels: Channels = [
    erasePrint(toPlane(page, (red) => red)),
    erasePrint(toPlane(page, (_red, green) => green)),
    erasePrint(toPlane(page, (_red, _green, blue) => blue)),
  ];
  const paper = paperColour(channels);
  const bare = findBarePaper(channels, paper);
  const weights = smear({ ...channels[0], values: bare });

  const rgba = new Uint8Array(page.rgba.length).fill(255);
  channels.forEach((plane, channel) => {
    paintOverPrint(plane, bare, weights, paper[channel]!).forEach((value, pixel) => {
      rgba[pixel * 4 + channel] = value;
    });
  });
  return { ...page, rgba };
}

/**
 * Gives each covered pixel an average of the bare paper around it, with more say for the nearer.
 * On a page with no bare paper at all, such as a dark poster, the light is taken to be even.
 */
function paintOverPrint(plane: Plane, bare: Uint8Array, weights: Float64Array, paper: number) {
  const bareOnly = plane.values.map((value, pixel) => value * bare[pixel]!);
  const sums = smear({ ...plane, values: bareOnly });
  return plane.values.map((value, pixel) => {
    if (bare[pixel]) return value;
    const guess = weights[pixel] ? sums[pixel]! / weights[pixel] : paper;
    return Math.max(guess, value);
  });
}

/** Adds to each pixel what all the others hold, fading with distance. */
function smear({ width, height, values }: Plane): Float64Array {
  const sums = new Float64Array(values);
  const sweep = (first: number, last: number, stride: number) => {
    for (let pixel = first; pixel !== last; pixel += stride) {
      sums[pixel + stride]! += sums[pixel]! * FADE_PER_PIXEL;
    }
  };
  const thereAndBack = (first: number, last: number, stride: number) => {
    sweep(first, last, stride);
    sweep(last, first, -stride);
  };
  for (let y = 0; y < height; y++) thereAndBack(y * width, (y + 1) * width - 1, 1);
  for (let x = 0; x < width; x++) thereAndBack(x, (height - 1) * width + x, width);
  return sums;
}
