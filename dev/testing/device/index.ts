import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Database } from 'node-sqlite3-wasm';
import WebSocket from 'ws';
import type { Device } from '../../../src/shared/device';
import type { IncomingShare } from '../../../src/shared/device/sharing';
import { createFakePush } from '../../standIns/fakePush';
import { createInbox } from '../../standIns/inbox';
import { databaseOn } from './database';
import { createStorage } from './files';
import { blankPdfOf, PdfView } from './media';
import { createTransfers } from './transfers';

/** A phone for Node. What would leave the app (sharing, printing) is a mock that records its calls. */
export function createTestPhone(apiUrl: string) {
  const folder = mkdtempSync(join(tmpdir(), 'pinweek-phone-'));
  const storage = createStorage(folder);
  const { files, temporaryFile } = storage;
  const sqlite = new Database();
  const shares = createInbox<IncomingShare>();
  const push = createFakePush();
  let savedToken: string | null = null;

  const device: Device = {
    apiUrl,
    tokens: {
      read: async () => savedToken,
      write: async (token) => void (savedToken = token),
      clear: async () => void (savedToken = null),
    },
    files,
    transfers: createTransfers(files),
    database: databaseOn(sqlite),
    printer: {
      toPdf: jest.fn(async (html, paper) => temporaryFile(await blankPdfOf(html, paper))),
      print: jest.fn(async () => {}),
    },
    sharing: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      saveFile: jest.fn(async () => (process.env.EXPO_OS === 'android' ? 'saved' : 'unknown')),
      removeCopies: jest.fn(async () => {}),
    },
    push: push.gateway,
    PdfView,
    compressVideo: jest.fn(async (uri) => uri),
    watchShares: shares.watch,
    openSocket: (url, token) =>
      new WebSocket(url, { headers: { Authorization: `Bearer ${token}` } })
        // A phone's socket does not throw when nobody listens for errors.
        .on('error', () => {}),
    reportError: jest.fn((error) => console.error(error)),
  };

  function erase() {
    sqlite.close();
    rmSync(folder, { recursive: true, force: true });
  }

  return { device, push, storage, deliverShare: shares.deliver, erase };
}
