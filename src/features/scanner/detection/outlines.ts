import type { Corners, Point, Size } from './corners';
import { along, crossing, rightTurn } from './line';
import { mean } from './numbers';
import { countBetween, type Track } from './tracks';

/** The stretch of a track between two corners. `support` is the share of it that edges bear out. */
export type Side = { track: Track; from: number; to: number; support: number };

export type Outline = { corners: Corners; sides: Side[]; score: number };

/** A right turn from one track onto another. */
type Turn = Point & { onto: Track };

/** The sine of the sharpest corner that perspective makes of a right angle. */
const SHARPEST_CORNER = 0.75;
/** How far outside the picture a corner may lie, in pixels. */
const OVERHANG = 6;
const SHORTEST_SIDE = 40;
/** Paper is usually smooth-edged and brighter than what it lies on, so these count for less. */
const DARKER_INSIDE = 0.7;
const RAGGED = 0.5;
const LEAST_SUPPORT = 0.35;
/** A side adds to its outline's score only with more support than this. */
const BREAK_EVEN = 0.55;

/** Every ring of four tracks, joined by four right turns, with the best supported first. */
export function findOutlines(tracks: Track[], size: Size): Outline[] {
  const turnsOff = new Map(tracks.map((track) => [track, findTurns(track, tracks, size)]));
  const allTurns = [...turnsOff.values()].flat();
  const reachable = (start: Turn) =>
    turnsOff.get(start.onto)!.filter((end) => isLikely(sideBetween(start, end)));
  const nextTurns = new Map(allTurns.map((turn) => [turn, reachable(turn)]));

  const outlines: Outline[] = [];
  for (const topLeft of allTurns.filter((turn) => turn.onto.dx > 0)) {
    for (const topRight of nextTurns.get(topLeft)!) {
      for (const bottomRight of nextTurns.get(topRight)!) {
        for (const bottomLeft of nextTurns.get(bottomRight)!) {
          if (nextTurns.get(bottomLeft)!.includes(topLeft)) {
            outlines.push(toOutline(topLeft, topRight, bottomRight, bottomLeft));
          }
        }
      }
    }
  }
  return outlines.filter(startsAtTop).sort((a, b) => b.score - a.score);
}

function findTurns(from: Track, tracks: Track[], { width, height }: Size): Turn[] {
  return tracks
    .filter((onto) => rightTurn(from, onto) > SHARPEST_CORNER)
    .map((onto) => ({ ...crossing(from, onto), onto }))
    .filter(({ x, y }) => Math.min(x, y, width - x, height - y) > -OVERHANG);
}

function sideBetween(start: Turn, end: Turn): Side {
  const track = start.onto;
  const from = Math.round(along(track, start));
  const to = Math.round(along(track, end));
  const evidence =
    countBetween(track.brighterInside, from, to) +
    countBetween(track.darkerInside, from, to) * DARKER_INSIDE +
    countBetween(track.ragged, from, to) * RAGGED;
  return { track, from, to, support: evidence / (to - from) };
}

function isLikely({ from, to, support }: Side): boolean {
  return to - from >= SHORTEST_SIDE && support >= LEAST_SUPPORT;
}

function toOutline(a: Turn, b: Turn, c: Turn, d: Turn): Outline {
  const sides = [sideBetween(a, b), sideBetween(b, c), sideBetween(c, d), sideBetween(d, a)];
  const score = mean(sides.map(({ from, to, support }) => (to - from) * (support - BREAK_EVEN)));
  return { corners: [a, b, c, d], sides, score };
}

/** The top is the side that runs most nearly to the right. */
function startsAtTop({ sides }: Outline): boolean {
  return sides.every(({ track }) => track.dx <= sides[0]!.track.dx);
}
