import type { PatchableFile } from './patchableFile';
import type { Streams } from './streams';
import { blankElement, elementsOf, ID, lengthOfNumber, type Element } from './webmElements';

const DEFAULT_NANOSECONDS_PER_TICK = 1e6;

/** Enough for any number, and for a block's header. */
const firstBytesOf = (file: PatchableFile, { contentStart, end }: Element) =>
  file.read(contentStart, Math.min(end - contentStart, 8));

const asInteger = (bytes: Buffer) => bytes.reduce((total, byte) => total * 256 + byte, 0);
const asFloat = (bytes: Buffer) =>
  bytes.length === 4 ? bytes.readFloatBE() : bytes.readDoubleBE();
/** A block starts with its track's number, then its time within the cluster. */
const timeInCluster = (block: Buffer) => block.readInt16BE(lengthOfNumber(block.readUInt8()));

/** A live recording states no duration, so the time of its last block stands for it. */
export async function readWebmStreams(file: PatchableFile): Promise<Streams> {
  const lastById = new Map<number, Element>();
  for await (const element of elementsOf(file)) lastById.set(element.id, element);

  async function lastValue(id: number, decode: (bytes: Buffer) => number) {
    const element = lastById.get(id);
    return element ? decode(await firstBytesOf(file, element)) : 0;
  }

  const statedTicks = await lastValue(ID.duration, asFloat);
  const clusterTicks = await lastValue(ID.clusterTime, asInteger);
  const blockTicks = await lastValue(ID.block, timeInCluster);
  const statedTick = await lastValue(ID.nanosecondsPerTick, asInteger);
  const ticks = statedTicks || clusterTicks + blockTicks;
  return {
    hasPicture: lastById.has(ID.video),
    hasSound: lastById.has(ID.audio),
    seconds: (ticks * (statedTick || DEFAULT_NANOSECONDS_PER_TICK)) / 1e9,
  };
}

/** Converters copy a phone video's location into the tags. Works in place. */
export async function removeWebmLocation(file: PatchableFile): Promise<void> {
  for await (const element of elementsOf(file)) {
    if (element.id === ID.tags || element.id === ID.attachments) await blankElement(file, element);
  }
}
