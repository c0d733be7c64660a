import { mapCorners, type Corners, type Size } from '../../detection/corners';
import { drawImage, paintWith, stretched, withLongestSide } from '../images';
import { pageToPhoto, trueSize } from '../../detection/perspective';
import { inStudio, type Engine } from '../studio';
import { project, projectWhole, type Pose } from './camera';
import { fill, seededDice, type Dice, type Easel } from './easel';
import { A4, printSheet, type Decoration, type Sheet } from './printedSheet';
import {
  castShadow,
  clutter,
  corkBoard,
  folder,
  neighbouringNotice,
  paleDesk,
  pins,
  roomLight,
  thumb,
  tiledFloor,
  woodenDesk,
  type Prop,
} from './props';

type Setting = Pose & Sheet & { under: Prop[]; over: Prop[]; inView: 'whole' | 'part' | 'none' };

const DECORATIONS: Decoration[] = ['none', 'frame', 'boldTable', 'banner'];

/** How each kind of scene differs from a white sheet lying on a wooden desk. */
const KINDS = {
  'on a desk': () => ({}),
  'among clutter': () => ({ under: [woodenDesk, clutter] }),
  'on a tiled floor': () => ({ under: [tiledFloor] }),
  'on a folder': () => ({ under: [woodenDesk, folder] }),
  tilted: (dice) => ({
    spin: dice.between(-35, 35),
    lean: dice.between(20, 42),
    swing: dice.between(-15, 15),
  }),
  'held in a hand': (dice) => ({ swing: dice.between(-20, 20), over: [thumb] }),
  'of coloured paper': (dice) => ({
    paper: dice.oneOf(['#f5e463', '#f4a9c0', '#9fd0f0', '#a9e0a0', '#f7a440']),
    under: [dice.oneOf([woodenDesk, paleDesk])],
  }),
  'on a pale desk': () => ({ under: [paleDesk] }),
  'pinned to a board': (dice) => ({
    range: dice.between(1.1, 1.5),
    under: [corkBoard, neighbouringNotice],
    over: [pins],
  }),
  'under a shadow': () => ({ over: [castShadow] }),
  'with a bold frame': (dice) => ({
    decoration: 'frame',
    under: [dice.oneOf([woodenDesk, paleDesk])],
  }),
  'with a bold table': (dice) => ({
    decoration: 'boldTable',
    under: [dice.oneOf([woodenDesk, paleDesk])],
  }),
  'with a dark banner': () => ({ decoration: 'banner' }),
  'with a dark letterhead': (dice) => ({
    decoration: 'letterhead',
    under: [dice.oneOf([woodenDesk, paleDesk])],
  }),
  'running off the photo': (dice) => ({
    inView: 'part',
    decoration: dice.oneOf(DECORATIONS),
    over: dice.oneOf([[], [castShadow]]),
    range: dice.between(0.82, 0.95),
    shift: dice.oneOf([
      { x: 0, y: 0.28 },
      { x: 0, y: -0.28 },
      { x: 0.26, y: 0 },
      { x: -0.24, y: 0.24 },
    ]),
  }),
  'filling the photo': (dice) => ({
    inView: 'part',
    decoration: dice.oneOf(DECORATIONS),
    range: dice.between(0.62, 0.7),
  }),
  'missing from the photo': (dice) => ({
    inView: 'none',
    under: [dice.oneOf([woodenDesk, paleDesk, corkBoard]), clutter],
    over: [castShadow],
  }),
} satisfies Record<string, (dice: Dice) => Partial<Setting>>;

type SceneKind = keyof typeof KINDS;

export const SCENE_KINDS = Object.keys(KINDS) as SceneKind[];

/** The corners run from 0 to 1. They are null when no whole sheet is in view. */
export type Scene = { photo: Uint8Array; corners: Corners | null };

/** Draws a JPEG of a printed sheet. The same kind and seed always give the same picture. */
export function drawScene(engine: Engine, kind: SceneKind, seed: number, height = 640): Scene {
  const dice = seededDice(`${kind} ${seed}`);
  const setting: Setting = { ...usualSetting(dice), ...KINDS[kind](dice) };
  const size = { width: height * 0.75, height };
  const place = setting.inView === 'whole' ? projectWhole : project;
  const inPixels = place(A4, setting, size);

  const photo = inStudio(engine, (studio) => {
    const image = drawImage(studio, size, (canvas) => {
      const easel = { ...studio, ...size, canvas, dice };
      for (const prop of setting.under) prop(easel, inPixels);
      if (setting.inView !== 'none') laySheet(easel, setting, inPixels);
      for (const prop of [...setting.over, roomLight]) prop(easel, inPixels);
    });
    return image.encodeToBytes(engine.ImageFormat.JPEG, 85);
  });
  const corners = mapCorners(inPixels, ({ x, y }) => ({ x: x / size.width, y: y / size.height }));
  return { photo, corners: setting.inView === 'whole' ? corners : null };
}

function usualSetting(dice: Dice): Setting {
  return {
    spin: dice.between(-6, 6),
    lean: dice.between(-4, 12),
    swing: dice.between(-6, 6),
    range: dice.between(0.85, 1.3),
    shift: { x: dice.between(-0.04, 0.04), y: dice.between(-0.04, 0.04) },
    focalLength: dice.between(0.56, 0.68),
    paper: '#f6f6f4',
    decoration: 'none',
    under: [woodenDesk],
    over: [],
    inView: 'whole',
  };
}

function laySheet(easel: Easel, sheet: Sheet, corners: Corners) {
  const size: Size = withLongestSide(A4, trueSize(corners, easel).height * 1.2);
  const printed = drawImage(easel, size, (canvas) => {
    canvas.scale(size.width / A4.width, size.height / A4.height);
    printSheet({ ...easel, ...A4, canvas }, sheet);
  });
  easel.canvas.save();
  easel.canvas.concat(pageToPhoto(corners, A4));
  easel.canvas.drawRect({ x: 2, y: 3, ...A4 }, fill(easel, '#00000028'));
  easel.canvas.drawRect({ x: 0, y: 0, ...A4 }, paintWith(easel, stretched(easel, printed, A4)));
  easel.canvas.restore();
}
