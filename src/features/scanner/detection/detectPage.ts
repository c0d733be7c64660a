import { mapCorners, WHOLE_PHOTO, type Corners, type Size } from './corners';
import { findEdges } from './edges';
import { crossing, offsetOf, rightTurn, shifted } from './line';
import { clamp } from './numbers';
import { findOutlines, type Outline } from './outlines';
import { erasePrint, toPlane, type Plane, type Thumbnail } from './plane';
import type { View } from './probes';
import { layTracks } from './tracks';
import { voteForLines } from './voteForLines';
import { isWholeSheet } from './wholeSheet';

/** The longer side of the thumbnail that the detector's distances are chosen for. */
export const THUMBNAIL_SIDE = 256;

/** When it is not sure, the corners are those of the whole photo. */
export type Detection = { corners: Corners; sure: boolean };

const OUTLINES_TRIED = 4;
/** In pixels: how far one outline may poke out of another, and still count as inside it. */
const LEEWAY = 4;
/** The sine of about four degrees. */
const MOST_SLANT = 0.07;
/** In pixels: about a millimetre comes off each side, and with it the last of the desk. */
const TRIM = 0.75;

/**
 * White paper stands out best in each pixel's darkest colour, since almost nothing else is bright
 * in all three. Coloured paper gets a second try, in the brightest.
 */
export function detectPage(thumbnail: Thumbnail): Detection {
  const darkest = toPlane(thumbnail, Math.min);
  const brightest = toPlane(thumbnail, Math.max);
  const lookIn = (printed: Plane) =>
    findSheet({ colour: thumbnail, brightest, printed, erased: erasePrint(printed) });

  const sheet = lookIn(darkest) ?? lookIn(brightest);
  if (!sheet) return { corners: WHOLE_PHOTO, sure: false };
  return { corners: toShares(trimmedCorners(sheet), thumbnail), sure: true };
}

function findSheet(view: View): Outline | undefined {
  const edges = findEdges(view.erased);
  const tracks = layTracks(voteForLines(edges), edges);
  const outlines = findOutlines(tracks, edges);
  const [best] = outlines;
  if (!best) return undefined;

  // If the best outline is only part of a sheet, the sheet is one of those around it.
  return outlines
    .filter((outline) => encloses(outline, best.corners) && isParallel(outline, best))
    .slice(0, OUTLINES_TRIED)
    .find((outline) => isWholeSheet(outline, view));
}

function encloses({ sides }: Outline, corners: Corners): boolean {
  return sides.every(({ track }) => corners.every((corner) => offsetOf(track, corner) > -LEEWAY));
}

function isParallel(a: Outline, b: Outline): boolean {
  const slants = a.sides.map(({ track }, index) => rightTurn(track, b.sides[index]!.track));
  return slants.every((slant) => Math.abs(slant) < MOST_SLANT);
}

function trimmedCorners({ sides }: Outline): Corners {
  const line = (index: number) => shifted(sides[index]!.track, TRIM);
  const [top, right, bottom, left] = [line(0), line(1), line(2), line(3)];
  return [
    crossing(left, top),
    crossing(top, right),
    crossing(right, bottom),
    crossing(bottom, left),
  ];
}

/** A pixel's coordinates name its middle, hence the half. */
function toShares(corners: Corners, { width, height }: Size): Corners {
  return mapCorners(corners, ({ x, y }) => ({
    x: clamp((x + 0.5) / width, 0, 1),
    y: clamp((y + 0.5) / height, 0, 1),
  }));
}
