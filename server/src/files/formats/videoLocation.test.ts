import { expect, test } from 'vitest';
import { bytesOf, PLACE, prepare, sample, uint32 } from '../testing/samples';

function box(type, ...parts) {
  const content = bytesOf(...parts);
  return bytesOf(uint32(8 + content.length), type, content);
}

function longBox(type, ...parts) {
  const content = bytesOf(...parts);
  return bytesOf(uint32(1), type, uint32(0, 16 + content.length), content);
}

const FILE_TYPE = box('ftyp', 'isom', uint32(0), 'isom');
const FIVE_SECONDS = box('mvhd', uint32(0, 0, 0, 600, 3000));
const handler = (type) => box('hdlr', uint32(0, 0), type);
const VIDEO_TRACK = box('trak', box('mdia', handler('vide')));

const clipWith = ({ atEnd = '', inMovie = '', inTrack = '', samples = 'frames' }) =>
  bytesOf(
    FILE_TYPE,
    box('mdat', samples),
    box('moov', FIVE_SECONDS, box('trak', box('mdia', handler('vide')), inTrack), inMovie),
    atEnd,
  );

test.each([
  ['clip-with-gps.mp4', 'loci'],
  ['clip-with-gps.mov', PLACE],
  ['clip-with-gps.webm', PLACE],
])('%s loses its location', async (name, location) => {
  const { bytes } = await prepare(sample(name));

  expect(sample(name).includes(location)).toBe(true);
  expect(bytes.includes(location)).toBe(false);
});

test('a video keeps its size, and every byte of its picture, sound and tracks', async () => {
  const original = sample('clip-with-gps.mp4');
  const metadataStart = original.indexOf('udta');

  const { bytes } = await prepare(original);

  expect(bytes.length).toBe(original.length);
  expect(bytes.subarray(0, metadataStart)).toEqual(original.subarray(0, metadataStart));
});

test.each([
  ["the movie's user data", { inMovie: box('udta', box('\xa9xyz', PLACE)) }],
  ["the movie's metadata", { inMovie: box('meta', PLACE) }],
  ["a track's user data", { inTrack: box('udta', PLACE) }],
  ["a track's metadata", { inTrack: box('meta', PLACE) }],
  ['top-level metadata', { atEnd: box('meta', PLACE) }],
  ['an XMP box', { atEnd: box('uuid', uint32(0xbe7acfcb, 0, 0, 0), PLACE) }],
  ['a box with a 64-bit size', { inMovie: longBox('udta', PLACE) }],
  ['a box that runs to the end', { atEnd: bytesOf(uint32(0), 'meta', PLACE) }],
  ['free space that an editor left', { atEnd: box('free', box('udta', PLACE)) }],
  ['a second movie box', { atEnd: box('moov', box('udta', PLACE)) }],
  ["a camera's own trailer", { atEnd: `trailer: ${PLACE}` }],
])('a location in %s is removed', async (_, parts) => {
  const { bytes } = await prepare(clipWith(parts));

  expect(bytes.includes(PLACE)).toBe(false);
  expect(await prepare(bytes)).toMatchObject({ kind: 'video', durationSec: 5 });
});

test('a track of positions is wiped from between the frames', async () => {
  const first = FILE_TYPE.length + 8 + 'one'.length;
  const second = first + PLACE.length + 'two'.length;
  const tables = box(
    'stbl',
    box('stsc', uint32(0, 2), uint32(1, 1, 1), uint32(2, 2, 1)),
    box('stsz', uint32(0, 0, 3), uint32(PLACE.length, PLACE.length, 2)),
    box('stco', uint32(0, 2), uint32(first, second)),
  );
  const positions = box('trak', box('mdia', handler('meta'), box('minf', tables)));
  const clip = clipWith({ inMovie: positions, samples: `one${PLACE}two${PLACE}9mthree` });

  const { bytes } = await prepare(clip);

  const wiped = '\0'.repeat(PLACE.length);
  expect(bytes.toString('latin1')).toContain(`one${wiped}two${wiped}\0\0three`);
});

test('a video with 64-bit sizes and times is read', async () => {
  const header = box('mvhd', uint32(1 << 24, 0, 0, 0, 0, 1000, 0, 192_000));
  const clip = bytesOf(FILE_TYPE, longBox('mdat', 'frames'), longBox('moov', header, VIDEO_TRACK));

  expect(await prepare(clip)).toMatchObject({ kind: 'video', durationSec: 192, bytes: clip });
});
