/** Decides from an upload's bytes what it is, and makes it fit to hand to students. */
import { open, readFile, writeFile } from 'node:fs/promises';
import {
  FILE_TYPES,
  lettersIn,
  MAX_ATTACHMENT_BYTES,
  PDF_HEADER_RANGE,
  readWebmStreams,
  wholeSeconds,
  type Attachment,
  type AttachmentKind,
  type FileType,
  type Streams,
} from '@pinweek/contract';
import { fileTypeFromFile } from 'file-type';
import { jpegWithoutLocation } from './formats/jpeg';
import { measureMp4, removeMp4Location } from './formats/mp4';
import { patchableFile, type PatchableFile } from './formats/patchableFile';
import { pngWithoutLocation } from './formats/png';
import { readSound } from './formats/streams';
import { removeWebmLocation } from './formats/webm';
import { webpWithoutLocation } from './formats/webp';
import { damagedFile, emptyFile, fileTooLarge, unsupportedFile } from './refusals';

type Content = FileType & { seconds?: number };
type PreparedFile = FileType & Pick<Attachment, 'sizeBytes' | 'durationSec'>;

function checkSize(file: PatchableFile, kind: AttachmentKind) {
  if (file.size > MAX_ATTACHMENT_BYTES[kind]) throw fileTooLarge(kind);
}

async function formatOf(file: PatchableFile): Promise<string | undefined> {
  const known = await fileTypeFromFile(file.path);
  if (known) return known.ext;

  const opening = lettersIn(await file.read(0, PDF_HEADER_RANGE));
  // Tag editors leave padding between an MP3's tag and its sound, which hides the sound's header.
  if (opening.startsWith('ID3')) return 'mp3';
  return /%PDF-\d\.\d/.test(opening) ? 'pdf' : undefined;
}

async function prepareImage(file: PatchableFile, type: FileType, clean: (image: Buffer) => Buffer) {
  checkSize(file, 'image');
  await writeFile(file.path, clean(await readFile(file.path)));
  return type;
}

async function prepareSound(file: PatchableFile, type: FileType): Promise<Content> {
  checkSize(file, 'audio');
  const { hasSound, seconds } = await readSound(file, type.mime);
  if (!hasSound) throw damagedFile();
  return { ...type, seconds };
}

/** A container with sound and no picture is audio. */
function videoOrSound(file: PatchableFile, streams: Streams, video: FileType, sound: FileType) {
  if (!streams.hasPicture && !streams.hasSound) throw unsupportedFile();
  const type = streams.hasPicture ? video : sound;
  checkSize(file, type.kind);
  return { ...type, seconds: streams.seconds };
}

async function prepareMp4(file: PatchableFile, video: FileType): Promise<Content> {
  const content = videoOrSound(file, await measureMp4(file), video, FILE_TYPES.m4a);
  await removeMp4Location(file);
  return content;
}

async function prepareWebm(file: PatchableFile): Promise<Content> {
  const content = videoOrSound(
    file,
    await readWebmStreams(file),
    FILE_TYPES.webm,
    FILE_TYPES.webmSound,
  );
  await removeWebmLocation(file);
  return content;
}

async function prepareContent(file: PatchableFile): Promise<Content> {
  if (file.size === 0) throw emptyFile();
  const format = await formatOf(file);
  switch (format) {
    case 'pdf':
      checkSize(file, 'pdf');
      return FILE_TYPES.pdf;
    case 'jpg':
      return prepareImage(file, FILE_TYPES.jpg, jpegWithoutLocation);
    case 'png':
    case 'apng':
      return prepareImage(file, FILE_TYPES.png, pngWithoutLocation);
    case 'webp':
      return prepareImage(file, FILE_TYPES.webp, webpWithoutLocation);
    case 'mp3':
    case 'aac':
    case 'wav':
    case 'ogg':
    case 'opus':
      return prepareSound(file, FILE_TYPES[format]);
    case 'mp4':
    case 'm4a':
    case 'm4v':
    case '3gp': // Android voice recorders put this brand on their .m4a files.
      return prepareMp4(file, FILE_TYPES.mp4);
    case 'mov':
      return prepareMp4(file, FILE_TYPES.mov);
    case 'webm':
      return prepareWebm(file);
    default:
      throw unsupportedFile();
  }
}

/** Removes any location from the file at `path`, or throws the refusal that the file earns. */
export async function prepareFile(path: string): Promise<PreparedFile> {
  const handle = await open(path, 'r+');
  try {
    const { seconds, ...type } = await prepareContent(await patchableFile(path, handle));
    const { size } = await handle.stat();
    return { ...type, sizeBytes: size, durationSec: wholeSeconds(seconds) };
  } catch (error) {
    // A header that points past the end of its file ends in a read out of range.
    throw error instanceof RangeError ? damagedFile() : error;
  } finally {
    await handle.close();
  }
}
