import { boxAt, boxesIn, contentOf, pickBox, type Box } from './mp4Boxes';
import { damage, lettersIn, numbersIn, type ReadableFile } from './readableFile';

export const topLevelBoxes = (file: ReadableFile) =>
  boxesIn(file, { contentStart: 0, end: file.size });

/** What a track holds: `vide`, `soun`, `meta` and so on. */
export async function trackType(file: ReadableFile, track: Box): Promise<string> {
  const handler = await contentOf(file, await boxAt(file, track, ['mdia', 'hdlr']));
  return lettersIn(handler.subarray(8, 12));
}

function secondsIn(movieHeader: DataView): number {
  const has64BitTimes = movieHeader.getUint8(0) === 1;
  return has64BitTimes
    ? Number(movieHeader.getBigInt64(24)) / movieHeader.getUint32(20)
    : movieHeader.getInt32(16) / movieHeader.getUint32(12);
}

export async function readMp4Streams(file: ReadableFile) {
  const topLevel = await topLevelBoxes(file);
  const movie = await boxesIn(file, pickBox(topLevel, 'moov'));
  const tracks = movie.filter(({ type }) => type === 'trak');
  const hasSamples = topLevel.some(({ type }) => type === 'mdat');
  if (!hasSamples) throw damage();

  const types: string[] = [];
  for (const track of tracks) types.push(await trackType(file, track));

  return {
    hasPicture: types.includes('vide'),
    hasSound: types.includes('soun'),
    seconds: secondsIn(numbersIn(await contentOf(file, pickBox(movie, 'mvhd')))),
    isFragmented: topLevel.some(({ type }) => type === 'moof'),
  };
}
