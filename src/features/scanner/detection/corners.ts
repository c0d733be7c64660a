export type Point = { x: number; y: number };

export type Size = { width: number; height: number };

/** Clockwise from the top left. Outside the image code, each runs from 0 to 1 across the photo. */
export type Corners = [Point, Point, Point, Point];

export const WHOLE_PHOTO: Corners = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

export function mapCorners([a, b, c, d]: Corners, move: (corner: Point) => Point): Corners {
  return [move(a), move(b), move(c), move(d)];
}

export function distance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Twice the area of the triangle: positive when the path through the points turns clockwise. */
export function turn(from: Point, via: Point, to: Point): number {
  return (via.x - from.x) * (to.y - via.y) - (via.y - from.y) * (to.x - via.x);
}

/** Below this a corner is as good as flat, and straightening would smear it across the page. */
const SLIGHTEST_TURN = 0.005;

/** Whether the corners can outline a page: clockwise, with none crossed, dented or merged. */
export function isConvex([a, b, c, d]: Corners): boolean {
  return Math.min(turn(a, b, c), turn(b, c, d), turn(c, d, a), turn(d, a, b)) > SLIGHTEST_TURN;
}

export function area([a, b, c, d]: Corners): number {
  return (turn(a, b, c) + turn(c, d, a)) / 2;
}

/** The same outline, listed from the corner that is top left after turning it clockwise. */
export function rotateCorners(corners: Corners, quarterTurns: number): Corners {
  const [a, b, c, d] = corners;
  return quarterTurns % 4 === 0 ? corners : rotateCorners([d, a, b, c], quarterTurns - 1);
}
