import { createSavedStore } from './savedStore';

/** From 0 to 1 across the photo. */
type Corner = { x: number; y: number };
type Outline = [Corner, Corner, Corner, Corner];

export interface Picture {
  path: string;
  width: number;
  height: number;
}

/** A photo as the camera or the gallery gave it. */
interface NewPage {
  id: string;
  isReady: false;
  photo: { path: string };
}

export interface ReadyPage {
  id: string;
  isReady: true;
  /** Upright and otherwise untouched: every edit starts from it. */
  photo: Picture;
  /** Where the paper was found, or null if that was unsure. */
  foundCorners: Outline | null;
  edits: { corners: Outline; quarterTurns: number; finish: 'document' | 'greyscale' | 'original' };
  /** A small picture of the edited page. */
  preview: Picture & { sizeBytes: number };
  needsLook: boolean;
}

export type ScanPage = NewPage | ReadyPage;

/** The signed-in account's scan in progress, in page order. */
export const useScanStore = createSavedStore<{ pages: ScanPage[] }>({
  name: 'scan',
  version: 1,
  empty: { pages: [] },
});

export const scanPages = () => useScanStore.getState().pages;

export const useScanPages = () => useScanStore((state) => state.pages);
