import { useIsFocused } from '@react-navigation/native';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { EmptyState } from '../../../shared/components/EmptyState';
import { useCameraAccess } from '../../../shared/hooks/useCameraAccess';
import { styles } from './capture.styles';
import { PageCamera, type PageCameraProps } from './PageCamera';

/** The camera while its screen is in front, or the reason why there is none. */
export function CameraArea(props: PageCameraProps) {
  const { t } = useTranslation();
  const access = useCameraAccess();
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);

  if (access.isRefused) {
    const label = t(access.canAskAgain ? 'scanner.capture.allow' : 'common.openSettings');
    return <Obstacle reason="refused" remedy={{ label, onPress: access.allow }} />;
  }
  if (hasFailed) {
    const retry = () => setHasFailed(false);
    return <Obstacle reason="failed" remedy={{ label: t('common.retry'), onPress: retry }} />;
  }
  if (!access.isGranted || !isFocused) return <View style={styles.blank} />;
  return <PageCamera {...props} onFailure={() => setHasFailed(true)} />;
}

interface ObstacleProps {
  reason: 'refused' | 'failed';
  remedy: ComponentProps<typeof Button>;
}

function Obstacle({ reason, remedy }: ObstacleProps) {
  const { t } = useTranslation();

  return (
    <ScrollView contentContainerStyle={styles.obstacle}>
      <Card style={styles.obstacleCard}>
        <EmptyState
          icon="camera"
          tone="amber"
          title={t(`scanner.capture.${reason}`)}
          message={t(`scanner.capture.${reason}Message`)}
        >
          <Button compact {...remedy} />
        </EmptyState>
      </Card>
    </ScrollView>
  );
}
