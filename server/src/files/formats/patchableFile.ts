import type { FileHandle } from 'node:fs/promises';
import { damagedFile } from '../refusals';

const WINDOW_BYTES = 64 * 1024;
const ZEROS = Buffer.alloc(1024 * 1024);

/** Far above what any real recording needs. They bound the time that a bad file can take. */
const MAX_READS = 3_000_000;
const MAX_BLANKS = 50_000;

export interface ByteRange {
  start: number;
  /** The first byte after the range. */
  end: number;
}

/** A file that is too large to hold in memory, read and overwritten a piece at a time. */
export interface PatchableFile {
  path: string;
  size: number;
  /** Gives fewer bytes than asked for where the file ends. */
  read(start: number, length: number): Promise<Buffer>;
  /** Fills the range with `header`, then zeros. */
  blank(range: ByteRange, header?: Buffer): Promise<void>;
}

export async function patchableFile(path: string, handle: FileHandle): Promise<PatchableFile> {
  const { size } = await handle.stat();
  // Headers lie close together, so one read from disk serves many of them.
  let window = { start: 0, bytes: Buffer.alloc(0) };
  let reads = 0;
  let blanks = 0;

  async function read(start: number, length: number) {
    reads += 1;
    if (reads > MAX_READS) throw damagedFile();

    if (start < window.start || start + length > window.start + window.bytes.length) {
      const buffer = Buffer.allocUnsafe(Math.max(length, WINDOW_BYTES));
      const { bytesRead } = await handle.read({ buffer, position: start });
      window = { start, bytes: buffer.subarray(0, bytesRead) };
    }
    const offset = start - window.start;
    return window.bytes.subarray(offset, offset + length);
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

  return { path, size, read, blank };
}
