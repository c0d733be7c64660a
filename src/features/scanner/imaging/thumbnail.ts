import { THUMBNAIL_SIDE } from '../detection/detectPage';
import type { Thumbnail } from '../detection/plane';
import { decode, readPixels, resize, sizeOf, withLongestSide } from './images';
import { inStudio, type Engine } from './studio';

/** The small copy of an encoded photo that the detector looks at. */
export function makeThumbnail(engine: Engine, photo: Uint8Array): Thumbnail {
  return inStudio(engine, (studio) => {
    const image = decode(studio, photo);
    const size = withLongestSide(sizeOf(image), THUMBNAIL_SIDE);
    return readPixels(studio, resize(studio, image, size));
  });
}
