import { parseFile } from 'music-metadata';

/** What a recording holds. */
export interface Streams {
  hasPicture: boolean;
  hasSound: boolean;
  /** Missing when the recorder never wrote it down. */
  seconds?: number;
}

/** Reads a recording's sound. One that cannot be decoded has none. */
export async function readSound(path: string): Promise<Streams> {
  const metadata = await parseFile(path, { duration: true, skipCovers: true }).catch(() => null);
  return {
    hasPicture: false,
    hasSound: metadata?.format.sampleRate !== undefined,
    seconds: metadata?.format.duration,
  };
}
