import fc from 'fast-check';
import { isConvex, WHOLE_PHOTO } from '../detection/corners';
import { CORNER_INDICES, moveCorner } from './moveCorner';

test('no series of drags crosses the outline or takes it off the photo', () => {
  const coordinate = fc.integer({ min: -50, max: 150 }).map((percent) => percent / 100);
  const drag = fc.record({
    index: fc.constantFrom(...CORNER_INDICES),
    x: coordinate,
    y: coordinate,
  });
  const isOnPhoto = ({ x, y }) => Math.min(x, y) >= 0 && Math.max(x, y) <= 1;

  const staysUsable = fc.property(fc.array(drag, { maxLength: 30 }), (drags) => {
    const corners = drags.reduce((before, to) => moveCorner(before, to.index, to), WHOLE_PHOTO);
    expect(isConvex(corners)).toBe(true);
    expect(corners.every(isOnPhoto)).toBe(true);
  });

  fc.assert(staysUsable, { seed: 7 });
});
