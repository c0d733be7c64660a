import type { RemovalReason } from '@pinweek/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../shared/components/Button';
import { EmptyState } from '../../shared/components/EmptyState';

export function GoneNotice({ reason }: { reason: RemovalReason }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon={reason === 'expired' ? 'clock' : 'board'}
      tone="grey"
      title={t(`notice.gone.${reason}.title`)}
      message={t(`notice.gone.${reason}.message`)}
    >
      <Button
        label={t('notice.backToBoard')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Board' }, { pop: true })}
      />
    </EmptyState>
  );
}
