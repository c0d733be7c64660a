import { readFileSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { prepareFile } from '../prepareFile';

export const sample = (name) =>
  readFileSync(new URL(`../../../../dev/testing/samples/${name}`, import.meta.url));

/** A sample, padded with zeros to exactly `size` bytes. */
export const sampleOfSize = (name, size) => Buffer.concat([sample(name)], size);

export const PLACE = '+10.5000-030.5000/';

/** What the server makes of these bytes, and the bytes that it would store. */
export async function prepare(bytes) {
  const folder = await mkdtemp(join(tmpdir(), 'pinweek-'));
  const path = join(folder, 'upload');
  try {
    await writeFile(path, bytes);
    const prepared = await prepareFile(path);
    return { ...prepared, bytes: await readFile(path) };
  } finally {
    await rm(folder, { recursive: true });
  }
}

export const bytesOf = (...parts) =>
  Buffer.concat(parts.map((part) => Buffer.from(part, 'latin1')));

export function uint32(...numbers) {
  const bytes = Buffer.alloc(numbers.length * 4);
  numbers.forEach((number, index) => bytes.writeUInt32BE(number, index * 4));
  return bytes;
}
