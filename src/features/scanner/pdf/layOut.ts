import { A4, type PaperSize } from '../../../shared/device/media';
import type { Size } from '../detection/corners';

/** `uri` is a data URI, because the printer's web view cannot read the app's files. */
export type Sheet = Size & { uri: string };

const A4_LANDSCAPE: PaperSize = { width: A4.height, height: A4.width };

/** In points. A box exactly as high as the paper can round up, and spill onto a blank sheet. */
const SPARE_HEIGHT = 3;

function paperFor(sheets: Sheet[]): PaperSize {
  const wide = sheets.filter(({ width, height }) => width > height);
  return wide.length > sheets.length / 2 ? A4_LANDSCAPE : A4;
}

/**
 * One picture on each sheet, whole and unstretched. Its box is sized from the paper's width, so
 * it does not depend on how long a printer takes a millimetre or a `vh` to be.
 */
export function layOut(sheets: Sheet[]): { html: string; paper: PaperSize } {
  const paper = paperFor(sheets);
  const html = `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<style>
  @page { margin: 0; }
  html, body { margin: 0; }
  img {
    display: block;
    width: 100%;
    aspect-ratio: ${paper.width} / ${paper.height - SPARE_HEIGHT};
    object-fit: contain;
    overflow: hidden;
    page-break-inside: avoid;
  }
  img + img { page-break-before: always; }
</style>
</head>
<body>${sheets.map(({ uri }) => `<img src="${uri}">`).join('')}</body>
</html>`;
  return { html, paper };
}
