import {
  FILE_TYPES,
  fileRefusals,
  MAX_ATTACHMENT_BYTES,
  readableFile,
  readMp4Streams,
  readWebmStreams,
  type FileType,
  type ReadableFile,
  type Streams,
} from '@pinweek/contract';
import { device } from '../../../shared/device';
import { ShownError } from '../../../shared/utils/errors';
import { formatOf } from './formats';

type Content = FileType & Partial<Streams>;
export type InspectedFile = Content & { path: string; sizeBytes: number };

/** The phone's image decoders go by the bytes, so these need no exact type. */
const TYPES = {
  ...FILE_TYPES,
  gif: { kind: 'image', mime: 'image/gif', extension: 'gif' },
  otherPhoto: { kind: 'image', mime: 'image/heic', extension: 'heic' },
} satisfies Record<string, FileType>;

/** A container with sound and no picture is audio. */
function videoOrSound(streams: Streams, video: FileType, sound: FileType): Content | undefined {
  if (streams.hasPicture) return { ...video, ...streams };
  return streams.hasSound ? { ...sound, ...streams } : undefined;
}

async function contentOf(file: ReadableFile): Promise<Content | undefined> {
  const format = await formatOf(file);
  if (format === 'mp4' || format === 'mov') {
    return videoOrSound(await readMp4Streams(file), TYPES[format], TYPES.m4a);
  }
  if (format === 'webm') {
    return videoOrSound(await readWebmStreams(file), TYPES.webm, TYPES.webmSound);
  }
  return format && TYPES[format];
}

function explainDamage(error: unknown): never {
  throw error instanceof RangeError ? new ShownError(fileRefusals.damaged) : error;
}

/** Finds what a file is by its bytes, and renames it with its true extension. */
export async function inspect(barePath: string): Promise<InspectedFile> {
  const { files } = device();
  const sizeBytes = await files.size(barePath);
  if (!sizeBytes) throw new ShownError(fileRefusals.empty);

  const file = readableFile(sizeBytes, (offset, length) =>
    files.read(barePath, { offset, length }),
  );
  const content = await contentOf(file).catch(explainDamage);
  if (!content) throw new ShownError(fileRefusals.unsupported);

  const path = `${barePath}.${content.extension}`;
  await files.move(barePath, path);
  return { ...content, path, sizeBytes };
}

export const fitsLimit = ({ kind, sizeBytes }: InspectedFile) =>
  sizeBytes <= MAX_ATTACHMENT_BYTES[kind];

export function checkLimit(file: InspectedFile): void {
  if (!fitsLimit(file)) throw new ShownError(fileRefusals.tooLarge(file.kind));
}
