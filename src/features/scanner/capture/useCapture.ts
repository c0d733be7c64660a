import type { CameraView } from 'expo-camera';
import { useState } from 'react';
import { useSingleTap } from '../../../shared/hooks/ui/useSingleTap';
import { t } from '../../../shared/i18n';
import { showErrorToast } from '../../../store/toast';
import { tellPageLimit } from '../questions';
import { importPhotos, roomLeft } from './gallery';
import { takePhoto } from './takePhoto';

type Source = 'camera' | 'gallery';

/** Gets photos from one source at a time. A retake or an import ends the visit to the camera. */
export function useCapture(retakeId: string | undefined, onFinished: () => void) {
  const [busyWith, setBusyWith] = useState<Source | null>(null);
  // Both sources reject a call that overlaps another.
  const runAlone = useSingleTap();

  const getFrom = (source: Source, get: () => Promise<void>) =>
    runAlone(async () => {
      if (roomLeft(retakeId) <= 0) return tellPageLimit(t('scanner.limit.full'));

      setBusyWith(source);
      await get().catch(showErrorToast);
      setBusyWith(null);
    });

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
