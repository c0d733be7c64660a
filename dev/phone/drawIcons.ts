/** Draws every picture in assets/ from logo.svg. Run with `npm run icons`. */
import { readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { launchOptions } from '../chromium';

interface Picture {
  file: string;
  size: number;
  /** The logo's share of the picture's width. */
  scale: number;
  /** Drawn under the logo, on a square of 100 by 100. */
  ground?: string;
  /** Android tints these itself, and reads only their outline. */
  silhouette?: boolean;
}

const whiteTile = (radius: number) => `<rect width="100" height="100" rx="${radius}" fill="#FFF"/>`;

/** A launcher may crop an adaptive icon to a circle of 61% of its width. */
const ADAPTIVE_SCALE = 0.5;

const PICTURES: Picture[] = [
  { file: 'logo.png', size: 384, scale: 1 },
  { file: 'icon.png', size: 1024, scale: 0.76, ground: whiteTile(0) },
  { file: 'splash.png', size: 512, scale: 0.64, ground: whiteTile(27) },
  { file: 'icon-adaptive.png', size: 1024, scale: ADAPTIVE_SCALE },
  { file: 'icon-monochrome.png', size: 1024, scale: ADAPTIVE_SCALE, silhouette: true },
  { file: 'icon-notification.png', size: 96, scale: 1, silhouette: true },
];

const asSilhouette = (logo: string) => `
  <style>.note, .pin { fill: #FFF } .ring { fill: #000 } .seven { stroke: #000 }</style>
  <mask id="logo">${logo}</mask>
  <g mask="url(#logo)">${whiteTile(0)}</g>`;

function pageFor(logo: string, { scale, ground = '', silhouette }: Picture): string {
  const margin = (100 - 100 * scale) / 2;
  const placed = `<g transform="translate(${margin} ${margin}) scale(${scale})">${logo}</g>`;
  const drawing = silhouette ? asSilhouette(placed) : placed;
  return `<body style="margin: 0"><svg viewBox="0 0 100 100">${ground}${drawing}</svg></body>`;
}

async function drawIcons(): Promise<void> {
  const logo = await readFile('assets/logo.svg', 'utf8');
  const browser = await chromium.launch(launchOptions());
  for (const picture of PICTURES) {
    const page = await browser.newPage({ viewport: { width: picture.size, height: picture.size } });
    await page.setContent(pageFor(logo, picture));
    await page.screenshot({ path: `assets/${picture.file}`, omitBackground: true });
  }
  await browser.close();
}

drawIcons();
