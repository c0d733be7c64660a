import type { StyleProp, ViewStyle } from 'react-native';

export interface PdfViewProps {
  /** A local file. */
  uri: string;
  /** Shows the first page alone, fitted to the width and still. Otherwise pages scroll and zoom. */
  firstPageOnly?: boolean;
  password?: string;
  /** The view has no size of its own. */
  style: StyleProp<ViewStyle>;
  onLoad(pageCount: number): void;
  /** Pages count from 1. */
  onPageChange?(page: number): void;
  onError(reason: 'password' | 'unreadable'): void;
}

/** In points, as whole numbers. */
export interface PaperSize {
  width: number;
  height: number;
}

export const A4: PaperSize = { width: 595, height: 842 };

export interface Printer {
  /** Resolves to the URI of a temporary file. */
  toPdf(html: string, paper: PaperSize): Promise<string>;
  /** Opens the system's print dialog. Closing it is no error. */
  print(html: string, paper: PaperSize): Promise<void>;
}

/** Resolves to the URI of a temporary MP4, or to the URI it was given. Rejects when aborted. */
export type CompressVideo = (
  uri: string,
  options: { signal: AbortSignal; onProgress(fraction: number): void },
) => Promise<string>;
