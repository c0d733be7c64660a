import type { Point } from './corners';
import type { Edges } from './edges';
import { fitLine, reversed, type Line } from './line';

/** A line that could be a side of a page lying to its right, and where edges bear that out. */
export type Track = Line & {
  /** A running total of support along the line. Its middle entry is at the line's own point. */
  totals: Float32Array;
};

/** How far an edge may stray from its line, in pixels: paper is never quite flat. */
const STRAY = 2;
/** The cosine of the widest angle between an edge and a line that it supports. */
const ALIGNED = 0.92;
/** Paper is usually brighter than what it lies on, so the opposite counts for less. */
const DARKER_INSIDE = 0.7;

/** Settles a rough line onto its edge, and returns a track for each side that a page could be on. */
export function layTracks(rough: Line, edges: Edges): Track[] {
  const { brightOnRight } = walk(rough, edges);
  if (brightOnRight.length < 2) return [];
  const line = fitLine(brightOnRight);
  const { steps } = walk(line, edges);
  const stepsBack = steps.map((step) => -step).reverse();
  return [toTrack(line, steps), toTrack(reversed(line), stepsBack)];
}

/** The share of the stretch between two positions that runs along an edge, from 0 to 1. */
export function support({ totals }: Track, from: number, to: number): number {
  const last = totals.length - 1;
  const start = Math.max(Math.round(from + last / 2), 0);
  const end = Math.min(Math.round(to + last / 2), last);
  return end > start ? (totals[end]! - totals[start]!) / (to - from) : 0;
}

/** Notes the contrast of the edge at each step along a line: positive if brighter on the right. */
function walk(line: Line, { width, height, contrast, facing }: Edges) {
  const reach = Math.ceil(Math.hypot(width, height));
  const right = Math.atan2(line.dx, -line.dy);
  const sideways = Math.abs(line.dx) > Math.abs(line.dy) ? width : 1;
  const steps = new Float32Array(2 * reach + 1);
  const brightOnRight: Point[] = [];

  for (let position = -reach; position <= reach; position++) {
    const x = line.x + position * line.dx;
    const y = line.y + position * line.dy;
    if (x < 0.5 || y < 0.5 || x >= width - 1.5 || y >= height - 1.5) continue;

    const centre = Math.round(y) * width + Math.round(x);
    let best = 0;
    let bestPixel = centre;
    for (let stray = -STRAY; stray <= STRAY; stray++) {
      const pixel = centre + stray * sideways;
      const step = contrast[pixel];
      if (!step || step <= Math.abs(best)) continue;
      const alignment = Math.cos(facing[pixel]! - right);
      if (Math.abs(alignment) < ALIGNED) continue;
      best = Math.sign(alignment) * step;
      bestPixel = pixel;
    }
    steps[position + reach] = best;
    if (best > 0) brightOnRight.push({ x: bestPixel % width, y: Math.floor(bestPixel / width) });
  }
  return { steps, brightOnRight };
}

function toTrack(line: Line, steps: Float32Array): Track {
  let total = 0;
  const totals = steps.map((step) => {
    if (step !== 0) total += step > 0 ? 1 : DARKER_INSIDE;
    return total;
  });
  return { ...line, totals };
}
