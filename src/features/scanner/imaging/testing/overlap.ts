import { turn, type Corners, type Point } from '../../detection/corners';

/** Intersection over union: 1 when the outlines match, 0 when they are apart. */
export function overlap(a: Corners, b: Corners): number {
  const shared = sharedArea(a, b);
  return shared / (areaOf(a) + areaOf(b) - shared);
}

/** The share of the page that a crop leaves out. */
export function shareCutOff(page: Corners, crop: Corners): number {
  return 1 - sharedArea(page, crop) / areaOf(page);
}

function sharedArea(a: Corners, b: Corners): number {
  return areaOf(edgesOf(b).reduce<Point[]>(keepRightOf, a));
}

function keepRightOf(polygon: Point[], [start, end]: [Point, Point]): Point[] {
  return edgesOf(polygon).flatMap(([from, to]) => {
    const fromSide = turn(start, end, from);
    const toSide = turn(start, end, to);
    const kept = fromSide >= 0 ? [from] : [];
    if (fromSide * toSide >= 0) return kept;
    const share = fromSide / (fromSide - toSide);
    return [...kept, { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share }];
  });
}

function areaOf(polygon: Point[]): number {
  const origin = { x: 0, y: 0 };
  return edgesOf(polygon).reduce((sum, [from, to]) => sum + turn(origin, from, to) / 2, 0);
}

function edgesOf(polygon: Point[]): [Point, Point][] {
  return polygon.map((point, index) => [point, polygon[(index + 1) % polygon.length]!]);
}
