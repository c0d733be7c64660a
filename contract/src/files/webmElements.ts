/** A WebM file is a tree of elements: an id and a size, both of variable length, then the content. */
import { damage, numbersIn, type ByteRange, type ReadableFile } from './readableFile';

export const WEBM_ID = {
  segment: 0x18538067,
  info: 0x1549a966,
  nanosecondsPerTick: 0x2ad7b1,
  duration: 0x4489,
  tracks: 0x1654ae6b,
  track: 0xae,
  video: 0xe0,
  audio: 0xe1,
  cluster: 0x1f43b675,
  clusterTime: 0xe7,
  block: 0xa3,
  tags: 0x1254c367,
  attachments: 0x1941a469,
  void: 0xec,
};
const CONTAINERS = [WEBM_ID.segment, WEBM_ID.info, WEBM_ID.tracks, WEBM_ID.track, WEBM_ID.cluster];

const MAX_ID_BYTES = 4;
const MAX_HEADER_BYTES = 12;

export interface WebmElement extends ByteRange {
  id: number;
  contentStart: number;
}

/** A number is one byte longer than its first byte has leading zeros. */
export const lengthOfNumber = (firstByte: number) => Math.clz32(firstByte) - 24 + 1;

export const asInteger = (bytes: Uint8Array) =>
  bytes.reduce((total, byte) => total * 256 + byte, 0);

async function readElement(file: ReadableFile, start: number): Promise<WebmElement> {
  const header = await file.read(start, MAX_HEADER_BYTES);
  const numbers = numbersIn(header);
  const idLength = lengthOfNumber(numbers.getUint8(0));
  const sizeLength = lengthOfNumber(numbers.getUint8(idLength));
  const firstByteMask = 0xff >> sizeLength;
  const firstByte = numbers.getUint8(idLength) & firstByteMask;
  const otherBytes = header.subarray(idLength + 1, idLength + sizeLength);

  const size = otherBytes.reduce((total, byte) => total * 256 + byte, firstByte);
  // Live recorders cannot know a size in advance, and write all ones.
  const isOpenEnded = firstByte === firstByteMask && otherBytes.every((byte) => byte === 0xff);
  const contentStart = start + idLength + sizeLength;
  const end = isOpenEnded ? file.size : contentStart + size;
  if (idLength > MAX_ID_BYTES || end > file.size) throw damage();
  return { id: asInteger(header.subarray(0, idLength)), start, contentStart, end };
}

/** The recording's elements in file order, each container followed by what it holds. */
export async function* elementsOf(file: ReadableFile): AsyncGenerator<WebmElement> {
  let position = 0;
  let end = file.size;
  while (position < end) {
    const element = await readElement(file, position);
    yield element;
    if (element.id === WEBM_ID.segment) end = element.end;
    position = CONTAINERS.includes(element.id) ? element.contentStart : element.end;
  }
}
