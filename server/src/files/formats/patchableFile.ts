import type { FileHandle } from 'node:fs/promises';
import { readableFile, type ByteRange, type ReadableFile } from '@pinweek/contract';
import { damagedFile } from '../refusals';

const ZEROS = Buffer.alloc(1024 * 1024);

/** Far above what any real recording needs. It bounds the time that a bad file can take. */
const MAX_BLANKS = 50_000;

/** A file that is also overwritten a piece at a time. */
export interface PatchableFile extends ReadableFile {
  path: string;
  /** Fills the range with `header`, then zeros. */
  blank(range: ByteRange, header?: Buffer): Promise<void>;
}

export async function patchableFile(path: string, handle: FileHandle): Promise<PatchableFile> {
  const { size } = await handle.stat();
  let blanks = 0;

  async function readFromDisk(position: number, length: number) {
    const buffer = Buffer.allocUnsafe(length);
    const { bytesRead } = await handle.read({ buffer, position });
    return buffer.subarray(0, bytesRead);
  }

  async function blank({ start, end }: ByteRange, header?: Buffer) {
    blanks += 1;
    if (blanks > MAX_BLANKS) throw damagedFile();

    let position = start;
    while (position < end) {
      const length = Math.min(ZEROS.length, end - position);
      const { bytesWritten } = await handle.write(ZEROS, 0, length, position);
      position += bytesWritten;
    }
    if (header) await handle.write(header, 0, header.length, start);
  }

  return { ...readableFile(size, readFromDisk), path, blank };
}
