import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { EmptyState } from '../../../shared/components/EmptyState';
import { useCameraAccess } from '../../../shared/hooks/useCameraAccess';
import { View } from 'react-native';
import { styles } from './join.styles';
import { Viewfinder } from './Viewfinder';

/** The camera, or the reason why there is none. */
export function CodeScanner({ onCode }: { onCode(code: string): Promise<void> }) {
  const { t } = useTranslation();
  const access = useCameraAccess();
  const [hasFailed, setHasFailed] = useState(false);

  if (access.isRefused) {
    return (
      <NoCamera
        title={t('department.join.cameraRefused')}
        message={t('department.join.cameraRefusedMessage')}
        action={t(access.canAskAgain ? 'department.join.allowCamera' : 'common.openSettings')}
        onPress={access.allow}
      />
    );
  }
  if (hasFailed) {
    return (
      <NoCamera
        title={t('department.join.cameraFailed')}
        message={t('department.join.cameraFailedMessage')}
        action={t('common.retry')}
        onPress={() => setHasFailed(false)}
      />
    );
  }
  if (!access.isGranted) return <View style={styles.viewfinder} />;
  return <Viewfinder onCode={onCode} onFailure={() => setHasFailed(true)} />;
}

interface NoCameraProps {
  title: string;
  message: string;
  action: string;
  onPress(): void;
}

function NoCamera({ action, onPress, ...words }: NoCameraProps) {
  return (
    <Card style={styles.noCamera}>
      <EmptyState icon="camera" tone="amber" {...words}>
        <Button label={action} variant="outline" compact onPress={onPress} />
      </EmptyState>
    </Card>
  );
}
