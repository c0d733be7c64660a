import type { Point, Size } from '../detection/corners';
import { pointAt, type Line } from '../detection/line';
import { range } from '../detection/numbers';
import { colourAt, type Thumbnail } from '../detection/plane';

type Box = Point & Size;

/** As shares of the page's longer side. No word is this long without a gap. */
const THICKEST = 0.025;
const SHORTEST = 0.06;
const WHITE_ENOUGH = 215;
/** In pixels: a sliver's blurred rim goes with it. */
const FRINGE = 2;

/**
 * Paper curls, so a straight cut leaves thin wedges of desk along the page's edges. Returns boxes
 * that cover them, in an evenly lit page.
 */
export function findSlivers(page: Thumbnail): Box[] {
  const { width, height } = page;
  return [
    ...sliversAlong({ x: 0, y: 0, dx: 1, dy: 0 }, width, page),
    ...sliversAlong({ x: width - 1, y: 0, dx: 0, dy: 1 }, height, page),
    ...sliversAlong({ x: width - 1, y: height - 1, dx: -1, dy: 0 }, width, page),
    ...sliversAlong({ x: 0, y: height - 1, dx: 0, dy: -1 }, height, page),
  ];
}

function sliversAlong(edge: Line, length: number, page: Thumbnail): Box[] {
  const longerSide = Math.max(page.width, page.height);
  const depths = range(0, THICKEST * longerSide);
  const runs: Box[][] = [[]];
  for (const at of range(0, length)) {
    const paperStarts = depths.find((depth) => isWhite(page, pointAt(edge, at, depth)));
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

function isWhite(page: Thumbnail, point: Point): boolean {
  return colourAt(page, point).every((value) => value >= WHITE_ENOUGH);
}

function boxAround(a: Point, b: Point): Box {
  return {
    x: Math.min(a.x, b.x),
    y: Math.min(a.y, b.y),
    width: Math.abs(a.x - b.x) + 1,
    height: Math.abs(a.y - b.y) + 1,
  };
}
