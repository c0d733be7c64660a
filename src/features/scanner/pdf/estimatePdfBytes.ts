import type { ReadyPage } from '../../../store/scan';
import { area } from '../detection/corners';
import { PRINT_LIMITS } from '../imaging/drawPage';

/** A JPEG of a page grows more slowly than its number of pixels: by about this power of it. */
const GROWTH = 0.75;

function estimatePageBytes({ photo, edits, preview }: ReadyPage): number {
  const pixelsInPhoto = area(edits.corners) * photo.width * photo.height;
  const timesInPhoto = pixelsInPhoto / (preview.width * preview.height);
  const timesAtMost = (PRINT_LIMITS.longestSide / Math.max(preview.width, preview.height)) ** 2;
  const timesThePixels = Math.min(timesInPhoto, timesAtMost);
  return Math.min(preview.sizeBytes * timesThePixels ** GROWTH, PRINT_LIMITS.maxBytes);
}

/** Judged from the previews, since pages are drawn at full size only when the PDF is made. */
export function estimatePdfBytes(pages: ReadyPage[]): number {
  return pages.reduce((sum, page) => sum + estimatePageBytes(page), 0);
}
