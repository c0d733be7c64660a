import { useTranslation } from 'react-i18next';
import { Button } from '../../shared/components/Button';
import { EmptyState } from '../../shared/components/EmptyState';
import { useIsOffline } from '../../store/connection';

interface Props {
  /** Given for staff. */
  onPost?(): void;
  onRetry(): void;
}

export function EmptyBoard({ onPost, onRetry }: Props) {
  const { t } = useTranslation();

  // Without the server, an empty list says nothing about the board itself.
  if (useIsOffline()) {
    return (
      <EmptyState
        icon="offline"
        tone="amber"
        title={t('board.nothingSaved.title')}
        message={t('board.nothingSaved.message')}
      >
        <Button label={t('common.retry')} icon="retry" onPress={onRetry} />
      </EmptyState>
    );
  }

  return (
    <EmptyState
      icon="board"
      title={t('board.empty.title')}
      message={t(onPost ? 'board.empty.staff' : 'board.empty.student')}
    >
      {onPost && <Button label={t('board.empty.action')} icon="post" onPress={onPost} />}
    </EmptyState>
  );
}
