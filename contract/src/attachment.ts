import { MB } from './limits';

export type AttachmentKind = 'pdf' | 'image' | 'audio' | 'video';

export interface Attachment {
  kind: AttachmentKind;
  /** `<uuid>.<true extension>`: iOS players go by the extension. */
  fileKey: string;
  /** `/files/<fileKey>`, relative to the server's address. */
  url: string;
  name: string;
  sizeBytes: number;
  mime: string;
  durationSec: number | null;
}

export const MAX_ATTACHMENT_BYTES: Record<AttachmentKind, number> = {
  pdf: 25 * MB,
  image: 10 * MB,
  audio: 20 * MB,
  video: 100 * MB,
};

const KIND_NAMES: Record<AttachmentKind, string> = {
  pdf: 'PDF',
  image: 'image',
  audio: 'audio clip',
  video: 'video',
};

const limitOf = (kind: AttachmentKind) => `${MAX_ATTACHMENT_BYTES[kind] / MB} MB`;

/** The phone and the server refuse a file in the same words. */
export const fileRefusals = {
  empty: 'This file is empty.',
  unsupported:
    `This type of file can't be attached. Use a PDF (up to ${limitOf('pdf')}), ` +
    `a JPEG, PNG or WebP image (${limitOf('image')}), ` +
    `MP3, M4A, AAC, WAV or Ogg audio (${limitOf('audio')}), ` +
    `or an MP4, MOV or WebM video (${limitOf('video')}).`,
  tooLarge: (kind: AttachmentKind) =>
    `This ${KIND_NAMES[kind]} is too large. The limit is ${limitOf(kind)}.`,
};
