import { isConvex, type Corners, type Point } from '../detection/corners';

export const CORNER_INDICES = [0, 1, 2, 3] as const;

export type CornerIndex = (typeof CORNER_INDICES)[number];

const onPhoto = (fraction: number) => Math.min(Math.max(fraction, 0), 1);

/** A corner stops at the photo's edge, and stays put rather than cross or dent the outline. */
export function moveCorner(corners: Corners, index: CornerIndex, to: Point): Corners {
  const moved: Corners = [...corners];
  moved[index] = { x: onPhoto(to.x), y: onPhoto(to.y) };
  return isConvex(moved) ? moved : corners;
}
