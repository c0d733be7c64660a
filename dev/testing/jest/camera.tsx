/** A camera that sees nothing. A test fires its events at the view with the test id "camera". */
import { createPermissionHook, PermissionStatus } from 'expo';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

const answers = {
  allowed: { status: PermissionStatus.GRANTED, granted: true, canAskAgain: true },
  refused: { status: PermissionStatus.DENIED, granted: false, canAskAgain: true },
  refusedForGood: { status: PermissionStatus.DENIED, granted: false, canAskAgain: false },
};

let permission = answers.allowed;

export function setCameraAccess(answer: keyof typeof answers) {
  permission = answers[answer];
}

const readPermission = async () => ({ ...permission, expires: 'never' as const });

export const takePictureAsync = jest.fn();

function CameraView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ takePictureAsync }), []);
  return <View testID="camera" {...props} />;
}

export const camera = {
  PermissionStatus,
  useCameraPermissions: createPermissionHook({
    getMethod: readPermission,
    requestMethod: readPermission,
  }),
  CameraView,
};
