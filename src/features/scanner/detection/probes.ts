import type { Point } from './corners';
import { pointAt } from './line';
import { range } from './numbers';
import type { Side } from './outlines';
import { isInView, valueAt, type Plane, type Thumbnail } from './plane';

/** One photo, seen four ways. */
export type View = {
  colour: Thumbnail;
  brightest: Plane;
  /** The grey picture that the outline was found in, with its print and without. */
  printed: Plane;
  erased: Plane;
};

/** In pixels from a side: where its blur has faded, the width of a bold rule, and our horizon. */
export const CLEARANCE = 3;
export const NEARBY = 8;
export const FAR = 50;

const STOPS_PER_SIDE = 24;

/** The positions along a side at which it is looked at. */
export function stops({ from, to }: Side): number[] {
  return range(from + CLEARANCE, to - CLEARANCE, (to - from) / STOPS_PER_SIDE);
}

/** How bright the paper is just inside a side. Of two places, one should be free of print. */
export function paperAt({ track }: Side, at: number, plane: Plane): number {
  const inside = [CLEARANCE, NEARBY].map((offset) => valueAt(plane, pointAt(track, at, offset)));
  return Math.max(...inside);
}

/** The points straight out from a side, as far as the picture goes. */
export function lookOut({ track }: Side, at: number, depth: number, plane: Plane): Point[] {
  const points = range(CLEARANCE, depth).map((offset) => pointAt(track, at, -offset));
  return points.filter((point) => isInView(plane, point));
}

/** A point just inside a side's line, and the one across from it. */
export type Straddle = { inside: Point; outside: Point };

export function straddle({ track }: Side, at: number): Straddle {
  return { inside: pointAt(track, at, CLEARANCE), outside: pointAt(track, at, -CLEARANCE) };
}
