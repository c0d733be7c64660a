import { readJoinCode } from '@pinweek/contract';
import { CameraView, type BarcodeScanningResult } from 'expo-camera';
import { selectionAsync } from 'expo-haptics';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Button } from '../../../shared/components/Button';
import { Text } from '../../../shared/components/Text';
import { colors } from '../../../shared/theme';
import { styles } from './join.styles';

const FRAME_CORNERS =
  'M2 22V10a8 8 0 0 1 8-8h12 M78 2h12a8 8 0 0 1 8 8v12 M98 78v12a8 8 0 0 1-8 8H78 M22 98H10a8 8 0 0 1-8-8V78';

interface Props {
  onCode(code: string): Promise<void>;
  onFailure(): void;
}

/** Takes one code and then rests, or a declined code that is still in view would ask again at once. */
export function Viewfinder({ onCode, onFailure }: Props) {
  const { t } = useTranslation();
  const [stage, setStage] = useState<'aim' | 'notOurs' | 'checking' | 'resting'>('aim');
  // A ref, because the camera reports a code several times before the next render.
  const hasCode = useRef(false);

  async function read({ data }: BarcodeScanningResult) {
    if (hasCode.current) return;
    const code = readJoinCode(data);
    if (!code) return setStage('notOurs');

    hasCode.current = true;
    void selectionAsync();
    setStage('checking');
    await onCode(code);
    setStage('resting');
  }

  function scanAgain() {
    hasCode.current = false;
    setStage('aim');
  }

  return (
    <View style={styles.viewfinder}>
      <CameraView
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onBarcodeScanned={read}
        onMountError={onFailure}
        style={StyleSheet.absoluteFill}
      />
      {stage === 'resting' ? (
        <View style={[styles.overlay, styles.dimmed]}>
          <Button label={t('department.join.scanAgain')} icon="scan" onPress={scanAgain} />
        </View>
      ) : (
        <View style={styles.overlay}>
          <View aria-hidden style={styles.frame}>
            <Svg viewBox="0 0 100 100" width="100%" height="100%" style={StyleSheet.absoluteFill}>
              <Path
                d={FRAME_CORNERS}
                fill="none"
                stroke={colors.actionOnDark}
                strokeWidth={2}
                strokeLinecap="round"
              />
            </Svg>
          </View>
          <View aria-live="polite" style={styles.hint}>
            <Text variant="detailStrong" color={colors.white} centered>
              {t(`department.join.${stage}`)}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}
