/** The files of a scan in progress. It is apart from the scanner, which start-up must not load. */
import { scanPages, useScanStore, type ScanPage } from '../../store/scan';
import { currentSession } from '../../store/session';
import { createAccountStorage } from '../utils/accountStorage';

function pathsOf(page: ScanPage): string[] {
  return page.isReady ? [page.photo.path, page.preview.path] : [page.photo.path];
}

export const scanStorage = createAccountStorage({
  store: useScanStore,
  folder: 'scans',
  neededPaths: () => scanPages().flatMap(pathsOf),
});

/** Runs work that writes pictures and then saves their paths, with no sweep or sign-out between. */
export function withScanFiles<Result>(work: (newPath: () => string) => Promise<Result>) {
  return scanStorage.inTurn(() => {
    const session = currentSession();
    if (!session) throw new Error('A scan needs a signed-in account.');
    // Decoders go by a picture's bytes, so one extension serves HEIC and PNG too.
    return work(() => scanStorage.newPath(session.user.id, '.jpg'));
  });
}

/** Removes the files that no page names. Until then a deleted page can be brought back. */
export const sweepScanFiles = () =>
  scanStorage.inTurn(async () => {
    const session = currentSession();
    if (session) await scanStorage.sweep(session.user.id);
  });
