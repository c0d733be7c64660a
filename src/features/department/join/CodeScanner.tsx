import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { NoCamera } from '../../../shared/components/NoCamera';
import { useCameraAccess } from '../../../shared/hooks/ui/useCameraAccess';
import { View } from 'react-native';
import { styles } from './join.styles';
import { Viewfinder } from './Viewfinder';

/** The camera, or the reason why there is none. */
export function CodeScanner({ onCode }: { onCode(code: string): Promise<void> }) {
  const { t } = useTranslation();
  const { isGranted, problem, onFailure } = useCameraAccess();

  if (problem) {
    return (
      <NoCamera
        title={t(`department.join.camera.${problem.reason}.title`)}
        message={t(`department.join.camera.${problem.reason}.message`)}
      >
        <Button variant="outline" compact {...problem.remedy} />
      </NoCamera>
    );
  }
  if (!isGranted) return <View style={styles.viewfinder} />;
  return <Viewfinder onCode={onCode} onFailure={onFailure} />;
}
