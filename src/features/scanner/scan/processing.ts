/** The image work on pages. It blocks the JavaScript thread, so it comes a step at a time. */
import { device } from '../../../shared/device';
import { t } from '../../../shared/i18n';
import { withScanFiles } from '../../../shared/scan/storage';
import { ShownError, throwStorageError } from '../../../shared/utils/errors';
import type { Picture, ReadyPage, ScanPage } from '../../../store/scan';
import { findPage, renderPage } from '../imaging';
import {
  GRID_LIMITS,
  type PageEdits,
  type PageLimits,
  type RenderedPage,
} from '../imaging/drawPage';
import { findScanPage, pageNumberOf, replacePage } from './pages';
import { saveUpright } from './saveUpright';

/** Waiting for a timer lets the screen draw, and answer taps, before the thread is blocked again. */
async function readAfterPause(photo: Picture): Promise<Uint8Array> {
  await new Promise((resolve) => setTimeout(resolve));
  return device().files.read(photo.path);
}

export async function renderPhoto(photo: Picture, edits: PageEdits, limits: PageLimits) {
  return renderPage(await readAfterPause(photo), edits, limits);
}

async function savePreview({ jpeg, width, height }: RenderedPage, path: string) {
  await device().files.write(path, jpeg).catch(throwStorageError);
  return { path, width, height, sizeBytes: jpeg.length };
}

async function makeReady(page: ScanPage, newPath: () => string): Promise<ReadyPage> {
  const photo = await saveUpright(page.photo.path, newPath());
  const { sure, edits, preview: drawn } = findPage(await readAfterPause(photo));
  const preview = await savePreview(drawn, newPath());
  const foundCorners = sure ? edits.corners : null;
  return { id: page.id, isReady: true, photo, foundCorners, edits, preview, needsLook: !sure };
}

function throwUnreadable(page: ScanPage, cause: unknown): never {
  if (cause instanceof ShownError) throw cause;
  throw new ShownError(t('scanner.unreadable', { number: pageNumberOf(page.id) }), { cause });
}

/** Finds, straightens and cleans a page, unless that has been done by the time its turn comes. */
export const preparePage = (asked: ScanPage) =>
  withScanFiles(async (newPath) => {
    const page = findScanPage(asked.id) ?? asked;
    if (page.isReady) return page;

    const ready = await makeReady(page, newPath).catch((cause) => throwUnreadable(page, cause));
    await replacePage(page.id, ready);
    return ready;
  });

export const saveEdits = (page: ReadyPage, edits: PageEdits) =>
  withScanFiles(async (newPath) => {
    const drawn = await renderPhoto(page.photo, edits, GRID_LIMITS);
    const preview = await savePreview(drawn, newPath());
    await replacePage(page.id, { ...page, edits, preview, needsLook: false });
  });
