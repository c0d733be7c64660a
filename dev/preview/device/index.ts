import type { Device } from '../../../src/shared/device';
import { createFakePush, type FakePush } from '../../standIns/fakePush';
import { API_URL_KEY, PRINTER_URL_KEY } from '../storageKeys';
import { compressVideo } from './compressVideo';
import { openDatabase } from './database';
import { openFileStore } from './files';
import { PdfView } from './PdfView';
import { createPrinter } from './printer';
import { createSharing, listenForDrops } from './sharing';
import { tokens } from './tokens';
import { createTransfers } from './transfers';

declare global {
  interface Window {
    /** For tests and the browser's console, to read and tap pushes. */
    fakePush: FakePush;
  }
}

const DEV_SERVER = `http://${location.hostname}:4000`;

export async function openBrowserDevice(): Promise<Device> {
  const watchShares = listenForDrops();
  window.fakePush = createFakePush();
  const [files, database] = await Promise.all([openFileStore(), openDatabase()]);

  return {
    apiUrl: localStorage.getItem(API_URL_KEY) ?? DEV_SERVER,
    tokens,
    files,
    transfers: createTransfers(files),
    database,
    printer: createPrinter(localStorage.getItem(PRINTER_URL_KEY) ?? DEV_SERVER),
    sharing: createSharing(files),
    push: window.fakePush.gateway,
    PdfView,
    compressVideo,
    watchShares,
    openSocket: (url) => new WebSocket(url),
    reportError: (error) => window.reportError(error),
  };
}
