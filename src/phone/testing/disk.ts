import { Directory, File } from 'expo-file-system';
import { nativeError } from './platform';

/** What `java.net.URI` accepts, which Android parses every file address with. */
const STRICT_URI = /^([\w\-.!~*'():@&=+$,;/]|%[0-9A-F]{2})*$/i;

const ROOTS = [
  'file:///mock/document',
  'file:///mock/cache',
  'file:///mock/tmp',
  'file:///private',
  'file:///storage',
  'content://documents',
];

function emptyDisk() {
  for (const root of ROOTS) {
    const folder = new Directory(root);
    folder.create({ intermediates: true, overwrite: true });
  }
}

/** Makes Expo's in-memory file system as strict as a phone's, and empties it before each test. */
export function setUpStrictDisk() {
  const file = Object.getPrototypeOf(File.prototype);
  const folder = Object.getPrototypeOf(Directory.prototype);
  const { copy, move, rename } = file;

  file.validatePath = function () {
    if (!STRICT_URI.test(this.uri)) throw new Error(`Illegal character in path: ${this.uri}`);
  };
  folder.validatePath = function () {
    if (!this.uri.endsWith('/')) this.uri += '/';
  };
  file.rename = function (name) {
    if (/[/\\]/.test(name)) throw new Error('child name must be a single path segment');
    if (Buffer.byteLength(name) > 255) throw new Error('File name too long');
    rename.call(this, encodeURIComponent(name));
  };

  const strictly = (relocate) =>
    async function (destination, options) {
      await Promise.resolve();
      const isFolder = destination instanceof Directory;
      const target = isFolder ? new File(destination.uri + this.uri.split('/').pop()) : destination;
      if (target.exists && !options?.overwrite) throw nativeError('ERR_DESTINATION_ALREADY_EXISTS');
      if (target.exists) target.delete();
      await relocate.call(this, target);
    };
  file.copy = strictly(copy);
  file.move = strictly(move);

  beforeEach(emptyDisk);
}

export function putFile(uri, text = 'content') {
  const file = new File(uri);
  file.create({ intermediates: true });
  file.write(text);
  return file;
}

export const bytesOf = (text) => new TextEncoder().encode(text);
export const textOf = (bytes) => Buffer.from(bytes).toString();
