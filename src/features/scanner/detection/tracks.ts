import type { Point } from './corners';
import type { Edges } from './edges';
import { fitLine, offsetOf, pointAt, reversed, type Line } from './line';

/** A running count of steps along a line. Its middle entry is at the line's own point. */
type Tally = Uint16Array;

/** A line that could be a side of a page lying to its right, and the edges found along it. */
export type Track = Line & {
  brighterInside: Tally;
  darkerInside: Tally;
  /** Stark edges that point every which way: a spiral binding, or a torn side. */
  ragged: Tally;
};

/** How far an edge may stray from its line, in pixels: paper is never quite flat. */
const STRAY = 2;
/** In pixels. Two lines are one if they stay together this far each way. */
const HALF_A_SIDE = 60;
/** The cosine of the widest angle between an edge and a line that it follows. */
const ALIGNED = 0.92;
const STARK_CONTRAST = 24;

/** Settles rough lines onto their edges. Each gives two tracks: a page could lie on either side. */
export function layTracks(roughLines: Line[], edges: Edges): Track[] {
  const lines: Line[] = [];
  for (const rough of roughLines) {
    const { trail } = walk(rough, edges);
    if (trail.length < 2) continue;
    const line = fitLine(trail, rough);
    if (!lines.some((other) => coincide(line, other))) lines.push(line);
  }
  return lines.flatMap((line) => {
    const { brighterRight, brighterLeft, ragged } = walk(line, edges);
    return [
      toTrack(line, brighterRight, brighterLeft, ragged),
      toTrack(reversed(line), backwards(brighterLeft), backwards(brighterRight), backwards(ragged)),
    ];
  });
}

/** How many of the steps between two positions on a track are in the tally. */
export function countBetween(tally: Tally, from: number, to: number): number {
  const middle = (tally.length - 1) / 2;
  return tally[middle + to]! - tally[middle + from]!;
}

/** Marks each step along a line with the kind of edge that is strongest there, if any. */
function walk(line: Line, { width, height, contrast, facing }: Edges) {
  const reach = width + height;
  const right = Math.atan2(line.dx, -line.dy);
  const sideways = Math.abs(line.dx) > Math.abs(line.dy) ? width : 1;
  const brighterRight = new Uint16Array(2 * reach + 1);
  const brighterLeft = new Uint16Array(2 * reach + 1);
  const ragged = new Uint16Array(2 * reach + 1);
  const trail: Point[] = [];

  for (let step = 0; step <= 2 * reach; step++) {
    const x = line.x + (step - reach) * line.dx;
    const y = line.y + (step - reach) * line.dy;
    if (x < 0 || y < 0 || x > width - 1 || y > height - 1) continue;

    const centre = Math.round(y) * width + Math.round(x);
    let best = 0;
    let bestPixel = centre;
    let starkest = 0;
    for (let stray = -STRAY; stray <= STRAY; stray++) {
      const pixel = centre + stray * sideways;
      const strength = contrast[pixel];
      if (!strength) continue;
      starkest = Math.max(starkest, strength);
      const alignment = Math.cos(facing[pixel]! - right);
      if (Math.abs(alignment) < ALIGNED || strength <= Math.abs(best)) continue;
      best = Math.sign(alignment) * strength;
      bestPixel = pixel;
    }

    if (best > 0) {
      brighterRight[step] = 1;
      trail.push({ x: bestPixel % width, y: Math.floor(bestPixel / width) });
    } else if (best < 0) {
      brighterLeft[step] = 1;
    } else if (starkest > STARK_CONTRAST) {
      ragged[step] = 1;
    }
  }
  return { brighterRight, brighterLeft, ragged, trail };
}

function coincide(a: Line, b: Line): boolean {
  return [-HALF_A_SIDE, HALF_A_SIDE].every((at) => Math.abs(offsetOf(b, pointAt(a, at))) < STRAY);
}

function toTrack(
  line: Line,
  brighter: Uint16Array,
  darker: Uint16Array,
  ragged: Uint16Array,
): Track {
  return {
    ...line,
    brighterInside: addUp(brighter),
    darkerInside: addUp(darker),
    ragged: addUp(ragged),
  };
}

function backwards(marks: Uint16Array): Uint16Array {
  return marks.slice().reverse();
}

function addUp(marks: Uint16Array): Tally {
  let total = 0;
  return marks.map((mark) => (total += mark));
}
