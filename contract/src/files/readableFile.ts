const WINDOW_BYTES = 64 * 1024;
/** Far above what any real recording needs. It bounds the time that a bad file can take. */
const MAX_READS = 3_000_000;

export interface ByteRange {
  start: number;
  /** The first byte after the range. */
  end: number;
}

/** A file that is too large to hold in memory, read a piece at a time. */
export interface ReadableFile {
  size: number;
  /** Gives fewer bytes than asked for where the file ends. */
  read(start: number, length: number): Promise<Uint8Array>;
}

/** Reading past the end of a file throws a RangeError, so every sign of damage is one. */
export const damage = () => new RangeError('The file is damaged.');

export const numbersIn = (bytes: Uint8Array) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** One character for each byte. */
export const lettersIn = (bytes: Uint8Array) => String.fromCharCode(...bytes);

/** Headers lie close together, so one read from disk serves many of them. */
export function readableFile(size: number, readFromDisk: ReadableFile['read']): ReadableFile {
  let held: { start: number; bytes: Uint8Array } = { start: 0, bytes: new Uint8Array() };
  let reads = 0;

  async function read(start: number, length: number) {
    reads += 1;
    if (reads > MAX_READS) throw damage();

    if (start < held.start || start + length > held.start + held.bytes.length) {
      held = { start, bytes: await readFromDisk(start, Math.max(length, WINDOW_BYTES)) };
    }
    const offset = start - held.start;
    return held.bytes.subarray(offset, offset + length);
  }

  return { size, read };
}
