import { isConvex, rotateCorners, WHOLE_PHOTO } from './corners';

const [topLeft, topRight, bottomRight, bottomLeft] = WHOLE_PHOTO;

test('corners in perspective can outline a page', () => {
  expect(isConvex([{ x: 0.3, y: 0.2 }, { x: 0.7, y: 0.25 }, bottomRight, bottomLeft])).toBe(true);
});

test.each([
  ['crossed', [topRight, topLeft, bottomRight, bottomLeft]],
  ['dented', [{ x: 0.7, y: 0.7 }, topRight, bottomRight, bottomLeft]],
  ['flattened', [{ x: 0.5, y: 0.5 }, topRight, bottomRight, bottomLeft]],
  ['merged', [topRight, topRight, bottomRight, bottomLeft]],
  ['mirrored', [topRight, topLeft, bottomLeft, bottomRight]],
])('%s corners cannot outline a page', (_, corners) => {
  expect(isConvex(corners)).toBe(false);
});

test('after a clockwise turn, the bottom left corner is at the top left', () => {
  expect(rotateCorners(WHOLE_PHOTO, 1)).toEqual([bottomLeft, topLeft, topRight, bottomRight]);
});

test('one turn back is three turns on', () => {
  expect(rotateCorners(WHOLE_PHOTO, -1)).toEqual(rotateCorners(WHOLE_PHOTO, 3));
});
