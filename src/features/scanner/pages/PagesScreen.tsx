import { MAX_SCAN_PAGES } from '@pinweek/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Header } from '../../../shared/components/Header';
import { Screen, ScreenBody } from '../../../shared/components/Screen';
import { useScanPages, type ScanPage } from '../../../store/scan';
import { hideToast, showErrorToast } from '../../../store/toast';
import { askHowToResume } from '../questions';
import type { StepProps } from '../routes';
import { clearScan } from '../scan/pages';
import { PageGrid } from './PageGrid';
import { PagesFooter } from './PagesFooter';
import { usePreparing } from './usePreparing';

/** Away from this screen, Undo could bring back a 31st page, or one whose files are gone. */
const withdrawUndoOnLeaving = () => hideToast;

export function PagesScreen({ navigation, route }: StepProps<'Pages'>) {
  const { t } = useTranslation();
  const pages = useScanPages();
  const { isPreparing, hasFailed, retry } = usePreparing(pages);
  const openCamera = () => navigation.navigate('Capture');

  const offerEarlierScan = useEffectEvent(async () => {
    if (!route.params?.isResumed) return;
    if ((await askHowToResume(pages.length)) !== 'startAgain') return;
    await clearScan();
    openCamera();
  });

  useEffect(() => void offerEarlierScan().catch(showErrorToast), []);
  useFocusEffect(withdrawUndoOnLeaving);

  function open(page: ScanPage) {
    if (page.isReady) navigation.navigate('Adjust', { pageId: page.id });
    else retry(page);
  }

  return (
    <Screen>
      <Header
        title={t('scanner.count', { count: pages.length, max: MAX_SCAN_PAGES })}
        exit="back"
      />
      {pages.length > 0 ? (
        <>
          <PageGrid pages={pages} hasFailed={hasFailed} onPressPage={open} onAdd={openCamera} />
          <PagesFooter
            pages={pages}
            isPreparing={isPreparing}
            onDone={() => navigation.navigate('MakePdf')}
          />
        </>
      ) : (
        <ScreenBody>
          <EmptyState
            icon="scan"
            title={t('scanner.pages.emptyTitle')}
            message={t('scanner.pages.emptyMessage')}
          >
            <Button label={t('scanner.pages.add')} icon="camera" onPress={openCamera} />
          </EmptyState>
        </ScreenBody>
      )}
    </Screen>
  );
}
