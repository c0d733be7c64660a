import type { Streams } from './fileTypes';
import { numbersIn, type ReadableFile } from './readableFile';
import { asInteger, elementsOf, lengthOfNumber, WEBM_ID, type WebmElement } from './webmElements';

const DEFAULT_NANOSECONDS_PER_TICK = 1e6;

/** Enough for any number, and for a block's header. */
const firstBytesOf = (file: ReadableFile, { contentStart, end }: WebmElement) =>
  file.read(contentStart, Math.min(end - contentStart, 8));

const asFloat = (bytes: Uint8Array) =>
  bytes.length === 4 ? numbersIn(bytes).getFloat32(0) : numbersIn(bytes).getFloat64(0);

/** A block starts with its track's number, then its time within the cluster. */
function timeInCluster(block: Uint8Array): number {
  const numbers = numbersIn(block);
  return numbers.getInt16(lengthOfNumber(numbers.getUint8(0)));
}

/** A live recording states no duration, so the time of its last block stands for it. */
export async function readWebmStreams(file: ReadableFile): Promise<Streams> {
  const lastById = new Map<number, WebmElement>();
  for await (const element of elementsOf(file)) lastById.set(element.id, element);

  async function lastValue(id: number, decode: (bytes: Uint8Array) => number) {
    const element = lastById.get(id);
    return element ? decode(await firstBytesOf(file, element)) : 0;
  }

  const statedTicks = await lastValue(WEBM_ID.duration, asFloat);
  const clusterTicks = await lastValue(WEBM_ID.clusterTime, asInteger);
  const blockTicks = await lastValue(WEBM_ID.block, timeInCluster);
  const statedTick = await lastValue(WEBM_ID.nanosecondsPerTick, asInteger);
  const ticks = statedTicks || clusterTicks + blockTicks;
  return {
    hasPicture: lastById.has(WEBM_ID.video),
    hasSound: lastById.has(WEBM_ID.audio),
    seconds: (ticks * (statedTick || DEFAULT_NANOSECONDS_PER_TICK)) / 1e9,
  };
}
