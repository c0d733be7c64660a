import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Header } from '../../../shared/components/Header';
import { Screen, ScreenBody } from '../../../shared/components/Screen';
import { ShownError } from '../../../shared/utils/errors';
import type { StepProps } from '../routes';
import { PdfProgress } from './PdfProgress';

export function MakePdfScreen({ navigation }: StepProps<'MakePdf'>) {
  const { t } = useTranslation();
  const [error, setError] = useState<Error | null>(null);

  return (
    <Screen>
      <Header title={t('scanner.pdf.title')} exit="back" />
      <ScreenBody aria-live="polite">
        {error ? (
          <EmptyState
            icon="error"
            tone="red"
            title={t('scanner.pdf.failed')}
            message={error instanceof ShownError ? error.message : t('scanner.pdf.failedMessage')}
          >
            <Button label={t('common.retry')} icon="retry" onPress={() => setError(null)} />
            <Button
              label={t('scanner.pdf.backToPages')}
              variant="quiet"
              onPress={navigation.goBack}
            />
          </EmptyState>
        ) : (
          <PdfProgress onFailure={setError} />
        )}
      </ScreenBody>
    </Screen>
  );
}
