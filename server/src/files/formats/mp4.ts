import {
  BOX_HEADER_BYTES,
  boxesIn,
  pickBox,
  PLAYBACK_BOXES,
  readMp4Streams,
  topLevelBoxes,
  trackType,
  type Box,
  type Streams,
} from '@pinweek/contract';
import { sampleRanges } from './mp4Tracks';
import type { PatchableFile } from './patchableFile';
import { readSound } from './streams';

/** Cameras and editors write a location into these. Free space may hold an older copy of them. */
const METADATA_BOXES = ['udta', 'meta', 'uuid', 'XMP_', 'free', 'skip'];
/** The way down through the boxes that may hold metadata. */
const INNER_CONTAINER: Record<string, string> = { moov: 'trak', trak: 'mdia', mdia: 'minf' };
/** Tracks of sensor readings, where action cameras and some phones log their position. */
const SENSOR_TRACKS = ['meta', 'camm'];

/** The header of a recording that was written in fragments may not cover them. */
export async function measureMp4(file: PatchableFile): Promise<Streams> {
  const { isFragmented, ...streams } = await readMp4Streams(file);
  const fragments = isFragmented ? await readSound(file, 'video/mp4') : null;
  return { ...streams, seconds: Math.max(streams.seconds, fragments?.seconds ?? 0) };
}

/** Turns a box into empty free space of the same size, so that no offset in the file moves. */
function blankBox(file: PatchableFile, box: Box): Promise<void> {
  const header = Buffer.alloc(BOX_HEADER_BYTES);
  header.writeUInt32BE(box.end - box.start);
  header.write('free', 4, 'latin1');
  return file.blank(box, header);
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
