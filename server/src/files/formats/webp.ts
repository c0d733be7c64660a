import { damagedFile } from '../refusals';
import { orientationOnly } from './exif';
import { MAX_IMAGE_PARTS } from './imageParts';

const HEADER_BYTES = 8;
const FIRST_CHUNK = 12;
const HAS_XMP_FLAG = 0b100;
const PICTURE_CHUNKS = ['VP8 ', 'VP8L', 'ALPH', 'ANIM', 'ANMF', 'ICCP'];

const paddedToEven = (length: number) => length + (length % 2);

function chunkOf(type: string, content: Buffer): Buffer {
  const chunk = Buffer.alloc(HEADER_BYTES + paddedToEven(content.length));
  chunk.write(type, 'latin1');
  chunk.writeUInt32LE(content.length, 4);
  content.copy(chunk, HEADER_BYTES);
  return chunk;
}

function withoutXmpFlag(features: Buffer): Buffer {
  const copy = Buffer.from(features);
  copy.writeUInt8(features.readUInt8() & ~HAS_XMP_FLAG);
  return copy;
}

/** Keeps the picture, its colours and its orientation. */
export function webpWithoutLocation(webp: Buffer): Buffer {
  const end = HEADER_BYTES + webp.readUInt32LE(4);
  const kept: Buffer[] = [Buffer.from('WEBP')];
  let start = FIRST_CHUNK;
  for (let count = 0; start < end; count++) {
    const type = webp.toString('latin1', start, start + 4);
    const length = webp.readUInt32LE(start + 4);
    const content = webp.subarray(start + HEADER_BYTES, start + HEADER_BYTES + length);
    if (content.length < length || count > MAX_IMAGE_PARTS) throw damagedFile();

    if (PICTURE_CHUNKS.includes(type)) kept.push(chunkOf(type, content));
    if (type === 'VP8X') kept.push(chunkOf(type, withoutXmpFlag(content)));
    if (type === 'EXIF') kept.push(chunkOf(type, orientationOnly(content)));
    start += HEADER_BYTES + paddedToEven(length);
  }
  return chunkOf('RIFF', Buffer.concat(kept));
}
