import type { SkImage } from '@shopify/react-native-skia';

import { THUMBNAIL_SIDE } from '../detection/detectPage';
import type { Thumbnail } from '../detection/plane';
import { readPixels, resize, sizeOf, withLongestSide } from './images';
import type { Studio } from './studio';

/** The small copy of a photo that the detector looks at. */
export function makeThumbnail(studio: Studio, photo: SkImage): Thumbnail {
  const size = withLongestSide(sizeOf(photo), THUMBNAIL_SIDE);
  return readPixels(studio, resize(studio, photo, size));
}
