/** MP4, MOV and M4A files are trees of boxes: a size, a four-letter type, then the content. */
import { damage, lettersIn, numbersIn, type ByteRange, type ReadableFile } from './readableFile';

export const BOX_HEADER_BYTES = 8;
const LONG_HEADER_BYTES = 16;
const SIZE_RUNS_TO_END = 0;
const SIZE_IS_64_BIT = 1;

/** Far above what any real recording holds. They bound the memory that a bad file can take. */
const MAX_BOXES = 100_000;
const MAX_CONTENT_BYTES = 2 * 1024 * 1024;

/** The top-level boxes that a player needs. */
export const PLAYBACK_BOXES = ['ftyp', 'moov', 'mdat', 'moof', 'mfra', 'sidx', 'ssix', 'styp'];

export interface Box extends ByteRange {
  type: string;
  contentStart: number;
}

async function readBox(file: ReadableFile, start: number, parentEnd: number): Promise<Box> {
  const header = await file.read(start, LONG_HEADER_BYTES);
  const size = numbersIn(header).getUint32(0);
  const type = lettersIn(header.subarray(4, 8));
  const box = { type, start, contentStart: start + BOX_HEADER_BYTES, end: start + size };

  if (size === SIZE_RUNS_TO_END) box.end = parentEnd;
  if (size === SIZE_IS_64_BIT) {
    box.contentStart = start + LONG_HEADER_BYTES;
    box.end = start + Number(numbersIn(header).getBigUint64(BOX_HEADER_BYTES));
  }

  if (box.contentStart <= box.end && box.end <= parentEnd) return box;
  if (PLAYBACK_BOXES.includes(type)) throw damage();
  // Some cameras append data of their own that is no box. Players skip it like free space.
  return { ...box, type: 'free', end: parentEnd };
}

export async function boxesIn(
  file: ReadableFile,
  parent: Pick<Box, 'contentStart' | 'end'>,
): Promise<Box[]> {
  const boxes: Box[] = [];
  let position = parent.contentStart;
  while (position + BOX_HEADER_BYTES <= parent.end) {
    if (boxes.length === MAX_BOXES) throw damage();
    const box = await readBox(file, position, parent.end);
    boxes.push(box);
    position = box.end;
  }
  return boxes;
}

/** Follows a path of box types that the format requires to be there. */
export async function boxAt(file: ReadableFile, parent: Box, path: string[]): Promise<Box> {
  let box = parent;
  for (const type of path) box = pickBox(await boxesIn(file, box), type);
  return box;
}

export function pickBox(boxes: Box[], ...types: string[]): Box {
  const box = boxes.find(({ type }) => types.includes(type));
  if (!box) throw damage();
  return box;
}

export function contentOf(file: ReadableFile, box: Box): Promise<Uint8Array> {
  const length = box.end - box.contentStart;
  if (length > MAX_CONTENT_BYTES) throw damage();
  return file.read(box.contentStart, length);
}
