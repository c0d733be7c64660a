import { createStore, del, entries, set } from 'idb-keyval';
import type { FileStore } from '../../../src/shared/device/files';

export interface BrowserFileStore extends FileStore {
  blobAt(path: string): Blob;
  put(path: string, blob: Blob): Promise<void>;
}

const fetchBlob = async (uri: string) => (await fetch(uri)).blob();
const folderOf = (path: string) => path.slice(0, path.lastIndexOf('/'));
const withUri = (blob: Blob) => ({ blob, uri: URL.createObjectURL(blob) });

/** Blobs in IndexedDB. All are listed before the app starts, so that `uriOf` can answer at once. */
export async function openFileStore(): Promise<BrowserFileStore> {
  const disk = createStore('preview', 'files');
  const saved = await entries<string, Blob>(disk);
  const files = new Map(saved.map(([path, blob]) => [path, withUri(blob)]));

  function blobAt(path: string) {
    const file = files.get(path);
    if (!file) throw new Error(`There is no file at ${path}.`);
    return file.blob;
  }

  async function put(path: string, blob: Blob) {
    await set(path, blob, disk);
    files.set(path, withUri(blob));
  }

  async function remove(target: string) {
    for (const [path, { uri }] of files) {
      if (path !== target && !path.startsWith(`${target}/`)) continue;
      await del(path, disk);
      files.delete(path);
      URL.revokeObjectURL(uri);
    }
  }

  return {
    blobAt,
    put,
    remove,
    uriOf: (path) => files.get(path)?.uri ?? `blob:${location.origin}/missing`,
    size: async (path) => files.get(path)?.blob.size ?? null,
    async read(path, range) {
      const whole = blobAt(path);
      const part = range ? whole.slice(range.offset, range.offset + range.length) : whole;
      return new Uint8Array(await part.arrayBuffer());
    },
    write: (path, bytes) => put(path, new Blob([bytes.slice()])),
    copy: async (fromPath, toPath) => put(toPath, blobAt(fromPath)),
    async move(fromPath, toPath) {
      await put(toPath, blobAt(fromPath));
      await remove(fromPath);
    },
    list: async (folder) => [...files.keys()].filter((path) => folderOf(path) === folder),
    sizeOfUri: async (uri) => (await fetchBlob(uri)).size,
    copyIn: async (uri, toPath) => put(toPath, await fetchBlob(uri)),
    // A page's temporary blobs go when the page does.
    discardTemporary: async () => {},
  };
}
