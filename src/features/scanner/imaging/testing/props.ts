import type { Corners } from '../../detection/corners';
import { pageToPhoto } from '../../detection/perspective';
import { drawImage, paintWith, stretched } from '../images';
import { fill, pen, type Easel } from './easel';

/** Something in a scene besides the sheet, whose corners it is given in pixels. */
export type Prop = (easel: Easel, sheet: Corners) => void;

export const woodenDesk: Prop = (easel) => {
  const { canvas, dice, width, height } = easel;
  canvas.drawPaint(fill(easel, dice.oneOf(['#8a5a33', '#b98a55', '#4a3426', '#5d6166'])));
  const slant = dice.between(-0.2, 0.2) * height;
  for (let grain = 0; grain < 40; grain++) {
    const y = dice.between(-0.2, 1.2) * height;
    const streak = pen(
      easel,
      dice.oneOf(['#00000016', '#ffffff12']),
      dice.between(0, 0.015) * width,
    );
    canvas.drawLine(0, y, width, y + slant, streak);
  }
};

export const paleDesk: Prop = (easel) => {
  easel.canvas.drawPaint(fill(easel, easel.dice.oneOf(['#e6e3da', '#e2e4e6', '#efeadc', '#eee'])));
};

export const corkBoard: Prop = (easel) => {
  const { canvas, dice, width, height } = easel;
  canvas.drawPaint(fill(easel, dice.oneOf(['#b48a58', '#2f5d46', '#7a2430'])));
  for (let speck = 0; speck < 300; speck++) {
    const paint = fill(easel, dice.oneOf(['#00000030', '#ffffff30']));
    canvas.drawCircle(dice.between(0, width), dice.between(0, height), width / 200, paint);
  }
  const rim = { x: 0, y: height * 0.02, width: width * 2, height: height * 0.96 };
  canvas.drawRect(rim, pen(easel, '#c9ccd0', width / 30));
};

export const neighbouringNotice: Prop = (easel, [, topRight, bottomRight]) => {
  const { dice, width, height } = easel;
  const x = Math.max(topRight.x, bottomRight.x) + width * dice.between(0.02, 0.06);
  const notice = { x, y: height * dice.between(0.05, 0.4), width, height: height / 2 };
  easel.canvas.drawRect(notice, fill(easel, dice.oneOf(['#f2f2ee', '#f3e68c'])));
  for (let y = notice.y + height / 20; y < notice.y + height * 0.45; y += height / 50) {
    easel.canvas.drawLine(x + width / 20, y, width, y, pen(easel, '#333', height / 500));
  }
};

export const tiledFloor: Prop = (easel) => {
  const { canvas, dice, width, height } = easel;
  canvas.drawPaint(fill(easel, dice.oneOf(['#b9b2a4', '#8d9096', '#a5603f', '#cfc8bb'])));
  const grout = pen(easel, dice.oneOf(['#55504a', '#e4e0d8']), width / 90);
  const tile = width * dice.between(0.3, 0.8);
  canvas.save();
  canvas.rotate(dice.between(-12, 12), width / 2, height / 2);
  for (let at = dice.between(-tile, 0); at < height * 1.2; at += tile) {
    canvas.drawLine(at, -height, at, 2 * height, grout);
    canvas.drawLine(-width, at, 2 * width, at, grout);
  }
  canvas.restore();
};

export const folder: Prop = (easel, sheet) => {
  const { canvas, dice } = easel;
  canvas.save();
  canvas.concat(pageToPhoto(sheet, { width: 100, height: 100 }));
  const cover = { x: dice.between(-14, -4), y: dice.between(-12, -3), width: 118, height: 115 };
  canvas.drawRect(cover, fill(easel, dice.oneOf(['#20242c', '#d9c08c', '#3d6fb4', '#9fb59a'])));
  canvas.restore();
};

export const pins: Prop = (easel, [topLeft, topRight]) => {
  const radius = easel.width / 80;
  const red = fill(easel, '#d22');
  easel.canvas.drawCircle(topLeft.x + 2 * radius, topLeft.y + radius, radius, red);
  easel.canvas.drawCircle(topRight.x - 2 * radius, topRight.y + radius, radius, red);
};

export const clutter: Prop = (easel) => {
  const { canvas, dice, width, height } = easel;
  const laptop = { x: width * dice.between(-0.6, 0.6), y: 0, width, height: height / 8 };
  canvas.drawRect(laptop, fill(easel, dice.oneOf(['#24262b', '#b9bcc2'])));
  const phone = { x: width * 0.04, y: height * 0.55, width: width * 0.24, height: height * 0.38 };
  canvas.drawRect(phone, fill(easel, '#15161a'));
  canvas.drawCircle(width * 0.9, height * dice.between(0.2, 0.9), width / 9, fill(easel, '#eee'));
  const pencil = pen(easel, '#e0b020', width / 50);
  canvas.drawLine(width * dice.between(0.4, 1), height * 0.6, width * 0.8, height, pencil);
};

export const thumb: Prop = (easel, [topLeft, , , bottomLeft]) => {
  const { dice, width } = easel;
  const down = dice.between(0.4, 0.97);
  const x = topLeft.x + (bottomLeft.x - topLeft.x) * down;
  const y = topLeft.y + (bottomLeft.y - topLeft.y) * down;
  const skin = fill(easel, dice.oneOf(['#e2b090', '#a9714b', '#5f3d28']));
  easel.canvas.drawCircle(x - width * 0.16, y + width * 0.05, width * 0.16, skin);
  const tip = { x: x - width * 0.14, y: y - width * 0.05, width: width * 0.2, height: width * 0.1 };
  easel.canvas.drawOval(tip, skin);
};

/** The straight-sided shadow of an arm or a phone, reaching in from the edge of the photo. */
export const castShadow: Prop = (easel) => {
  const { canvas, dice, width, height } = easel;
  const shade = `rgba(8, 8, 24, ${dice.between(0.3, 0.55).toFixed(2)})`;
  const paint = fill(easel, shade, width * dice.between(0.006, 0.025));
  const corner = { x: width * dice.between(-0.5, 0.5), y: height * dice.between(0.5, 0.7) };
  canvas.save();
  canvas.rotate(dice.between(-35, 35), width / 2, height / 2);
  canvas.drawRect({ ...corner, width: width * 2, height }, paint);
  canvas.restore();
};

/** Indoor light: warm or cool, and dimmer towards one end. */
export const roomLight: Prop = (easel) => {
  const [top, bottom] = easel.dice.oneOf<[string, string]>([
    ['#fff6e4', '#c4b79f'],
    ['#f2f6ff', '#b4bac8'],
    ['#cfcfcf', '#ffffff'],
  ]);
  const tints = drawImage(easel, { width: 1, height: 2 }, (canvas) => {
    canvas.drawPaint(fill(easel, top));
    canvas.drawRect({ x: 0, y: 1, width: 1, height: 1 }, fill(easel, bottom));
  });
  const gradient = paintWith(easel, stretched(easel, tints, easel));
  gradient.setBlendMode(easel.BlendMode.Multiply);
  easel.canvas.drawPaint(gradient);
};
