import { readFileSync } from 'node:fs';

import { fill, pen, type Easel } from './easel';

/** In points. */
export const A4 = { width: 595, height: 842 };

/** Where things are on the sheet, in points. */
export const PARTS = {
  smallPrint: { x: 60, y: 130, width: 475, height: 130 },
  table: { x: 60, y: 290, width: 475, height: 168 },
  shadedRow: { x: 60, y: 346, width: 475, height: 28 },
  picture: { x: 60, y: 490, width: 220, height: 150 },
  besidePicture: { x: 300, y: 490, width: 235, height: 150 },
  stamp: { x: 80, y: 680, width: 80, height: 80 },
  signature: { x: 380, y: 690, width: 130, height: 40 },
};

/** Heavy print whose straight edges could be mistaken for the sheet's own. */
export type Decoration = 'none' | 'frame' | 'boldTable' | 'banner' | 'letterhead';

export type Sheet = { paper: string; decoration: Decoration };

const INK = '#1d1d22';
const ROW_HEIGHT = 28;
const FONT = readFileSync(
  'node_modules/@expo-google-fonts/plus-jakarta-sans/400Regular/PlusJakartaSans_400Regular.ttf',
);
const WORDS = `students of the second year must bring their hall tickets to room 214 by 9:30 on
  Monday and submit laboratory records before 18 March without fail`.split(/\s+/);

type Write = (text: string, x: number, y: number, points: number, colour?: string) => void;

/** A circular with 8-point print, a table with a shaded row, a picture, a stamp and a signature. */
export function printSheet(easel: Easel, { paper, decoration }: Sheet) {
  const { Skia, canvas, keep } = easel;
  const face = keep(Skia.Typeface.MakeFreeTypeFaceFromData(keep(Skia.Data.fromBytes(FONT)))!);
  const write: Write = (text, x, y, points, colour = INK) =>
    canvas.drawText(text, x, y, fill(easel, colour), keep(Skia.Font(face, points)));

  canvas.drawPaint(fill(easel, paper));
  write('Department of Physics: Circular 14', 110, 80, 22);
  printParagraph(easel, write, PARTS.smallPrint);
  printTable(easel, write, decoration === 'boldTable' ? 9 : 0.7);
  printPicture(easel);
  printParagraph(easel, write, PARTS.besidePicture);
  canvas.drawOval(PARTS.stamp, pen(easel, '#c8323c', 3));
  write('APPROVED', 88, 725, 12, '#c8323c');
  sign(easel);
  write('Copy to: all notice boards, the library and the hostel office', 60, 790, 8);

  if (decoration === 'frame') {
    const frame = { x: 34, y: 34, width: 527, height: 774 };
    canvas.drawRect(frame, pen(easel, INK, easel.dice.between(4, 16)));
  }
  if (decoration === 'banner') printBanner(easel, write, easel.dice.oneOf([95, 200, 640]));
  if (decoration === 'letterhead') printBanner(easel, write, 0);
}

function printBanner(easel: Easel, write: Write, y: number) {
  const colour = easel.dice.oneOf(['#22366b', '#a3202c', '#1d6b4a', INK]);
  easel.canvas.drawRect({ x: 0, y, width: A4.width, height: 60 }, fill(easel, colour));
  write('EXAMINATIONS', 170, y + 42, 34, 'white');
}

function printParagraph({ dice }: Easel, write: Write, box: typeof PARTS.smallPrint) {
  for (let y = box.y + 10; y < box.y + box.height; y += 11) {
    const line = Array.from({ length: 30 }, () => dice.oneOf(WORDS)).join(' ');
    write(line.slice(0, box.width / 4.1), box.x, y, 8);
  }
}

function printTable(easel: Easel, write: Write, ruleWidth: number) {
  const { table, shadedRow } = PARTS;
  easel.canvas.drawRect({ ...table, height: ROW_HEIGHT }, fill(easel, '#2050b040'));
  easel.canvas.drawRect(shadedRow, fill(easel, '#00000022'));
  for (let y = table.y; y < table.y + table.height; y += ROW_HEIGHT) {
    easel.canvas.drawRect({ ...table, y, height: ROW_HEIGHT }, pen(easel, INK, ruleWidth / 2));
    write(`PHY ${y}    Thermodynamics, paper II    Room 214    9:30`, table.x + 12, y + 18, 9);
  }
  easel.canvas.drawRect(table, pen(easel, INK, ruleWidth));
}

function printPicture(easel: Easel) {
  const { x, y, width } = PARTS.picture;
  easel.canvas.drawRect(PARTS.picture, fill(easel, '#7fb2dd'));
  easel.canvas.drawCircle(x + 170, y + 40, 22, fill(easel, '#f3d25a'));
  easel.canvas.drawRect({ x, y: y + 100, width, height: 50 }, fill(easel, '#35663a'));
}

function sign(easel: Easel) {
  const { x, y, width, height } = PARTS.signature;
  for (let loop = 0; loop < width - 20; loop += 12) {
    const oval = { x: x + loop, y, width: 20, height: height * easel.dice.between(0.4, 1) };
    easel.canvas.drawOval(oval, pen(easel, '#2a3fb0', 1));
  }
}
