/** Changes to the list of pages. Each is on disk before a screen shows it. */
import { randomUUID } from 'expo-crypto';
import { device } from '../../../shared/device';
import { sweepScanFiles, withScanFiles } from '../../../shared/scan/storage';
import { throwStorageError } from '../../../shared/utils/errors';
import { scanPages, useScanStore, type ScanPage } from '../../../store/scan';

function savePages(change: (pages: ScanPage[]) => ScanPage[]): Promise<void> {
  return useScanStore.save(({ pages }) => ({ pages: change(pages) }));
}

const without = (pages: ScanPage[], id: string) => pages.filter((page) => page.id !== id);

function withPageAt(pages: ScanPage[], page: ScanPage, index: number): ScanPage[] {
  const others = without(pages, page.id);
  return [...others.slice(0, index), page, ...others.slice(index)];
}

export const findScanPage = (id: string) => scanPages().find((page) => page.id === id);

export const pageNumberOf = (id: string) => scanPages().findIndex((page) => page.id === id) + 1;

export const replacePage = (id: string, replacement: ScanPage) =>
  savePages((pages) => pages.map((page) => (page.id === id ? replacement : page)));

/** Copies a photo into the scan: as its last page, or in place of the page that is retaken. */
export const addPhoto = (uri: string, retakeId?: string) =>
  withScanFiles(async (newPath) => {
    const page: ScanPage = { id: randomUUID(), isReady: false, photo: { path: newPath() } };
    await device().files.copyIn(uri, page.photo.path).catch(throwStorageError);
    if (retakeId) await replacePage(retakeId, page);
    else await savePages((pages) => [...pages, page]);
    return page;
  });

export const movePage = (id: string, toIndex: number) =>
  savePages((pages) => {
    const moved = pages.find((page) => page.id === id);
    return moved ? withPageAt(pages, moved, toIndex) : pages;
  });

/** Its files stay until the scanner closes, for `restorePage`. */
export const deletePage = (id: string) => savePages((pages) => without(pages, id));

export const restorePage = (page: ScanPage, index: number) =>
  savePages((pages) => withPageAt(pages, page, index));

export async function clearScan(): Promise<void> {
  await savePages(() => []);
  await sweepScanFiles();
}
