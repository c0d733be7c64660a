import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { dirname, extname, join, posix } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { FileStore } from '../../../src/shared/device/files';
import type { TestFile } from '../files';

/** Absolute paths, URIs, and the characters that break Android's strict reading of a path. */
const UNUSABLE_PATH = /^\/|:|\.\.\/|[[\]%#]/;

function namesUnder(folder: string) {
  if (!fs.existsSync(folder)) return [];
  const entries = fs.readdirSync(folder, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}

/** A phone's storage, in a folder: the app's own files, and the system's temporary ones. */
export function createStorage(root: string) {
  const ownFolder = join(root, 'documents');
  const temporaryFolder = join(root, 'temporary');

  function onDisk(path: string) {
    if (UNUSABLE_PATH.test(path)) throw new Error(`A phone cannot store a file at ${path}.`);
    return join(ownFolder, path);
  }

  function withFolder(file: string) {
    fs.mkdirSync(dirname(file), { recursive: true });
    return file;
  }

  const target = (path: string) => withFolder(onDisk(path));
  const sizeOf = (file: string) => fs.statSync(file, { throwIfNoEntry: false })?.size ?? null;

  const files: FileStore = {
    uriOf: (path) => pathToFileURL(onDisk(path)).href,
    size: async (path) => sizeOf(onDisk(path)),
    async read(path, range) {
      const whole = fs.readFileSync(onDisk(path));
      return new Uint8Array(
        range ? whole.subarray(range.offset, range.offset + range.length) : whole,
      );
    },
    write: async (path, bytes) => fs.writeFileSync(target(path), bytes),
    copy: async (fromPath, toPath) => fs.copyFileSync(onDisk(fromPath), target(toPath)),
    move: async (fromPath, toPath) => fs.renameSync(onDisk(fromPath), target(toPath)),
    remove: async (path) => fs.rmSync(onDisk(path), { recursive: true, force: true }),
    async list(folder) {
      if (!fs.existsSync(onDisk(folder))) return [];
      const entries = fs.readdirSync(onDisk(folder), { withFileTypes: true });
      return entries.filter((entry) => entry.isFile()).map(({ name }) => posix.join(folder, name));
    },
    sizeOfUri: async (uri) => sizeOf(fileURLToPath(uri)),
    copyIn: async (uri, toPath) => fs.copyFileSync(fileURLToPath(uri), target(toPath)),
    async discardTemporary(uri) {
      const file = fileURLToPath(uri);
      if (dirname(file) === temporaryFolder) fs.rmSync(file, { force: true });
    },
  };

  function temporaryFile({ name, bytes }: TestFile): string {
    const file = withFolder(join(temporaryFolder, randomUUID() + extname(name)));
    fs.writeFileSync(file, bytes);
    return pathToFileURL(file).href;
  }

  return {
    files,
    temporaryFile,
    storedFiles: () => namesUnder(ownFolder),
    temporaryFiles: () => namesUnder(temporaryFolder),
  };
}
