/** Tells a file's format from its first bytes. */
import { lettersIn, PDF_HEADER_RANGE, type ReadableFile } from '@pinweek/contract';

/** The first that matches wins. `otherPhoto` and `gif` are images that the phone converts. */
const SIGNATURES = [
  ['jpg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG\r\n\x1a\n/],
  ['webp', /^RIFF.{4}WEBP/s],
  ['gif', /^GIF8[79]a/],
  ['otherPhoto', /^(.{4}ftyp(hei[cx]|hev[cx]|m[is]f1|avi[fs])|II\*\0|MM\0\*|BM.{4}\0{4})/s],
  ['mp3', /^\xff[\xe2\xe3\xf2\xf3\xfa\xfb]/],
  ['aac', /^\xff[\xf0\xf1\xf8\xf9]/],
  ['wav', /^RIFF.{4}WAVE/s],
  ['ogg', /^OggS.{24}\x01vorbis/s],
  ['opus', /^OggS.{24}OpusHead/s],
  ['mov', /^(.{4}ftypqt|\0.{3}(free|mdat|moov|wide))/s],
  // Audiobooks, protected songs, Flash video and Canon's raw photos use the same container.
  ['mp4', /^.{4}ftyp(?!M4[BP]|F4|3g2|crx)/s],
  ['webm', /^\x1a\x45\xdf\xa3.{0,64}webm/s],
  // What comes before the header must be plain text: an archive or a web page may hold a PDF.
  ['pdf', /^(?![<{]|%!)[^\0-\x08]*%PDF-\d\.\d/],
] as const;

export type Format = (typeof SIGNATURES)[number][0];

const TAG_HEADER_BYTES = 10;
const MAX_TAG_PADDING = 16 * 1024;

const matchOf = (opening: string) => SIGNATURES.find(([, start]) => start.test(opening))?.[0];

/** A song's tag comes before its sound. It states its size in four bytes of seven bits. */
async function formatAfterTag(file: ReadableFile): Promise<Format | undefined> {
  const tagBytes = (await file.read(6, 4)).reduce((total, byte) => total * 128 + byte, 0);
  const rest = lettersIn(await file.read(TAG_HEADER_BYTES + tagBytes, MAX_TAG_PADDING));
  const format = matchOf(rest.replace(/^\0+/, ''));
  return format === 'mp3' || format === 'aac' ? format : undefined;
}

export async function formatOf(file: ReadableFile): Promise<Format | undefined> {
  const opening = lettersIn(await file.read(0, PDF_HEADER_RANGE));
  return opening.startsWith('ID3') ? formatAfterTag(file) : matchOf(opening);
}
