/** Decides from an upload's bytes what it is, and makes it fit to hand to students. */
import { open, readFile, writeFile } from 'node:fs/promises';
import { MAX_ATTACHMENT_BYTES, type Attachment, type AttachmentKind } from '@pinweek/contract';
import { fileTypeFromFile } from 'file-type';
import { jpegWithoutLocation } from './formats/jpeg';
import { readMp4Streams, removeMp4Location } from './formats/mp4';
import { patchableFile, type PatchableFile } from './formats/patchableFile';
import { pngWithoutLocation } from './formats/png';
import { readSound, type Streams } from './formats/streams';
import { readWebmStreams, removeWebmLocation } from './formats/webm';
import { webpWithoutLocation } from './formats/webp';
import { damagedFile, emptyFile, fileTooLarge, unsupportedFile } from './refusals';

interface FileType {
  kind: AttachmentKind;
  mime: string;
  extension: string;
}
type Content = FileType & { seconds?: number };
type PreparedFile = FileType & Pick<Attachment, 'sizeBytes' | 'durationSec'>;

const TYPES = {
  pdf: { kind: 'pdf', mime: 'application/pdf', extension: 'pdf' },
  jpg: { kind: 'image', mime: 'image/jpeg', extension: 'jpg' },
  png: { kind: 'image', mime: 'image/png', extension: 'png' },
  webp: { kind: 'image', mime: 'image/webp', extension: 'webp' },
  mp3: { kind: 'audio', mime: 'audio/mpeg', extension: 'mp3' },
  m4a: { kind: 'audio', mime: 'audio/mp4', extension: 'm4a' },
  aac: { kind: 'audio', mime: 'audio/aac', extension: 'aac' },
  wav: { kind: 'audio', mime: 'audio/wav', extension: 'wav' },
  ogg: { kind: 'audio', mime: 'audio/ogg', extension: 'ogg' },
  opus: { kind: 'audio', mime: 'audio/ogg', extension: 'opus' },
  webmSound: { kind: 'audio', mime: 'audio/webm', extension: 'webm' },
  mp4: { kind: 'video', mime: 'video/mp4', extension: 'mp4' },
  mov: { kind: 'video', mime: 'video/quicktime', extension: 'mov' },
  webm: { kind: 'video', mime: 'video/webm', extension: 'webm' },
} satisfies Record<string, FileType>;

/** PDF readers accept a header anywhere in this many bytes, and some programs write junk first. */
const PDF_HEADER_RANGE = 1024;

function checkSize(file: PatchableFile, kind: AttachmentKind) {
  if (file.size > MAX_ATTACHMENT_BYTES[kind]) throw fileTooLarge(kind);
}

async function formatOf(file: PatchableFile): Promise<string | undefined> {
  const known = await fileTypeFromFile(file.path);
  if (known) return known.ext;

  const opening = (await file.read(0, PDF_HEADER_RANGE)).toString('latin1');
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
  const content = videoOrSound(file, await readMp4Streams(file), video, TYPES.m4a);
  await removeMp4Location(file);
  return content;
}

async function prepareWebm(file: PatchableFile): Promise<Content> {
  const content = videoOrSound(file, await readWebmStreams(file), TYPES.webm, TYPES.webmSound);
  await removeWebmLocation(file);
  return content;
}

async function prepareContent(file: PatchableFile): Promise<Content> {
  if (file.size === 0) throw emptyFile();
  const format = await formatOf(file);
  switch (format) {
    case 'pdf':
      checkSize(file, 'pdf');
      return TYPES.pdf;
    case 'jpg':
      return prepareImage(file, TYPES.jpg, jpegWithoutLocation);
    case 'png':
    case 'apng':
      return prepareImage(file, TYPES.png, pngWithoutLocation);
    case 'webp':
      return prepareImage(file, TYPES.webp, webpWithoutLocation);
    case 'mp3':
    case 'aac':
    case 'wav':
    case 'ogg':
    case 'opus':
      return prepareSound(file, TYPES[format]);
    case 'mp4':
    case 'm4a':
    case 'm4v':
    case '3gp': // Android voice recorders put this brand on their .m4a files.
      return prepareMp4(file, TYPES.mp4);
    case 'mov':
      return prepareMp4(file, TYPES.mov);
    case 'webm':
      return prepareWebm(file);
    default:
      throw unsupportedFile();
  }
}

/** A bad header can state any duration at all. That is no reason to refuse the file. */
function wholeSeconds(seconds = 0): number | null {
  const secondsInAWeek = 7 * 24 * 60 * 60;
  const isBelievable = seconds > 0 && seconds < secondsInAWeek;
  return isBelievable ? Math.max(1, Math.round(seconds)) : null;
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
