import { readFileSync } from 'node:fs';
import path from 'node:path';

/** A file as a person has it: to upload, to pick, or to share into the app. */
export interface TestFile {
  name: string;
  bytes: Uint8Array;
}

/** One of the files in `samples/`. */
export function sample(name: string): TestFile {
  return { name, bytes: readFileSync(path.join(__dirname, 'samples', name)) };
}

/** The same file with zeros at its end, for tests about size. */
export function paddedTo(sizeBytes: number, file: TestFile): TestFile {
  return { ...file, bytes: Buffer.concat([file.bytes], sizeBytes) };
}
