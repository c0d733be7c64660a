import { createReadStream } from 'node:fs';
import type { Streams } from '@pinweek/contract';
import { parseStream } from 'music-metadata';
import type { PatchableFile } from './patchableFile';

/** Reads a recording's sound. One that cannot be decoded has none. */
export async function readSound({ path, size }: PatchableFile, mimeType: string): Promise<Streams> {
  const bytes = createReadStream(path);
  const options = { duration: true, skipCovers: true };
  const metadata = await parseStream(bytes, { mimeType, size }, options).catch(() => null);
  bytes.destroy();
  return {
    hasPicture: false,
    hasSound: metadata?.format.sampleRate !== undefined,
    seconds: metadata?.format.duration,
  };
}
