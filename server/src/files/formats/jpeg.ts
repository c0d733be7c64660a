import { damagedFile } from '../refusals';
import { EXIF_LABEL, orientationOnly } from './exif';
import { MAX_IMAGE_PARTS } from './imageParts';

const MARKER = 0xff;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const FIRST_METADATA_MARKER = 0xe0;
const EXIF_MARKER = 0xe1;

/** Metadata segments with these labels decide how the colours look. */
const COLOUR_LABELS = ['JFIF\0', 'ICC_PROFILE\0', 'Adobe'];

/** Skips what only looks like a marker: an escaped 0xFF, padding, and restarts inside a scan. */
function findMarker(jpeg: Buffer, from: number): number {
  for (let at = from; at < jpeg.length - 1; at++) {
    if (jpeg[at] !== MARKER) continue;
    const code = jpeg.readUInt8(at + 1);
    const isRestart = code >= 0xd0 && code <= 0xd7;
    if (code !== 0 && code !== MARKER && !isRestart) return at;
  }
  throw damagedFile();
}

function exifSegment(exif: Buffer): Buffer {
  const header = Buffer.from([MARKER, EXIF_MARKER, 0, 0]);
  header.writeUInt16BE(2 + EXIF_LABEL.length + exif.length, 2);
  return Buffer.concat([header, Buffer.from(EXIF_LABEL), exif]);
}

function keptPartOf(segment: Buffer): Buffer | null {
  const content = segment.subarray(4);
  const hasLabel = (label: string) => content.toString('latin1', 0, label.length) === label;
  if (segment.readUInt8(1) < FIRST_METADATA_MARKER || COLOUR_LABELS.some(hasLabel)) return segment;
  return hasLabel(EXIF_LABEL) ? exifSegment(orientationOnly(content)) : null;
}

/**
 * Keeps the picture, its colours and its orientation. What follows the picture goes too: phones
 * append a second image or a short video there, each with a location of its own.
 */
export function jpegWithoutLocation(jpeg: Buffer): Buffer {
  const kept = [jpeg.subarray(0, 2)];
  let start = findMarker(jpeg, 2);
  for (let count = 0; jpeg[start + 1] !== END_OF_IMAGE; count++) {
    if (count > MAX_IMAGE_PARTS) throw damagedFile();
    const statedEnd = start + 2 + jpeg.readUInt16BE(start + 2);
    const next = findMarker(jpeg, statedEnd);
    const end = jpeg[start + 1] === START_OF_SCAN ? next : statedEnd;
    const part = keptPartOf(jpeg.subarray(start, end));
    if (part) kept.push(part);
    start = next;
  }
  return Buffer.concat([...kept, jpeg.subarray(start, start + 2)]);
}
