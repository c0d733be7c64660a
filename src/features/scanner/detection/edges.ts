import type { Size } from './corners';
import type { Plane } from './plane';

export type Edges = Size & {
  /** The index of every pixel that lies on an edge. */
  pixels: number[];
  /** For each pixel, the step in brightness across its edge, or 0 where there is none. */
  contrast: Float32Array;
  /** For each pixel on an edge, the direction of its brighter side, in radians. */
  facing: Float32Array;
};

/** Low enough for white paper on a pale desk; a thumbnail has next to no sensor noise. */
const FAINTEST_EDGE = 4;

/** Finds where brightness changes fastest, as trails one pixel wide. */
export function findEdges({ width, height, values }: Plane): Edges {
  const steps = new Float32Array(values.length);
  const across = new Uint16Array(values.length);
  const facing = new Float32Array(values.length);
  const sloping: number[] = [];

  for (let y = 1; y < height - 1; y++) {
    const rowEnd = (y + 1) * width - 1;
    for (let pixel = y * width + 1; pixel < rowEnd; pixel++) {
      const above = pixel - width;
      const below = pixel + width;
      const rightward = values[pixel + 1]! - values[pixel - 1]!;
      const downward = values[below]! - values[above]!;
      if (rightward * rightward + downward * downward < FAINTEST_EDGE * FAINTEST_EDGE) continue;

      // Scharr's filter: adding the diagonals steadies the direction.
      const downRight = values[below + 1]! - values[above - 1]!;
      const downLeft = values[below - 1]! - values[above + 1]!;
      const dx = 10 * rightward + 3 * (downRight - downLeft);
      const dy = 10 * downward + 3 * (downRight + downLeft);
      steps[pixel] = Math.sqrt(dx * dx + dy * dy) / 16;
      across[pixel] = dx * dx > dy * dy ? 1 : width;
      facing[pixel] = Math.atan2(dy, dx);
      sloping.push(pixel);
    }
  }

  // An edge is blurred over several pixels. Only the steepest of them is kept.
  const pixels = sloping.filter((pixel) => {
    const step = steps[pixel]!;
    return step > steps[pixel - across[pixel]!]! && step >= steps[pixel + across[pixel]!]!;
  });
  const contrast = new Float32Array(values.length);
  for (const pixel of pixels) contrast[pixel] = steps[pixel]!;
  return { width, height, pixels, contrast, facing };
}
