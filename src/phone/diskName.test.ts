import fc from 'fast-check';
import { diskName } from './diskName';

test.each([
  ['Marks 2026/27.pdf', 'Marks 2026-27.pdf'],
  ['..\\..\\notes.pdf', '_..-..-notes.pdf'],
  ['.pdf', '_.pdf'],
  ['', '_'],
])('%j, which a disk cannot show, becomes %j', (name, expected) => {
  expect(diskName(name)).toBe(expected);
});

test('a name too long for a disk is cut between characters and keeps its ending', () => {
  expect(diskName(`${'試'.repeat(120)}.pdf`, 2)).toBe(`${'試'.repeat(82)} (2).pdf`);
});

test('any text becomes one visible name that fits', () => {
  const fits = fc.property(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), (name) => {
    expect(diskName(name)).toMatch(/^[^./\\\0][^/\\\0]*$/);
    expect(Buffer.byteLength(diskName(name))).toBeLessThanOrEqual(255);
  });

  fc.assert(fits, { seed: 7, numRuns: 50 });
});
