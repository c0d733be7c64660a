import { MAX_SCAN_PAGES } from '@pinweek/contract';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { device } from '../../../shared/device';
import { t } from '../../../shared/i18n';
import { failWith } from '../../../shared/utils/errors';
import { scanPages } from '../../../store/scan';
import { tellPageLimit } from '../questions';
import { addPhoto } from '../scan/pages';

/** How many more photos may be taken or imported. */
export const roomLeft = (retakeId?: string) => (retakeId ? 1 : MAX_SCAN_PAGES - scanPages().length);

/** Some Android galleries ignore the limit that they are given. */
async function addWhatFits(photos: ImagePickerAsset[], retakeId?: string): Promise<void> {
  const fitting = photos.slice(0, roomLeft(retakeId));
  try {
    for (const { uri } of fitting) await addPhoto(uri, retakeId);
  } finally {
    await Promise.allSettled(photos.map(({ uri }) => device().files.discardTemporary(uri)));
  }

  const count = photos.length - fitting.length;
  if (count > 0) void tellPageLimit(t('scanner.limit.leftOut', { count }));
}

/** Resolves to false when the gallery is closed with nothing picked. */
export async function importPhotos(retakeId?: string): Promise<boolean> {
  const room = roomLeft(retakeId);
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: room > 1,
    selectionLimit: room,
    orderedSelection: true,
    shouldDownloadFromNetwork: true,
  }).catch(failWith(t('scanner.capture.noPick')));
  if (!assets) return false;

  await addWhatFits(assets, retakeId);
  return true;
}

/** Android may close the app behind the gallery. It then holds what was picked until asked. */
export async function importInterruptedPick(): Promise<void> {
  const result = await getPendingResultAsync();
  if (result && 'assets' in result && result.assets) await addWhatFits(result.assets);
}
