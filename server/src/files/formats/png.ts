import { crc32 } from 'node:zlib';
import { damagedFile } from '../refusals';
import { orientationOnly } from './exif';
import { MAX_IMAGE_PARTS } from './imageParts';

const SIGNATURE_BYTES = 8;
/** A chunk's length and type come before its content, and a checksum after. */
const FRAME_BYTES = 12;

const PICTURE_CHUNKS = ['IHDR', 'PLTE', 'IDAT', 'IEND', 'tRNS', 'bKGD', 'pHYs'];
const COLOUR_CHUNKS = ['cHRM', 'gAMA', 'iCCP', 'sBIT', 'sRGB', 'cICP', 'mDCV', 'cLLI'];
const ANIMATION_CHUNKS = ['acTL', 'fcTL', 'fdAT'];
const KEPT_CHUNKS = [...PICTURE_CHUNKS, ...COLOUR_CHUNKS, ...ANIMATION_CHUNKS];

function exifChunk(exif: Buffer): Buffer {
  const chunk = Buffer.alloc(FRAME_BYTES + exif.length);
  chunk.writeUInt32BE(exif.length);
  chunk.write('eXIf', 4, 'latin1');
  exif.copy(chunk, 8);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** Keeps the picture, its colours and its orientation. Text chunks, which hold XMP, go. */
export function pngWithoutLocation(png: Buffer): Buffer {
  const kept = [png.subarray(0, SIGNATURE_BYTES)];
  let start = SIGNATURE_BYTES;
  let type = '';
  for (let count = 0; type !== 'IEND'; count++) {
    const end = start + FRAME_BYTES + png.readUInt32BE(start);
    if (end > png.length || count > MAX_IMAGE_PARTS) throw damagedFile();
    const chunk = png.subarray(start, end);
    type = chunk.toString('latin1', 4, 8);
    if (KEPT_CHUNKS.includes(type)) kept.push(chunk);
    if (type === 'eXIf') kept.push(exifChunk(orientationOnly(chunk.subarray(8, -4))));
    start = end;
  }
  return Buffer.concat(kept);
}
