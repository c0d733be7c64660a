import type { ComponentType } from 'react';
import type { Database } from './database';
import type { FileStore, Transfers } from './files';
import type { CompressVideo, PdfViewProps, Printer } from './media';
import type { PushGateway } from './push';
import type { Sharing, WatchShares } from './sharing';

export interface TokenStore {
  /** Null means signed out. A store that cannot be read rejects instead. */
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** Everything that cannot run off a phone. An entry point hands one in before the app renders. */
export interface Device {
  /** The server's address, with no slash at the end. */
  apiUrl: string;
  tokens: TokenStore;
  files: FileStore;
  transfers: Transfers;
  database: Database;
  printer: Printer;
  sharing: Sharing;
  push: PushGateway;
  PdfView: ComponentType<PdfViewProps>;
  compressVideo: CompressVideo;
  watchShares: WatchShares;
  openSocket(url: string, token: string): WebSocket;
  reportError(error: unknown): void;
}

let installed: Device | null = null;

export function installDevice(given: Device): void {
  installed = given;
}

export function device(): Device {
  if (!installed) throw new Error('The entry point must call installDevice() first.');
  return installed;
}
