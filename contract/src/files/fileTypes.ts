import type { AttachmentKind } from '../attachment';

export interface FileType {
  kind: AttachmentKind;
  mime: string;
  extension: string;
}

export const FILE_TYPES = {
  pdf: { kind: 'pdf', mime: 'application/pdf', extension: 'pdf' },
  jpg: { kind: 'image', mime: 'image/jpeg', extension: 'jpg' },
  png: { kind: 'image', mime: 'image/png', extension: 'png' },
  webp: { kind: 'image', mime: 'image/webp', extension: 'webp' },
  mp3: { kind: 'audio', mime: 'audio/mpeg', extension: 'mp3' },
  m4a: { kind: 'audio', mime: 'audio/mp4', extension: 'm4a' },
  aac: { kind: 'audio', mime: 'audio/aac', extension: 'aac' },
  wav: { kind: 'audio', mime: 'audio/wav', extension: 'wav' },
  ogg: { kind: 'audio', mime: 'audio/ogg', extension: 'ogg' },
  opus: { kind: 'audio', mime: 'audio/ogg', extension: 'opus' },
  webmSound: { kind: 'audio', mime: 'audio/webm', extension: 'webm' },
  mp4: { kind: 'video', mime: 'video/mp4', extension: 'mp4' },
  mov: { kind: 'video', mime: 'video/quicktime', extension: 'mov' },
  webm: { kind: 'video', mime: 'video/webm', extension: 'webm' },
} satisfies Record<string, FileType>;

/** PDF readers accept a header anywhere in this many bytes, and some programs write junk first. */
export const PDF_HEADER_RANGE = 1024;

/** What a recording holds. */
export interface Streams {
  hasPicture: boolean;
  hasSound: boolean;
  /** Missing when the recorder never wrote it down. */
  seconds?: number;
}

/** A bad header can state any duration at all. That is no reason to refuse the file. */
export function wholeSeconds(seconds = 0): number | null {
  const secondsInAWeek = 7 * 24 * 60 * 60;
  const isBelievable = seconds > 0 && seconds < secondsInAWeek;
  return isBelievable ? Math.max(1, Math.round(seconds)) : null;
}
