import { spread, toPlane, type Thumbnail } from '../detection/plane';

/** What the sheet would look like in the same light with nothing printed on it. */
export function imagineBlankSheet(page: Thumbnail): Thumbnail {
  const rgba = new Uint8Array(page.rgba.length).fill(255);
  for (const channel of [0, 1, 2] as const) {
    const plane = toPlane(page, (...colour) => colour[channel]);
    spread(spread(plane, Math.max), Math.max).values.forEach((value, pixel) => {
      rgba[pixel * 4 + channel] = value;
    });
  }
  return { ...page, rgba };
}
