/** A file in the app's storage, and the name that it has for people. */
export interface NamedFile {
  path: string;
  name: string;
  mime: string;
}

/** Backing out of any of these is no error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: NamedFile): Promise<void>;
  /** Lets the user keep a copy. Only Android can tell that it was saved; iOS never says. */
  saveFile(file: NamedFile): Promise<'saved' | 'unknown'>;
  /** Deletes the copies that were made for other apps, which may read them after the sheet closes. */
  removeCopies(): Promise<void>;
}

export interface IncomingShare {
  /** Null when the other app sent no readable file. */
  file: { uri: string; name: string | null } | null;
  /** Call once the file is copied or refused. It deletes the system's copy, never the user's original. */
  release(): Promise<void>;
}

/** Tells the listener of the share that started the app and of each later one. Returns how to stop. */
export type WatchShares = (listener: (share: IncomingShare) => void) => () => void;
