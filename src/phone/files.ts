import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileStore } from '../shared/device/files';

/** A folder of its own, because the database also lives under the documents folder. */
const ROOT = 'store';

export const storedFile = (path: string) => new File(Paths.document, ROOT, path);
const storedFolder = (path: string) => new Directory(Paths.document, ROOT, path);

export function fileToWrite(path: string): File {
  const file = storedFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

async function relocate(how: 'copy' | 'move', source: File, toPath: string): Promise<void> {
  const target = fileToWrite(toPath);
  // Overwriting deletes the target first, which would lose a file sent to its own path.
  if (source.uri !== target.uri) await source[how](target, { overwrite: true });
}

/** iOS spells the same folder with and without `/private`. */
const plainUri = ({ uri }: File | Directory) => uri.replace('file:///private/', 'file:///');

function isTemporary(file: File): boolean {
  const folders = [
    Paths.cache,
    new Directory(Paths.document.parentDirectory, 'tmp'),
    ...Object.values(Paths.appleSharedContainers),
  ];
  return folders.some((folder) => plainUri(file).startsWith(plainUri(folder)));
}

export const files: FileStore = {
  uriOf: (path) => storedFile(path).uri,

  async size(path) {
    const file = storedFile(path);
    return file.exists ? file.size : null;
  },

  async read(path, range) {
    const file = storedFile(path);
    if (!range) return file.bytes();

    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = range.offset;
      return handle.readBytes(range.length);
    } finally {
      handle.close();
    }
  },

  write: async (path, bytes) => fileToWrite(path).write(bytes),
  copy: async (fromPath, toPath) => relocate('copy', storedFile(fromPath), toPath),
  move: async (fromPath, toPath) => relocate('move', storedFile(fromPath), toPath),

  async remove(path) {
    const entry = [storedFile(path), storedFolder(path)].find(({ exists }) => exists);
    entry?.delete();
  },

  async list(path) {
    const folder = storedFolder(path);
    const entries = folder.exists ? folder.list() : [];
    return entries.filter((entry) => entry instanceof File).map(({ name }) => `${path}/${name}`);
  },

  // Android's document providers answer 0 for a size that they do not know.
  sizeOfUri: async (uri) => new File(uri).size || null,
  copyIn: async (uri, toPath) => relocate('copy', new File(uri), toPath),

  async discardTemporary(uri) {
    if (!uri.startsWith('file:')) return;
    const file = new File(uri);
    if (isTemporary(file) && file.exists) file.delete();
  },
};
