import { Camera } from 'expo-camera';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { t } from '../../../shared/i18n';
import { confirm } from '../../../store/dialog';

const SENSORS = {
  camera: { icon: 'camera', ask: () => requestCameraPermissionsAsync() },
  // Through expo-camera, so that asking does not load the recorder.
  microphone: { icon: 'record', ask: () => Camera.requestMicrophonePermissionsAsync() },
} as const;

/** Asks for a sensor. When the system will no longer ask, it offers the phone's Settings. */
export async function mayUse(sensor: keyof typeof SENSORS): Promise<boolean> {
  const { icon, ask } = SENSORS[sensor];
  const { granted, canAskAgain } = await ask();
  if (granted || canAskAgain) return granted;

  const wantsSettings = await confirm({
    icon,
    tone: 'amber',
    title: t(`compose.access.${sensor}.title`),
    message: t(`compose.access.${sensor}.message`),
    action: t('common.openSettings'),
  });
  if (wantsSettings) await openSettings();
  return false;
}
