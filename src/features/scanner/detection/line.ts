import type { Point } from './corners';

/** An endless line through a point, with the direction in which it runs as a unit step. */
export type Line = Point & { dx: number; dy: number };

export function reversed({ x, y, dx, dy }: Line): Line {
  return { x, y, dx: -dx, dy: -dy };
}

/** How far along the line the point lies. */
export function along(line: Line, point: Point): number {
  return (point.x - line.x) * line.dx + (point.y - line.y) * line.dy;
}

/** The point that lies `position` along the line and `offset` to its right. */
export function pointAt(line: Line, position: number, offset = 0): Point {
  return {
    x: line.x + position * line.dx - offset * line.dy,
    y: line.y + position * line.dy + offset * line.dx,
  };
}

/** The sine of the angle between two lines: 1 for a square turn to the right. */
export function rightTurn(from: Line, to: Line): number {
  return from.dx * to.dy - from.dy * to.dx;
}

export function crossing(a: Line, b: Line): Point {
  return pointAt(a, ((b.x - a.x) * b.dy - (b.y - a.y) * b.dx) / rightTurn(a, b));
}

/** The line that passes closest to all the points (least squares). */
export function fitLine(points: Point[]): Line {
  const x = points.reduce((sum, point) => sum + point.x, 0) / points.length;
  const y = points.reduce((sum, point) => sum + point.y, 0) / points.length;
  let wide = 0;
  let slanted = 0;
  for (const point of points) {
    const dx = point.x - x;
    const dy = point.y - y;
    wide += dx * dx - dy * dy;
    slanted += 2 * dx * dy;
  }
  const angle = Math.atan2(slanted, wide) / 2;
  return { x, y, dx: Math.cos(angle), dy: Math.sin(angle) };
}
