/** The image work that the app calls. Each call blocks the JavaScript thread while it works. */
import * as skia from '@shopify/react-native-skia';

import { drawPage, type PageEdits, type PageLimits, type RenderedPage } from './drawPage';
import { decode } from './images';
import { scanPhoto, type FoundPage } from './scanPhoto';
import { inStudio } from './studio';

/** Looks for a sheet of paper in an encoded photo, and draws it small for the grid. */
export function findPage(photo: Uint8Array): FoundPage {
  return inStudio(skia, (studio) => scanPhoto(studio, decode(studio, photo)));
}

/** Straightens, turns and cleans a page into a JPEG. */
export function renderPage(photo: Uint8Array, edits: PageEdits, limits: PageLimits): RenderedPage {
  return inStudio(skia, (studio) => drawPage(studio, decode(studio, photo), edits, limits));
}
