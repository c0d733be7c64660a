/** A WebM file is a tree of elements: an id and a size, both of variable length, then the content. */
import { damagedFile } from '../refusals';
import type { ByteRange, PatchableFile } from './patchableFile';

export const ID = {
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
const CONTAINERS = [ID.segment, ID.info, ID.tracks, ID.track, ID.cluster];

const MAX_HEADER_BYTES = 12;
const FOUR_BYTE_SIZE = 0x10000000;

export interface Element extends ByteRange {
  id: number;
  contentStart: number;
}

/** A number is one byte longer than its first byte has leading zeros. */
export const lengthOfNumber = (firstByte: number) => Math.clz32(firstByte) - 24 + 1;

async function readElement(file: PatchableFile, start: number): Promise<Element> {
  const header = await file.read(start, MAX_HEADER_BYTES);
  const idLength = lengthOfNumber(header.readUInt8(0));
  const sizeLength = lengthOfNumber(header.readUInt8(idLength));
  const firstByteMask = 0xff >> sizeLength;
  const firstByte = header.readUInt8(idLength) & firstByteMask;
  const otherBytes = header.subarray(idLength + 1, idLength + sizeLength);

  const size = otherBytes.reduce((total, byte) => total * 256 + byte, firstByte);
  // Live recorders cannot know a size in advance, and write all ones.
  const isOpenEnded = firstByte === firstByteMask && otherBytes.every((byte) => byte === 0xff);
  const contentStart = start + idLength + sizeLength;
  const end = isOpenEnded ? file.size : contentStart + size;
  if (end > file.size) throw damagedFile();
  return { id: header.readUIntBE(0, idLength), start, contentStart, end };
}

/** The recording's elements in file order, each container followed by what it holds. */
export async function* elementsOf(file: PatchableFile): AsyncGenerator<Element> {
  let position = 0;
  let end = file.size;
  while (position < end) {
    const element = await readElement(file, position);
    yield element;
    if (element.id === ID.segment) end = element.end;
    position = CONTAINERS.includes(element.id) ? element.contentStart : element.end;
  }
}

/** Turns an element into a void one of the same size, so that no offset in the file moves. */
export function blankElement(file: PatchableFile, element: Element): Promise<void> {
  const header = Buffer.from([ID.void, 0, 0, 0, 0]);
  header.writeUInt32BE(FOUR_BYTE_SIZE + element.end - element.start - header.length, 1);
  return file.blank(element, header);
}
