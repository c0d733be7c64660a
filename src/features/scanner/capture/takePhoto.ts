import type { CameraCapturedPicture, CameraView } from 'expo-camera';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { device } from '../../../shared/device';
import { t } from '../../../shared/i18n';
import { ShownError } from '../../../shared/utils/errors';
import { addPhoto, pageNumberOf } from '../scan/pages';

const GIVE_UP_AFTER_MS = 10_000;

/** A camera that fails may reject, answer with nothing, or (on Android) never answer. */
function shoot(camera: CameraView): Promise<CameraCapturedPicture | undefined> {
  return new Promise((resolve) => {
    const giveUp = () => resolve(undefined);
    const timer = setTimeout(giveUp, GIVE_UP_AFTER_MS);
    // With `exif` or `skipProcessing` on, Android would leave the photo on its side.
    camera
      .takePictureAsync({ quality: 0.9 })
      .then(resolve, giveUp)
      .finally(() => clearTimeout(timer));
  });
}

/** Only saves the photo, so that the shutter is free again at once. */
export async function takePhoto(camera: CameraView, retakeId?: string): Promise<void> {
  void impactAsync(ImpactFeedbackStyle.Medium);
  const photo = await shoot(camera);
  if (!photo) throw new ShownError(t('scanner.capture.noPhoto'));

  try {
    const page = await addPhoto(photo.uri, retakeId);
    const number = pageNumberOf(page.id);
    AccessibilityInfo.announceForAccessibility(t('scanner.capture.taken', { number }));
  } finally {
    await device().files.discardTemporary(photo.uri);
  }
}
