import { useTranslation } from 'react-i18next';
import { colors } from '../theme';
import { messageOf } from '../utils/errors';
import { Banner } from './Banner';
import { TextLink } from './TextLink';

/** For a part of a screen that failed to load. */
export function RetryBanner({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();

  return (
    <Banner icon="error" tone="red" message={messageOf(error)}>
      <TextLink label={t('common.retry')} color={colors.danger} onPress={onRetry} />
    </Banner>
  );
}
