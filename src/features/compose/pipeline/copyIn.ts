import { fileRefusals, MAX_ATTACHMENT_BYTES } from '@pinweek/contract';
import { device } from '../../../shared/device';
import { t } from '../../../shared/i18n';
import { failWith, ShownError, throwStorageError } from '../../../shared/utils/errors';
import type { PickedFile } from '../../../store/drafts';
import { inspect, type InspectedFile } from './inspect';

const VIDEO_NAME = /\.(mp4|m4v|mov|webm)$/i;

/** Refuses a file that is over every limit without first filling the phone with a copy of it. */
export async function copyIn({ uri, name, isFromCamera }: PickedFile, path: string): Promise<void> {
  const { files } = device();
  const unreadable = failWith(t('compose.attachment.unreadable'));

  const sizeBytes = await files.sizeOfUri(uri).catch(unreadable);
  if (!isFromCamera && (sizeBytes ?? 0) > MAX_ATTACHMENT_BYTES.video) {
    const isVideo = VIDEO_NAME.test(name ?? uri);
    throw new ShownError(
      isVideo ? fileRefusals.tooLarge('video') : fileRefusals.tooLargeForAnyKind,
    );
  }
  await files.copyIn(uri, path).catch(unreadable);
}

/** Takes over the temporary file that a compressor made. */
export async function takeResult(uri: string, barePath: string): Promise<InspectedFile> {
  const { files } = device();
  try {
    await files.copyIn(uri, barePath).catch(throwStorageError);
  } finally {
    await files.discardTemporary(uri);
  }
  return inspect(barePath);
}
