import * as skia from '@shopify/react-native-skia';

import { range } from '../../detection/numbers';
import { colourAt } from '../../detection/plane';
import { decode, drawImage, readPixels } from '../images';
import { inStudio } from '../studio';
import { fill } from './easel';

/** A PNG of one colour, with boxes of others on it. */
export function plainPhoto(size, ground, boxes = []) {
  return inStudio(skia, (studio) => {
    const image = drawImage(studio, size, (canvas) => {
      canvas.clear(studio.Skia.Color(ground));
      for (const box of boxes) canvas.drawRect(box, fill(studio, box.colour));
    });
    return image.encodeToBytes();
  });
}

/** The pixels in a box of a rendered page. The box is measured as if the page were `fullSize`. */
export function pixelsIn(page, box, fullSize = page) {
  const picture = inStudio(skia, (studio) => readPixels(studio, decode(studio, page.jpeg)));
  return range(box.y, box.y + box.height).flatMap((y) =>
    range(box.x, box.x + box.width).map((x) => {
      const at = { x: (x * page.width) / fullSize.width, y: (y * page.height) / fullSize.height };
      const [red, green, blue] = colourAt(picture, at);
      return { red, green, blue };
    }),
  );
}

export function brightnessIn(page, box, fullSize = page) {
  return pixelsIn(page, box, fullSize).map(({ red, green, blue }) => (red + green + blue) / 3);
}
