/**
 * The app's own storage, which the system never empties. A path is relative, like
 * `outbox/<uuid>.pdf`, because the folder behind it moves when the app is updated: store paths,
 * never URIs. Whatever writes a file makes its folder and replaces what was there.
 */
export interface FileStore {
  /** For players, viewers and other native libraries. */
  uriOf(path: string): string;
  /** Null when there is no such file. */
  size(path: string): Promise<number | null>;
  /** The whole file, or as much of a range as the file holds. */
  read(path: string, range?: { offset: number; length: number }): Promise<Uint8Array>;
  write(path: string, bytes: Uint8Array): Promise<void>;
  copy(fromPath: string, toPath: string): Promise<void>;
  move(fromPath: string, toPath: string): Promise<void>;
  /** Removes a file or a whole folder. One that is already gone is no error. */
  remove(path: string): Promise<void>;
  /** The paths of the files in a folder. */
  list(folder: string): Promise<string[]>;

  /** The size of a file outside the store, before it is copied. Null when its provider will not say. */
  sizeOfUri(uri: string): Promise<number | null>;
  /** Copies a file from outside the store, and leaves the original alone. */
  copyIn(uri: string, toPath: string): Promise<void>;
  /** Deletes what a picker, camera or compressor left in the app's temporary folders, and nothing else. */
  discardTemporary(uri: string): Promise<void>;
}

export interface Transfer {
  url: string;
  path: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(bytesDone: number): void;
}

export interface Transfers {
  /** Streams a multipart form of `name`, then `file`. Resolves for any status; rejects without a reply. */
  upload(
    transfer: Transfer & { name: string; mime: string },
  ): Promise<{ status: number; body: string }>;
  /** Rejects unless the status is 2xx. An interrupted download may leave part of the file at `path`. */
  download(transfer: Transfer): Promise<void>;
}
