import type { Corners, Point, Size } from './corners';
import { along, crossing, rightTurn } from './line';
import { support, type Track } from './tracks';

/** The stretch of a track between two corners. */
export type Side = { track: Track; from: number; to: number; support: number };

export type Outline = { corners: Corners; sides: Side[]; score: number };

/** A right turn from one track onto another. */
type Turn = Point & { onto: Track };

/** The sine of the sharpest corner that perspective makes of a right angle. */
const SHARPEST_CORNER = 0.75;
/** How far outside the picture a corner may lie, in pixels. */
const OVERHANG = 6;
const SHORTEST_SIDE = 40;
const LEAST_SUPPORT = 0.3;
/** A side adds to its outline's score only with more support than this. */
const BREAK_EVEN = 0.55;

/** Every way to drive clockwise round four tracks, with the best supported first. */
export function findOutlines(tracks: Track[], size: Size): Outline[] {
  const turnsOff = new Map(tracks.map((track) => [track, findTurns(track, tracks, size)]));
  const outlines: Outline[] = [];

  for (const top of tracks.filter((track) => track.dx > 0.5)) {
    for (const topRight of turnsOff.get(top)!) {
      for (const bottomRight of turnsOff.get(topRight.onto)!) {
        const right = sideBetween(topRight, bottomRight);
        if (!right) continue;
        for (const bottomLeft of turnsOff.get(bottomRight.onto)!) {
          const bottom = sideBetween(bottomRight, bottomLeft);
          if (!bottom) continue;
          const topLeft = turnsOff.get(bottomLeft.onto)!.find((turn) => turn.onto === top);
          if (!topLeft) continue;
          const sides = [
            sideBetween(topLeft, topRight),
            right,
            bottom,
            sideBetween(bottomLeft, topLeft),
          ];
          if (sides.every((side) => side !== null) && sides.every((s) => s.track.dx <= top.dx)) {
            outlines.push({
              corners: [topLeft, topRight, bottomRight, bottomLeft],
              sides,
              score: scoreOf(sides),
            });
          }
        }
      }
    }
  }
  return outlines.sort((a, b) => b.score - a.score);
}

function findTurns(from: Track, tracks: Track[], { width, height }: Size): Turn[] {
  return tracks
    .filter((onto) => rightTurn(from, onto) > SHARPEST_CORNER)
    .map((onto) => ({ ...crossing(from, onto), onto }))
    .filter(({ x, y }) => Math.min(x, y, width - x, height - y) > -OVERHANG);
}

function sideBetween(start: Turn, end: Turn): Side | null {
  const track = start.onto;
  const from = along(track, start);
  const to = along(track, end);
  if (to - from < SHORTEST_SIDE) return null;
  const share = support(track, from, to);
  return share < LEAST_SUPPORT ? null : { track, from, to, support: share };
}

function scoreOf(sides: Side[]): number {
  return sides.reduce((sum, side) => sum + (side.to - side.from) * (side.support - BREAK_EVEN), 0);
}
