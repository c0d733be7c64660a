import { MAX_LENGTH, MB } from './limits';
import { lineOfText } from './text';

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

export const fileNameSchema = lineOfText({
  label: "The file's name",
  min: 0,
  max: MAX_LENGTH.fileName,
});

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
  damaged:
    'This file is damaged or incomplete. Save or download it again, then attach the new copy.',
  unsupported:
    `This type of file can't be attached. Use a PDF (up to ${limitOf('pdf')}), ` +
    `a JPEG, PNG or WebP image (${limitOf('image')}), ` +
    `MP3, M4A, AAC, WAV or Ogg audio (${limitOf('audio')}), ` +
    `or an MP4, MOV or WebM video (${limitOf('video')}).`,
  tooLarge: (kind: AttachmentKind) =>
    `This ${KIND_NAMES[kind]} is too large. The limit is ${limitOf(kind)}.`,
  tooLargeForAnyKind:
    `This file is too large. The limit is ${limitOf('video')} for a video, ` +
    `${limitOf('pdf')} for a PDF, ${limitOf('audio')} for audio and ${limitOf('image')} for an image.`,
};
