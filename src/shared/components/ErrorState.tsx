import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../store/connection';
import { messageOf } from '../utils/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** In place of what failed to load. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  return (
    <EmptyState
      icon={isOffline ? 'offline' : 'error'}
      tone={isOffline ? 'amber' : 'red'}
      title={t('common.errors.loadFailed')}
      message={messageOf(error)}
    >
      <Button label={t('common.retry')} icon="retry" onPress={onRetry} />
    </EmptyState>
  );
}
