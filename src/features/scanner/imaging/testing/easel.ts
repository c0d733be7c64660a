import { createHash } from 'node:crypto';

import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import type { Size } from '../../detection/corners';
import type { Studio } from '../studio';

/** What each part of a drawn scene is painted with. */
export type Easel = Studio & Size & { canvas: SkCanvas; dice: Dice };

export type Dice = ReturnType<typeof seededDice>;

/** The same seed always throws the same numbers. */
export function seededDice(seed: string) {
  let throws = 0;
  const between = (low: number, high: number) => {
    const hash = createHash('md5').update(`${seed} ${throws++}`).digest();
    return low + (hash.readUInt32BE() / 2 ** 32) * (high - low);
  };
  const oneOf = <T>(options: T[]) => options[Math.floor(between(0, options.length))]!;
  return { between, oneOf };
}

const NORMAL_BLUR = 0;
const STROKE = 1;

export function fill({ Skia, keep }: Studio, colour: string, blur = 0): SkPaint {
  const paint = keep(Skia.Paint());
  paint.setColor(Skia.Color(colour));
  if (blur > 0) paint.setMaskFilter(keep(Skia.MaskFilter.MakeBlur(NORMAL_BLUR, blur, true)));
  return paint;
}

export function pen(studio: Studio, colour: string, width: number): SkPaint {
  const paint = fill(studio, colour);
  paint.setStyle(STROKE);
  paint.setStrokeWidth(width);
  return paint;
}
