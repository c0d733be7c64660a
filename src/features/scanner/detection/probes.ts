import type { Point } from './corners';
import { pointAt } from './line';
import { range } from './numbers';
import type { Side } from './outlines';
import { isInView, brightnessAt, type Plane, type Thumbnail } from './plane';

/** One photo, seen four ways. */
export type View = {
  colour: Thumbnail;
  /** Each pixel's brightest colour. */
  brightest: Plane;
  /** The grey picture that the outline was found in, with its print and without. */
  printed: Plane;
  erased: Plane;
};

/** In pixels from a side: where the blur of its edge has faded. */
export const CLEARANCE = 3;
/** As far as a bold printed rule is thick. */
export const NEARBY = 8;
/** As far as we look for more of the sheet. */
export const FAR = 50;

const POSITIONS_PER_SIDE = 24;

/** The positions along a side at which it is looked at. */
export function positionsAlong({ from, to }: Side): number[] {
  return range(from + CLEARANCE, to - CLEARANCE, (to - from) / POSITIONS_PER_SIDE);
}

/** How bright the paper is just inside a side. Of two places, one should be free of print. */
export function paperBrightness({ track }: Side, at: number, plane: Plane): number {
  const inside = [CLEARANCE, NEARBY].map((offset) =>
    brightnessAt(plane, pointAt(track, at, offset)),
  );
  return Math.max(...inside);
}

/** The points straight out from a side, as far as the picture goes. */
export function pointsBeyond({ track }: Side, at: number, depth: number, plane: Plane): Point[] {
  const points = range(CLEARANCE, depth).map((offset) => pointAt(track, at, -offset));
  return points.filter((point) => isInView(plane, point));
}

/** A point just inside a side's line, and the one across from it. */
export type Straddle = { inside: Point; outside: Point };

export function straddle({ track }: Side, at: number): Straddle {
  return { inside: pointAt(track, at, CLEARANCE), outside: pointAt(track, at, -CLEARANCE) };
}
