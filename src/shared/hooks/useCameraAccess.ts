import { PermissionStatus, useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useOnForeground } from './useOnForeground';

/** Asks for the camera on mount. After a refusal, `allow` asks again or, if it cannot, opens Settings. */
export function useCameraAccess() {
  const [permission, ask, reread] = useCameraPermissions({ request: true });
  useOnForeground(reread);

  const canAskAgain = permission?.canAskAgain ?? true;
  return {
    isGranted: permission?.granted ?? false,
    isRefused: permission?.status === PermissionStatus.DENIED,
    canAskAgain,
    allow: canAskAgain ? ask : openSettings,
  };
}
