import { CameraView } from 'expo-camera';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components/Text';
import { colors, spacing } from '../../../shared/theme';
import { Fitted } from '../Fitted';
import { styles } from './capture.styles';

/** iOS crops a photo to its preview, so the preview has the shape of the sensor. */
const SENSOR = { width: 3, height: 4 };

export interface PageCameraProps {
  isTorchOn: boolean;
  hint: string;
  /** Given the camera once it can shoot, and null when it is gone. */
  onCamera(camera: CameraView | null): void;
}

export function PageCamera({
  isTorchOn,
  hint,
  onCamera,
  onFailure,
}: PageCameraProps & { onFailure(): void }) {
  const camera = useRef<CameraView>(null);
  useEffect(() => () => onCamera(null), [onCamera]);

  return (
    <>
      <Fitted shape={SENSOR} margin={spacing.small}>
        {() => (
          <View style={styles.viewfinder}>
            <CameraView
              ref={camera}
              enableTorch={isTorchOn}
              onCameraReady={() => onCamera(camera.current)}
              onMountError={onFailure}
              style={StyleSheet.absoluteFill}
            />
          </View>
        )}
      </Fitted>
      <Text variant="detailStrong" color={colors.white} centered style={styles.hint}>
        {hint}
      </Text>
    </>
  );
}
