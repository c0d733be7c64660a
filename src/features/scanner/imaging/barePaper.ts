import { range } from '../detection/numbers';
import type { Plane } from '../detection/plane';
import { findWalls, PRINTED_WALL, SOFT_WALL } from './walls';

/** A small picture as its red, green and blue. */
export type Channels = [Plane, Plane, Plane];

type Colour = number[];

/** Paper is the brightest thing on a page, glints aside. */
const PAPER_RANK = 0.97;
const SAMPLE_SPACING = 7;

/** As shares of the paper's brightness. */
const SURELY_PAPER = 0.97;
const DEEPEST_SHADOW = 0.3;
/** Shadow is lit by other lamps, so one colour may drop to this share of another. */
const STRONGEST_CAST = 0.68;
/** In pixels. */
const RIM = 4;
const WIDEST_WALL = 10;

export function paperColour(channels: Channels): Colour {
  const [red, green, blue] = channels;
  const brightness = (pixel: number) =>
    red.values[pixel]! + green.values[pixel]! + blue.values[pixel]!;
  const samples = range(0, green.values.length, SAMPLE_SPACING);
  samples.sort((a, b) => brightness(a) - brightness(b));
  const typical = samples[Math.floor(samples.length * PAPER_RANK)]!;
  return channels.map(({ values }) => Math.max(values[typical]!, 1));
}

/**
 * Marks the pixels that show unprinted paper, lit or shaded. A shadow has soft edges and comes in
 * from outside the page. So bare paper is whatever a flood from the rim reaches without crossing
 * a sharp edge, which leaves shaded table rows and pictures dry.
 */
export function findBarePaper(channels: Channels, paper: Colour): Uint8Array {
  const { width, height } = channels[0];
  const light = measureLight(channels, paper);
  const walls = findWalls(channels, { width, height });
  const isOpen = (pixel: number) => !walls[pixel] && light[pixel]! >= DEEPEST_SHADOW;

  const bare = { width, height, values: new Uint8Array(width * height) };
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const pixel = y * width + x;
      const onRim = Math.min(x, y, width - 1 - x, height - 1 - y) < RIM;
      if ((onRim || light[pixel]! >= SURELY_PAPER) && isOpen(pixel)) bare.values[pixel] = 1;
    }
  }
  flood(bare, Infinity, (_from, to) => isOpen(to));
  // A crisp shadow makes a wall too, so the flood seeps into walls, but never down into print.
  flood(bare, WIDEST_WALL, (from, to) => {
    if (walls[to] === PRINTED_WALL) return light[to]! > light[from]!;
    return walls[to] === SOFT_WALL && light[to]! >= DEEPEST_SHADOW;
  });
  return bare.values;
}

/** Spreads the marked pixels to their neighbours, for up to this many steps. */
function flood(
  { width, values }: Plane,
  steps: number,
  canFlow: (from: number, to: number) => boolean,
) {
  let front = range(0, values.length).filter((pixel) => values[pixel]);
  for (let step = 0; step < steps && front.length > 0; step++) {
    const reached: number[] = [];
    const flow = (from: number, to: number) => {
      if (values[to] !== 0 || !canFlow(from, to)) return;
      values[to] = 1;
      reached.push(to);
    };
    for (const pixel of front) {
      if (pixel % width > 0) flow(pixel, pixel - 1);
      if (pixel % width < width - 1) flow(pixel, pixel + 1);
      flow(pixel, pixel - width);
      flow(pixel, pixel + width);
    }
    front = reached;
  }
}

/** The share of full light that each pixel gets if it is paper, or 0 if its colour rules that out. */
function measureLight([red, green, blue]: Channels, paper: Colour): Float32Array {
  return new Float32Array(green.values.length).map((_, pixel) => {
    const r = red.values[pixel]! / paper[0]!;
    const g = green.values[pixel]! / paper[1]!;
    const b = blue.values[pixel]! / paper[2]!;
    const weakest = Math.min(r, g, b);
    return weakest >= STRONGEST_CAST * Math.max(r, g, b) ? weakest : 0;
  });
}
