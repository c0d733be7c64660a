import type { Point, Size } from '../detection/corners';
import { pointAt, type Line } from '../detection/line';
import { range } from '../detection/numbers';
import { colourAt, type Thumbnail } from '../detection/plane';

type Box = Point & Size;

/** As shares of the page's longer side. No word is this long without a gap. */
const THICKEST = 0.025;
const SHORTEST = 0.06;
/** As a share of the blank sheet's brightness. */
const STILL_PAPER = 0.84;
/** In pixels: a sliver's blurred rim goes with it. */
const FRINGE = 2;

/**
 * Paper curls, so a straight cut leaves thin wedges of desk along the page's edges. Returns boxes
 * that cover them. `blank` is a smaller picture of the page with nothing on it.
 */
export function findSlivers(page: Thumbnail, blank: Thumbnail): Box[] {
  const { width, height } = page;
  return [
    ...sliversAlong({ x: 0, y: 0, dx: 1, dy: 0 }, width, page, blank),
    ...sliversAlong({ x: width - 1, y: 0, dx: 0, dy: 1 }, height, page, blank),
    ...sliversAlong({ x: width - 1, y: height - 1, dx: -1, dy: 0 }, width, page, blank),
    ...sliversAlong({ x: 0, y: height - 1, dx: 0, dy: -1 }, height, page, blank),
  ];
}

function sliversAlong(edge: Line, length: number, page: Thumbnail, blank: Thumbnail): Box[] {
  const longerSide = Math.max(page.width, page.height);
  const depths = range(0, THICKEST * longerSide);
  const runs: Box[][] = [[]];
  for (const at of range(0, length)) {
    const paperStarts = depths.find((depth) => isPaper(pointAt(edge, at, depth), page, blank));
    if (paperStarts) {
      const cover = boxAround(
        pointAt(edge, at - FRINGE),
        pointAt(edge, at + FRINGE, paperStarts + FRINGE),
      );
      runs.at(-1)!.push(cover);
    } else {
      runs.push([]);
    }
  }
  return runs.filter((run) => run.length >= SHORTEST * longerSide).flat();
}

function isPaper(point: Point, page: Thumbnail, blank: Thumbnail): boolean {
  const scale = blank.width / page.width;
  const paper = colourAt(blank, { x: Math.floor(point.x * scale), y: Math.floor(point.y * scale) });
  return colourAt(page, point).every((value, channel) => value >= STILL_PAPER * paper[channel]!);
}

function boxAround(a: Point, b: Point): Box {
  return {
    x: Math.min(a.x, b.x),
    y: Math.min(a.y, b.y),
    width: Math.abs(a.x - b.x) + 1,
    height: Math.abs(a.y - b.y) + 1,
  };
}
