import { area } from './corners';
import { pointAt } from './line';
import { mean, median, percentile, range, shareOf } from './numbers';
import type { Outline, Side } from './outlines';
import { trueShape } from './perspective';
import { brightnessAt, type Plane } from './plane';
import { CLEARANCE, NEARBY, paperBrightness, positionsAlong, straddle, type View } from './probes';
import { sheetGoesOn, UNBROKEN } from './sheetGoesOn';

/** Support: the share of a side along which an edge really runs. */
const WEAKEST_SIDE = 0.45;
const WEAKEST_OUTLINE = 0.66;
/** As shares of the photo. A small outline with gaps in it is often only a block of text. */
const SMALLEST_PAGE = 0.1;
const SMALLEST_UNBROKEN_PAGE = 0.05;
/** About ten degrees off square. */
const MOST_SKEW = 0.17;
/** As a share of the brightness of its surroundings. */
const DULLEST_PAPER = 0.7;
const HIGHLIGHT_PERCENTILE = 97;
/** In pixels. A prime, so that the samples do not line up in columns. */
const SAMPLE_SPACING = 97;
/** How much brightness jumps from pixel to pixel along rings, as a share of the paper's. */
const RING_FLICKER = 0.05;
const BINDING_STRETCHES = 16;
/** In pixels. Any slanted edge flickers too, but only in a pixel or two. */
const THINNEST_BINDING = 3;

/** Whether it is safe to crop to this outline. Cutting off text is the worst that we can do. */
export function isWholeSheet(outline: Outline, view: View): boolean {
  return (
    isWellSupported(outline) &&
    isShapedLikePaper(outline, view.brightest) &&
    isBrightLikePaper(outline, view.brightest) &&
    endsOnEverySide(outline, view)
  );
}

function isWellSupported({ sides }: Outline): boolean {
  const supports = sides.map((side) => side.support);
  return Math.min(...supports) >= WEAKEST_SIDE && mean(supports) >= WEAKEST_OUTLINE;
}

function isShapedLikePaper({ corners, sides }: Outline, photo: Plane): boolean {
  const isUnbroken = sides.every((side) => side.support >= UNBROKEN);
  const smallest = isUnbroken ? SMALLEST_UNBROKEN_PAGE : SMALLEST_PAGE;
  const share = area(corners) / (photo.width * photo.height);
  return share >= smallest && trueShape(corners, photo).skew <= MOST_SKEW;
}

/** Phones and printed pictures are rectangles too, but paper is bright in at least one colour. */
function isBrightLikePaper({ sides }: Outline, brightest: Plane): boolean {
  const { values } = brightest;
  const samples = range(0, values.length, SAMPLE_SPACING).map((pixel) => values[pixel]!);
  const least = Math.max(
    DULLEST_PAPER * median(samples),
    percentile(samples, HIGHLIGHT_PERCENTILE) / 2,
  );
  const margins = sides.flatMap((side) =>
    positionsAlong(side).map((at) => ({
      paper: paperBrightness(side, at, brightest),
      beside: brightnessAt(brightest, straddle(side, at).outside),
    })),
  );
  const dim = shareOf(margins, ({ paper }) => paper < least);
  const outshone = shareOf(margins, ({ paper, beside }) => paper < DULLEST_PAPER * beside);
  return dim < 1 / 2 && outshone < 1 / 3;
}

/** In a notebook the paper does go on past one side, as the facing page. */
function endsOnEverySide({ sides }: Outline, view: View): boolean {
  const open = sides.filter((side, index) =>
    sheetGoesOn(side, [sides[(index + 3) % 4]!, sides[(index + 1) % 4]!], view),
  );
  return open.length <= 1 && open.every((side) => isSpiralBinding(side, view));
}

/** Rings flicker between dark and light from one corner to the other. Print stops at a margin. */
function isSpiralBinding(side: Side, { printed, erased }: View): boolean {
  const length = (side.to - side.from - 2 * CLEARANCE) / BINDING_STRETCHES;
  const flicker = (start: number, offset: number) => {
    const value = (at: number) => brightnessAt(printed, pointAt(side.track, at, offset));
    return mean(range(start, start + length - 1).map((at) => Math.abs(value(at + 1) - value(at))));
  };
  return range(0, BINDING_STRETCHES).every((stretch) => {
    const start = side.from + CLEARANCE + stretch * length;
    const least = RING_FLICKER * paperBrightness(side, start + length / 2, erased);
    const flickering = range(-NEARBY, NEARBY).filter((offset) => flicker(start, offset) >= least);
    return flickering.length >= THINNEST_BINDING;
  });
}
