import {
  boxAt,
  boxesIn,
  contentOf,
  numbersIn,
  pickBox,
  type Box,
  type ByteRange,
  type ReadableFile,
} from '@pinweek/contract';
import { damagedFile } from '../refusals';

/** A table starts with four bytes of version and flags, and the number of its rows. */
function rowsOf(table: Uint8Array, rowBytes: number): DataView[] {
  const rows = table.subarray(8);
  const length = numbersIn(table).getUint32(4);
  if (length * rowBytes > rows.length) throw damagedFile();
  return Array.from({ length }, (_, index) => numbersIn(rows.subarray(index * rowBytes)));
}

async function chunkStarts(file: ReadableFile, tables: Box[]): Promise<number[]> {
  const box = pickBox(tables, 'stco', 'co64');
  const table = await contentOf(file, box);
  return box.type === 'stco'
    ? rowsOf(table, 4).map((row) => row.getUint32(0))
    : rowsOf(table, 8).map((row) => Number(row.getBigUint64(0)));
}

/** The size table gives one size for every sample, or else zero and then a size for each. */
function bytesInSamples(sizeTable: DataView, first: number, count: number): number {
  const commonSize = sizeTable.getUint32(4);
  if (commonSize > 0) return commonSize * count;
  let bytes = 0;
  for (let sample = first; sample < first + count; sample++) {
    bytes += sizeTable.getUint32(12 + sample * 4);
  }
  return bytes;
}

/** Where a track's samples lie: they are stored in chunks, among those of the other tracks. */
export async function sampleRanges(file: ReadableFile, track: Box): Promise<ByteRange[]> {
  const tables = await boxesIn(file, await boxAt(file, track, ['mdia', 'minf', 'stbl']));
  const starts = await chunkStarts(file, tables);
  const sizeTable = numbersIn(await contentOf(file, pickBox(tables, 'stsz')));
  const runs = rowsOf(await contentOf(file, pickBox(tables, 'stsc')), 12);
  const samplesFromChunk = new Map(runs.map((run) => [run.getUint32(0), run.getUint32(4)]));

  const ranges: ByteRange[] = [];
  let firstSample = 0;
  let samplesInChunk = 0;
  let totalBytes = 0;
  for (const [index, start] of starts.entries()) {
    samplesInChunk = samplesFromChunk.get(index + 1) ?? samplesInChunk;
    const bytes = bytesInSamples(sizeTable, firstSample, samplesInChunk);
    firstSample += samplesInChunk;
    totalBytes += bytes;
    if (start + bytes > file.size || totalBytes > file.size) throw damagedFile();
    ranges.push({ start, end: start + bytes });
  }
  return ranges;
}
