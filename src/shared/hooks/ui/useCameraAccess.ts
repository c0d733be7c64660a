import { PermissionStatus, useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { t } from '../../i18n';
import { useOnForeground } from './useOnForeground';

interface CameraProblem {
  reason: 'refused' | 'failed';
  /** The button that may put it right. */
  remedy: { label: string; onPress(): void };
}

/** Asks for the camera on mount. Call `onFailure` if it then does not start. */
export function useCameraAccess() {
  const [permission, ask, reread] = useCameraPermissions({ request: true });
  const [hasFailed, setHasFailed] = useState(false);
  useOnForeground(reread);

  function currentProblem(): CameraProblem | null {
    if (permission?.status === PermissionStatus.DENIED) {
      const remedy = permission.canAskAgain
        ? { label: t('common.allowCamera'), onPress: ask }
        : { label: t('common.openSettings'), onPress: openSettings };
      return { reason: 'refused', remedy };
    }
    if (hasFailed) {
      const remedy = { label: t('common.retry'), onPress: () => setHasFailed(false) };
      return { reason: 'failed', remedy };
    }
    return null;
  }

  return {
    isGranted: permission?.granted ?? false,
    problem: currentProblem(),
    onFailure: () => setHasFailed(true),
  };
}
