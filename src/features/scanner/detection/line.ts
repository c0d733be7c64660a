import type { Point } from './corners';
import { mean } from './numbers';

/** An endless line through a point, with the direction in which it runs as a unit step. */
export type Line = Point & { dx: number; dy: number };

export function reversed({ x, y, dx, dy }: Line): Line {
  return { x, y, dx: -dx, dy: -dy };
}

/** How far along the line the point lies. */
export function along(line: Line, point: Point): number {
  return (point.x - line.x) * line.dx + (point.y - line.y) * line.dy;
}

/** How far to the right of the line the point lies. */
export function offsetOf(line: Line, point: Point): number {
  return (point.y - line.y) * line.dx - (point.x - line.x) * line.dy;
}

export function shifted(line: Line, offset: number): Line {
  return { ...pointAt(line, 0, offset), dx: line.dx, dy: line.dy };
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

/** The line that passes closest to all the points (least squares), running the same way as `like`. */
export function fitLine(points: Point[], like: Line): Line {
  const x = mean(points.map((point) => point.x));
  const y = mean(points.map((point) => point.y));
  let wide = 0;
  let slanted = 0;
  for (const point of points) {
    const dx = point.x - x;
    const dy = point.y - y;
    wide += dx * dx - dy * dy;
    slanted += 2 * dx * dy;
  }
  const angle = Math.atan2(slanted, wide) / 2;
  const line = { x, y, dx: Math.cos(angle), dy: Math.sin(angle) };
  return line.dx * like.dx + line.dy * like.dy < 0 ? reversed(line) : line;
}
