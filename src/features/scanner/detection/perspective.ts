import { distance, mapCorners, type Corners, type Size } from './corners';

/** A direction as the camera sees it. `depth` is how fast it leads away from the lens. */
type Axis = { x: number; y: number; depth: number };

/** The focal length of a phone's main camera (26 mm), as a share of the photo's diagonal. */
const USUAL_FOCAL_LENGTH = 0.62;
/** Zoom factors worth trying, from 0.7 to 3.5. */
const ZOOMS = Array.from({ length: 34 }, (_, step) => 1.05 ** (step - 7));
/** How much squarer another zoom must make the sheet before it is believed. */
const ZOOM_DOUBT = 0.02;

/** The 3×3 matrix that takes each point of an upright page of this size to its place in the photo. */
export function pageToPhoto(corners: Corners, { width, height }: Size): number[] {
  const { across, down } = axesOf(corners);
  const [origin] = corners;
  return [
    [across.x / width, down.x / height, origin.x],
    [across.y / width, down.y / height, origin.y],
    [across.depth / width, down.depth / height, 1],
  ].flat();
}

/**
 * The sheet's size in its true proportions, large enough to keep all the detail in the photo.
 * The outline's sides alone would not do: a sheet that leans away looks shorter than it is.
 */
export function trueSize(corners: Corners, photo: Size): Size {
  const [a, b, c, d] = corners;
  const widest = Math.max(distance(a, b), distance(d, c));
  const tallest = Math.max(distance(a, d), distance(b, c));
  const { aspect } = trueShape(corners, photo);
  const height = Math.max(tallest, widest / aspect);
  return { width: height * aspect, height };
}

/**
 * Rebuilds the sheet in space for each likely zoom, and trusts the one with the squarest corners.
 * `skew` is the cosine of their angle: near 0 for anything that is really a rectangle.
 */
export function trueShape(
  corners: Corners,
  { width, height }: Size,
): { aspect: number; skew: number } {
  const centred = mapCorners(corners, ({ x, y }) => ({ x: x - width / 2, y: y - height / 2 }));
  const { across, down } = axesOf(centred);
  const guesses = ZOOMS.map((zoom) => {
    const focal = zoom * USUAL_FOCAL_LENGTH * Math.hypot(width, height);
    const sheetWidth = Math.hypot(across.x, across.y, across.depth * focal);
    const sheetHeight = Math.hypot(down.x, down.y, down.depth * focal);
    const overlap = across.x * down.x + across.y * down.y + across.depth * down.depth * focal ** 2;
    const skew = Math.abs(overlap) / (sheetWidth * sheetHeight);
    return {
      aspect: sheetWidth / sheetHeight,
      skew,
      doubt: Math.hypot(skew, ZOOM_DOUBT * Math.log(zoom)),
    };
  });
  return guesses.reduce((best, guess) => (guess.doubt < best.doubt ? guess : best));
}

/** The sheet's top and left edges, from the projection of a unit square onto the corners. */
function axesOf([a, b, c, d]: Corners): { across: Axis; down: Axis } {
  const taper = { x: a.x - b.x + c.x - d.x, y: a.y - b.y + c.y - d.y };
  const right = { x: b.x - c.x, y: b.y - c.y };
  const bottom = { x: d.x - c.x, y: d.y - c.y };
  const spanned = right.x * bottom.y - right.y * bottom.x;
  const acrossDepth = (taper.x * bottom.y - taper.y * bottom.x) / spanned;
  const downDepth = (right.x * taper.y - right.y * taper.x) / spanned;
  return {
    across: {
      x: b.x * (1 + acrossDepth) - a.x,
      y: b.y * (1 + acrossDepth) - a.y,
      depth: acrossDepth,
    },
    down: { x: d.x * (1 + downDepth) - a.x, y: d.y * (1 + downDepth) - a.y, depth: downDepth },
  };
}
