import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { NoCamera } from '../../../shared/components/NoCamera';
import { useCameraAccess } from '../../../shared/hooks/ui/useCameraAccess';
import { styles } from './capture.styles';
import { PageCamera, type PageCameraProps } from './PageCamera';

/** The camera while its screen is in front, or the reason why there is none. */
export function CameraArea(props: PageCameraProps) {
  const { t } = useTranslation();
  const { isGranted, problem, onFailure } = useCameraAccess();
  const isFocused = useIsFocused();

  if (problem) {
    return (
      <ScrollView contentContainerStyle={styles.problem}>
        <NoCamera
          title={t(`scanner.capture.${problem.reason}.title`)}
          message={t(`scanner.capture.${problem.reason}.message`)}
        >
          <Button compact {...problem.remedy} />
        </NoCamera>
      </ScrollView>
    );
  }
  if (!isGranted || !isFocused) return <View style={styles.blank} />;
  return <PageCamera {...props} onFailure={onFailure} />;
}
