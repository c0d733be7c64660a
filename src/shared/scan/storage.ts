/** The files of a scan in progress. It is apart from the scanner, which start-up must not load. */
import { randomUUID } from 'expo-crypto';
import { scanPages, useScanStore, type ScanPage } from '../../store/scan';
import { currentSession } from '../../store/session';
import { device } from '../device';
import { oneAtATime } from '../utils/oneAtATime';

const inTurn = oneAtATime();
const folderOf = (userId: string) => `scans/${userId}`;

function pathsOf(page: ScanPage): string[] {
  return page.isReady ? [page.photo.path, page.preview.path] : [page.photo.path];
}

/** A file that cannot be removed now goes in the next sweep. */
async function sweep(userId: string): Promise<void> {
  const { files } = device();
  const stored = await files.list(folderOf(userId));
  const needed = scanPages().flatMap(pathsOf);
  await Promise.allSettled(stored.filter((path) => !needed.includes(path)).map(files.remove));
}

/** Runs work that writes pictures and then saves their paths, with no sweep or sign-out between. */
export function withScanFiles<Result>(work: (newPath: () => string) => Promise<Result>) {
  return inTurn(() => {
    const session = currentSession();
    if (!session) throw new Error('A scan needs a signed-in account.');
    // Decoders go by a picture's bytes, so one extension serves HEIC and PNG too.
    return work(() => `${folderOf(session.user.id)}/${randomUUID()}.jpg`);
  });
}

/** Removes the files that no page names. Until then a deleted page can be brought back. */
export const sweepScanFiles = () =>
  inTurn(async () => {
    const session = currentSession();
    if (session) await sweep(session.user.id);
  });

export const scanStorage = {
  open: (userId: string) =>
    inTurn(async () => {
      await useScanStore.open(userId);
      await sweep(userId);
    }),
  close: () => inTurn(useScanStore.close),
  erase: (userId: string) =>
    inTurn(async () => {
      await useScanStore.erase(userId);
      await device().files.remove(folderOf(userId));
    }),
};
