import type { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { t } from '../../../shared/i18n';
import { showErrorToast } from '../../../store/toast';
import { tellPageLimit } from '../questions';
import { importPhotos, roomLeft } from './gallery';
import { takePhoto } from './takePhoto';

type Source = 'camera' | 'gallery';

/** Gets photos from one source at a time. A retake or an import ends the visit to the camera. */
export function useCapture(retakeId: string | undefined, onFinished: () => void) {
  const [busyWith, setBusyWith] = useState<Source | null>(null);
  // A second tap can come before the next render, and both sources reject an overlapping call.
  const isBusy = useRef(false);

  async function getFrom(source: Source, get: () => Promise<void>) {
    if (isBusy.current) return;
    if (roomLeft(retakeId) <= 0) return tellPageLimit(t('scanner.limit.full'));

    isBusy.current = true;
    setBusyWith(source);
    await get().catch(showErrorToast);
    isBusy.current = false;
    setBusyWith(null);
  }

  const shoot = (camera: CameraView) =>
    getFrom('camera', async () => {
      await takePhoto(camera, retakeId);
      if (retakeId) onFinished();
    });

  const pick = () =>
    getFrom('gallery', async () => {
      if (await importPhotos(retakeId)) onFinished();
    });

  return { busyWith, shoot, pick };
}
