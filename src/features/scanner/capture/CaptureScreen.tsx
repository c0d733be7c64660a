import { MAX_SCAN_PAGES } from '@pinweek/contract';
import type { CameraView } from 'expo-camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../shared/components/IconButton';
import { useScanPages } from '../../../store/scan';
import { DarkScreen } from '../DarkScreen';
import type { StepProps } from '../routes';
import { CameraArea } from './CameraArea';
import { styles } from './capture.styles';
import { ImportButton, ReviewButton, Shutter } from './CaptureButtons';
import { useCapture } from './useCapture';

export function CaptureScreen({ navigation, route }: StepProps<'Capture'>) {
  const { t } = useTranslation();
  const retakeId = route.params?.retakeId;
  const pages = useScanPages();
  const [camera, setCamera] = useState<CameraView | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);

  function showPages() {
    if (navigation.isFocused()) navigation.popTo('Pages');
  }

  const { busyWith, shoot, pick } = useCapture(retakeId, showPages);
  const isBusy = busyWith !== null;
  const pagesToReview = retakeId ? [] : pages;
  const count = pagesToReview.length;
  const purpose = t(retakeId ? 'scanner.capture.retakeTitle' : 'scanner.capture.title');

  return (
    <DarkScreen
      title={count > 0 ? t('scanner.count', { count, max: MAX_SCAN_PAGES }) : purpose}
      exit="close"
      action={
        camera && (
          <IconButton
            icon={isTorchOn ? 'torchOn' : 'torch'}
            label={t(isTorchOn ? 'scanner.capture.torchOff' : 'scanner.capture.torchOn')}
            variant={isTorchOn ? 'primary' : 'glass'}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )
      }
      controls={
        <View style={styles.buttons}>
          <ImportButton isImporting={busyWith === 'gallery'} disabled={isBusy} onPress={pick} />
          <Shutter disabled={isBusy || !camera} onPress={() => camera && shoot(camera)} />
          <ReviewButton pages={pagesToReview} disabled={isBusy} onPress={showPages} />
        </View>
      }
    >
      <CameraArea
        isTorchOn={isTorchOn}
        hint={t(count > 0 ? 'scanner.capture.nextHint' : 'scanner.capture.firstHint')}
        onCamera={setCamera}
      />
    </DarkScreen>
  );
}
