import fc from 'fast-check';

import { project } from '../imaging/testing/camera';
import { trueShape } from './perspective';

const PHOTO = { width: 1800, height: 2400 };

const sheets = fc.constantFrom(
  { width: 210, height: 297 },
  { width: 297, height: 210 },
  { width: 216, height: 279 },
  { width: 80, height: 200 },
);
const poses = fc.record({
  spin: fc.integer({ min: -30, max: 30 }),
  lean: fc.integer({ min: 15, max: 40 }),
  swing: fc.integer({ min: -20, max: 20 }),
  range: fc.constant(1.2),
  shift: fc.constant({ x: 0.05, y: -0.05 }),
  focalLength: fc.constant(0.6),
});

function stretch(sheet, pose) {
  const { aspect } = trueShape(project(sheet, pose, PHOTO), PHOTO);
  return Math.abs(aspect / (sheet.width / sheet.height) - 1);
}

test('a leaning sheet gets its proportions back to within 2%', () => {
  fc.assert(
    fc.property(sheets, poses, (sheet, pose) => {
      expect(stretch(sheet, pose)).toBeLessThan(0.02);
    }),
    { seed: 1 },
  );
});

test('a zoom lens is recognised from the shape of the sheet', () => {
  const pose = {
    spin: 25,
    lean: 35,
    swing: 0,
    range: 2.4,
    shift: { x: 0, y: 0 },
    focalLength: 1.2,
  };

  expect(stretch({ width: 210, height: 297 }, pose)).toBeLessThan(0.02);
});

test('a parallelogram is no view of a rectangle', () => {
  const corners = [
    { x: 600, y: 400 },
    { x: 1700, y: 400 },
    { x: 1200, y: 2000 },
    { x: 100, y: 2000 },
  ];

  expect(trueShape(corners, PHOTO).skew).toBeGreaterThan(0.25);
});
