import NetInfo from '@react-native-community/netinfo';
import { runInBackground } from '../shared/background';
import type { Device } from '../shared/device';
import { compressVideo } from './compressVideo';
import { reportError, startCrashReports } from './crashReports';
import { database } from './database';
import { files } from './files';
import { openSocket } from './openSocket';
import { PdfView } from './PdfView';
import { printer } from './printer';
import { push, setUpNotifications } from './push';
import { sharing } from './sharing';
import { tokens } from './tokens';
import { transfers } from './transfers';
import { watchShares } from './watchShares';

function serverAddress(): string {
  const address = process.env.EXPO_PUBLIC_API_URL;
  if (!address) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address.");
  return address.replace(/\/+$/, '');
}

export const phone: Device = {
  apiUrl: serverAddress(),
  tokens,
  files,
  transfers,
  database,
  printer,
  sharing,
  push,
  PdfView,
  compressVideo,
  watchShares,
  openSocket,
  reportError,
};

/** What native libraries need before the first screen, or when the app is started without one. */
export function preparePhone(): void {
  startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
  // Left on, iOS asks a Google address every minute. The app asks its own server instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  setUpNotifications(runInBackground);
  sharing.removeCopies().catch(reportError);
}
