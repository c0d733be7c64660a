import type { Point } from './corners';
import { pointAt } from './line';
import { mean, median, range, shareOf } from './numbers';
import type { Side } from './outlines';
import { colourAt, isInView, brightnessAt, type Plane, type Thumbnail } from './plane';
import {
  CLEARANCE,
  FAR,
  pointsBeyond,
  NEARBY,
  paperBrightness,
  positionsAlong,
  straddle,
  type Straddle,
  type View,
} from './probes';

/** As shares of the paper's brightness. */
const STILL_PAPER = 0.85;
const DEEPEST_SHADE = 0.4;
const PALEST_PRINT = 0.9;
const DARK_DESK = 0.45;

/** Support: the share of a side along which an edge really runs. */
export const UNBROKEN = 0.9;
const PATCHY = 0.67;

/** The share of an area that a few words cover. */
const FEW_WORDS = 0.015;
/** Steps in brightness, out of 255. */
const FAINT_STEP = 5;
const SAME_COLOUR = 16;
/** In pixels. */
const SHORTEST_EDGE = 6;
const THINNEST_LETTERHEAD = 10;

/**
 * Whether the sheet goes on beyond a side, which is then only a printed rule or a shadow. Each sign
 * can be innocent alone (a pale desk, a thumb, the edge of a table), so it can take several.
 */
export function sheetGoesOn(side: Side, [before, after]: [Side, Side], view: View): boolean {
  const pastCorners = (reach: number) => [
    overrun(before, range(before.to + CLEARANCE, before.to + reach), view),
    overrun(after, range(after.from - reach + 1, after.from - CLEARANCE + 1), view),
  ];
  if (isLetterhead(side, pastCorners(THINNEST_LETTERHEAD), view.colour)) return true;

  const paperBeyond = hasPaperBeyond(side, view.erased);
  if (paperBeyond && isDarkBeside([before, after], view.erased)) return true;

  const signs = [
    paperBeyond,
    side.support < PATCHY,
    ...pastCorners(FAR).map((past) => edgeCarriesOn(past, view.erased)),
  ];
  return signs.filter(Boolean).length >= signsNeeded(side, view);
}

/** The more there is to lose beyond a side, the less it takes. A thin strip may hide print. */
function signsNeeded(side: Side, view: View): number {
  if (hasPrintBeyond(side, view)) return 1;
  const room = pointsBeyond(side, (side.from + side.to) / 2, FAR, view.erased).length;
  if (room > NEARBY - CLEARANCE) return 3;
  return room > 0 && side.support < PATCHY ? 1 : 2;
}

function hasPrintBeyond(side: Side, { printed, erased }: View): boolean {
  const printShare = (at: number) => {
    const shadedPaper = DEEPEST_SHADE * paperBrightness(side, at, erased);
    return shareOf(pointsBeyond(side, at, FAR, erased), (point) => {
      const ground = brightnessAt(erased, point);
      return ground >= shadedPaper && brightnessAt(printed, point) < PALEST_PRINT * ground;
    });
  };
  return mean(positionsAlong(side).map(printShare)) >= FEW_WORDS;
}

/** Past an unbroken side, paper that lies further off than a bold rule is thick is another sheet. */
function hasPaperBeyond(side: Side, erased: Plane): boolean {
  const depth = side.support >= UNBROKEN ? NEARBY : FAR;
  const seesPaper = (at: number) => {
    const least = STILL_PAPER * paperBrightness(side, at, erased);
    return pointsBeyond(side, at, depth, erased).some(
      (point) => brightnessAt(erased, point) >= least,
    );
  };
  return shareOf(positionsAlong(side), seesPaper) >= 2 / 3;
}

/** On a dark desk, whatever is as bright as paper is paper. */
function isDarkBeside(sides: Side[], erased: Plane): boolean {
  const deskShare = (side: Side, at: number) =>
    brightnessAt(erased, straddle(side, at).outside) / paperBrightness(side, at, erased);
  const shares = sides.flatMap((side) => positionsAlong(side).map((at) => deskShare(side, at)));
  return median(shares) < DARK_DESK;
}

/** A side's line where it runs on past a corner. */
type Overrun = { side: Side; straddles: Straddle[] };

function overrun(side: Side, positions: number[], view: View): Overrun {
  const inView = positions.filter((at) => isInView(view.erased, pointAt(side.track, at)));
  return { side, straddles: inView.map((at) => straddle(side, at)) };
}

/** Whether a side's step in brightness is still there past its corner, if only in shadow. */
function edgeCarriesOn({ side, straddles }: Overrun, erased: Plane): boolean {
  const stepAt = ({ inside, outside }: Straddle) =>
    brightnessAt(erased, inside) - brightnessAt(erased, outside);
  const usual = median(positionsAlong(side).map((at) => stepAt(straddle(side, at))));
  const isAlike = (step: number) => Math.abs(step) >= FAINT_STEP && step / usual >= DEEPEST_SHADE;
  const alike = straddles.map(stepAt).filter(isAlike);
  return alike.length >= Math.max(straddles.length / 2, SHORTEST_EDGE);
}

/** A band printed right across the sheet: one colour from corner to corner, and not the desk's. */
function isLetterhead(side: Side, overruns: Overrun[], photo: Thumbnail): boolean {
  if (overruns.some(({ straddles }) => straddles.length === 0)) return false;
  const straddles = overruns.flatMap((past) => past.straddles);
  const band = colourAt(photo, straddles[0]!.inside);
  const unlikeBand = (point: Point) =>
    Math.max(...colourAt(photo, point).map((value, channel) => Math.abs(value - band[channel]!)));
  const standsOut = ({ inside, outside }: Straddle) =>
    unlikeBand(inside) < SAME_COLOUR && unlikeBand(outside) >= SAME_COLOUR;
  const isBand = (at: number) => unlikeBand(straddle(side, at).outside) < SAME_COLOUR;
  return shareOf(straddles, standsOut) >= 4 / 5 && shareOf(positionsAlong(side), isBand) >= 1 / 2;
}
