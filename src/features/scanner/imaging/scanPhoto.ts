import type { SkImage } from '@shopify/react-native-skia';

import { detectPage } from '../detection/detectPage';
import { drawPage, GRID_LIMITS, type PageEdits, type RenderedPage } from './drawPage';
import type { Studio } from './studio';
import { makeThumbnail } from './thumbnail';

/** When it is not sure where the sheet is, the edits keep the whole photo. */
export type FoundPage = { sure: boolean; edits: PageEdits; preview: RenderedPage };

/** All that a new photo needs is one job, since decoding it is the slowest step. */
export function scanPhoto(studio: Studio, photo: SkImage): FoundPage {
  const { corners, sure } = detectPage(makeThumbnail(studio, photo));
  const edits: PageEdits = { corners, quarterTurns: 0, finish: 'document' };
  return { sure, edits, preview: drawPage(studio, photo, edits, GRID_LIMITS) };
}
