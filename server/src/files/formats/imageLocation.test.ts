import { crc32 } from 'node:zlib';
import { expect, test } from 'vitest';
import { bytesOf, PLACE, prepare, sample, uint32 } from '../testing/samples';

const hex = (digits) => Buffer.from(digits.replaceAll(' ', ''), 'hex');

const SIDEWAYS_AND_PLACE = bytesOf(
  hex('49492a00 08000000 0100 1201 0300 01000000 06000000'),
  PLACE,
);
const ONLY_SIDEWAYS = hex('4d4d002a 00000008 0001 0112 0003 00000001 00060000 00000000');
const XMP = `<x:xmpmeta><rdf:Description exif:GPSLatitude="${PLACE}"/></x:xmpmeta>`;

const PHOTO = sample('sideways-with-gps.jpg');
const DRAWING = sample('png-named-as.jpg');

function photoWith(marker, content) {
  const segment = bytesOf([0xff, marker], uint32(content.length + 2).subarray(2), content);
  return bytesOf(PHOTO.subarray(0, 2), segment, PHOTO.subarray(2));
}

function drawingWith(type, content) {
  const body = bytesOf(type, content);
  const chunk = bytesOf(uint32(content.length), body, uint32(crc32(body)));
  return bytesOf(DRAWING.subarray(0, 33), chunk, DRAWING.subarray(33));
}

function riff(type, ...parts) {
  const content = bytesOf(...parts);
  return bytesOf(type, uint32(content.length).reverse(), content, '\0'.repeat(content.length % 2));
}

const webpOf = (flags, ...metadata) =>
  riff('RIFF', 'WEBP', riff('VP8X', [flags], Buffer.alloc(9)), riff('VP8L', 'pixel'), ...metadata);

test("a photo's EXIF keeps its orientation and nothing else", async () => {
  const exifStart = PHOTO.indexOf('Exif') - 2;
  const exifEnd = exifStart + PHOTO.readUInt16BE(exifStart);
  const shortExif = bytesOf([0, 34], 'Exif\0\0', ONLY_SIDEWAYS);

  const { bytes } = await prepare(PHOTO);

  expect(bytes).toEqual(bytesOf(PHOTO.subarray(0, exifStart), shortExif, PHOTO.subarray(exifEnd)));
});

test.each([
  ['XMP', photoWith(0xe1, `http://ns.adobe.com/xap/1.0/\0${XMP}`)],
  ['a caption', photoWith(0xed, `Photoshop 3.0\0${PLACE}`)],
  ['an EXIF block that cannot be read', photoWith(0xe1, `Exif\0\0${PLACE}`)],
  ['a video appended to it', bytesOf(PHOTO, sample('clip-with-gps.mov'))],
])('a photo loses a location in %s', async (_, photo) => {
  const { bytes } = await prepare(photo);

  expect(bytes.includes(PLACE)).toBe(false);
});

test('a photo keeps its colour profile', async () => {
  const { bytes } = await prepare(photoWith(0xe2, 'ICC_PROFILE\0Display P3'));

  expect(bytes.includes('ICC_PROFILE\0Display P3')).toBe(true);
});

test('the stated size is that of the photo as stored', async () => {
  const { bytes, sizeBytes } = await prepare(PHOTO);

  expect(sizeBytes).toBe(bytes.length);
});

test("a PNG's EXIF keeps its orientation and nothing else", async () => {
  const { bytes } = await prepare(drawingWith('eXIf', SIDEWAYS_AND_PLACE));

  expect(bytes).toEqual(drawingWith('eXIf', ONLY_SIDEWAYS));
});

test('a PNG loses its XMP', async () => {
  const { bytes } = await prepare(drawingWith('iTXt', `XML:com.adobe.xmp\0\0\0\0\0${XMP}`));

  expect(bytes).toEqual(DRAWING);
});

test('a PNG keeps its transparency', async () => {
  const transparent = drawingWith('tRNS', hex('00ff'));

  expect((await prepare(transparent)).bytes).toEqual(transparent);
});

test('a WebP keeps its orientation and no other metadata', async () => {
  const [hasExif, hasXmp] = [0b1000, 0b100];
  const picture = webpOf(hasExif | hasXmp, riff('EXIF', SIDEWAYS_AND_PLACE), riff('XMP ', XMP));

  const { bytes } = await prepare(picture);

  expect(bytes).toEqual(webpOf(hasExif, riff('EXIF', ONLY_SIDEWAYS)));
});
