import * as skia from '@shopify/react-native-skia';

import { detectPage, type Detection } from '../detection/detectPage';
import { drawPage, type PageEdits, type PageLimits, type RenderedPage } from './drawPage';
import { makeThumbnail } from './thumbnail';

/** Looks for a sheet of paper in an encoded photo. Blocks the JavaScript thread while it works. */
export function findPage(photo: Uint8Array): Detection {
  return detectPage(makeThumbnail(skia, photo));
}

/** Straightens, turns and cleans a page into a JPEG. Blocks the JavaScript thread while it works. */
export function renderPage(photo: Uint8Array, edits: PageEdits, limits: PageLimits): RenderedPage {
  return drawPage(skia, photo, edits, limits);
}
