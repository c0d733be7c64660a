import { damagedFile } from '../refusals';
import { boxAt, boxesIn, contentOf, pickBox, type Box } from './mp4Boxes';
import type { ByteRange, PatchableFile } from './patchableFile';

/** What a track holds: `vide`, `soun`, `meta` and so on. */
export async function trackType(file: PatchableFile, track: Box): Promise<string> {
  const handler = await contentOf(file, await boxAt(file, track, ['mdia', 'hdlr']));
  return handler.toString('latin1', 8, 12);
}

/** A table starts with four bytes of version and flags, and the number of its rows. */
function rowsOf(table: Buffer, rowBytes: number): Buffer[] {
  const rows = table.subarray(8);
  const length = table.readUInt32BE(4);
  if (length * rowBytes > rows.length) throw damagedFile();
  return Array.from({ length }, (_, index) => rows.subarray(index * rowBytes));
}

async function chunkStarts(file: PatchableFile, tables: Box[]): Promise<number[]> {
  const box = pickBox(tables, 'stco', 'co64');
  const table = await contentOf(file, box);
  return box.type === 'stco'
    ? rowsOf(table, 4).map((row) => row.readUInt32BE())
    : rowsOf(table, 8).map((row) => Number(row.readBigUInt64BE()));
}

/** The size table gives one size for every sample, or else zero and then a size for each. */
function bytesInSamples(sizeTable: Buffer, first: number, count: number): number {
  const commonSize = sizeTable.readUInt32BE(4);
  if (commonSize > 0) return commonSize * count;
  let bytes = 0;
  for (let sample = first; sample < first + count; sample++) {
    bytes += sizeTable.readUInt32BE(12 + sample * 4);
  }
  return bytes;
}

/** Where a track's samples lie: they are stored in chunks, among those of the other tracks. */
export async function sampleRanges(file: PatchableFile, track: Box): Promise<ByteRange[]> {
  const tables = await boxesIn(file, await boxAt(file, track, ['mdia', 'minf', 'stbl']));
  const starts = await chunkStarts(file, tables);
  const sizeTable = await contentOf(file, pickBox(tables, 'stsz'));
  const runs = rowsOf(await contentOf(file, pickBox(tables, 'stsc')), 12);
  const samplesFromChunk = new Map(runs.map((run) => [run.readUInt32BE(0), run.readUInt32BE(4)]));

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
