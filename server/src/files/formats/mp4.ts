import { damagedFile } from '../refusals';
import { blankBox, boxesIn, contentOf, pickBox, PLAYBACK_BOXES, type Box } from './mp4Boxes';
import { sampleRanges, trackType } from './mp4Tracks';
import type { PatchableFile } from './patchableFile';
import { readSound, type Streams } from './streams';

/** Cameras and editors write a location into these. Free space may hold an older copy of them. */
const METADATA_BOXES = ['udta', 'meta', 'uuid', 'XMP_', 'free', 'skip'];
/** The way down through the boxes that may hold metadata. */
const INNER_CONTAINER: Record<string, string> = { moov: 'trak', trak: 'mdia', mdia: 'minf' };
/** Tracks of sensor readings, where action cameras and some phones log their position. */
const SENSOR_TRACKS = ['meta', 'camm'];

const topLevelBoxes = (file: PatchableFile) => boxesIn(file, { contentStart: 0, end: file.size });

function secondsIn(movieHeader: Buffer): number {
  const has64BitTimes = movieHeader[0] === 1;
  return has64BitTimes
    ? Number(movieHeader.readBigInt64BE(24)) / movieHeader.readUInt32BE(20)
    : movieHeader.readInt32BE(16) / movieHeader.readUInt32BE(12);
}

export async function readMp4Streams(file: PatchableFile): Promise<Streams> {
  const topLevel = await topLevelBoxes(file);
  const movie = await boxesIn(file, pickBox(topLevel, 'moov'));
  const tracks = movie.filter(({ type }) => type === 'trak');
  const hasSamples = topLevel.some(({ type }) => type === 'mdat');
  if (!hasSamples) throw damagedFile();

  const types: string[] = [];
  for (const track of tracks) types.push(await trackType(file, track));

  const header = await contentOf(file, pickBox(movie, 'mvhd'));
  // The header of a recording that was written in fragments may not cover them.
  const isFragmented = topLevel.some(({ type }) => type === 'moof');
  const fragments = isFragmented ? await readSound(file, 'video/mp4') : null;
  return {
    hasPicture: types.includes('vide'),
    hasSound: types.includes('soun'),
    seconds: Math.max(secondsIn(header), fragments?.seconds ?? 0),
  };
}

async function blankSensorTrack(file: PatchableFile, track: Box) {
  for (const range of await sampleRanges(file, track)) await file.blank(range);
  await blankBox(file, track);
}

async function blankMetadataIn(file: PatchableFile, container: Box) {
  for (const box of await boxesIn(file, container)) {
    if (METADATA_BOXES.includes(box.type)) {
      await blankBox(file, box);
    } else if (box.type === 'trak' && SENSOR_TRACKS.includes(await trackType(file, box))) {
      await blankSensorTrack(file, box);
    } else if (box.type === INNER_CONTAINER[container.type]) {
      await blankMetadataIn(file, box);
    }
  }
}

/** Works in place, and leaves picture and sound as they are. */
export async function removeMp4Location(file: PatchableFile): Promise<void> {
  const topLevel = await topLevelBoxes(file);
  const movie = pickBox(topLevel, 'moov');
  await blankMetadataIn(file, movie);

  for (const box of topLevel) {
    const isSpareMovie = box.type === 'moov' && box !== movie;
    if (isSpareMovie || !PLAYBACK_BOXES.includes(box.type)) await blankBox(file, box);
  }
}
