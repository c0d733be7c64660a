import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../../shared/components/Header';
import { Screen } from '../../../shared/components/Screen';
import type { ScreenProps } from '../../../shared/routes';

const Recorder = lazy(() => import('./Recorder'));

export function RecordScreen({ route }: ScreenProps<'Record'>) {
  const { t } = useTranslation();

  return (
    <Screen>
      <Header title={t('compose.record.title')} exit="back" />
      <Suspense>
        <Recorder draftId={route.params.draftId} />
      </Suspense>
    </Screen>
  );
}
