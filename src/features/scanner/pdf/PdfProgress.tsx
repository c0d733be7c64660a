import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { useStayAwake } from '../../../shared/hooks/ui/useStayAwake';
import { scanPages } from '../../../store/scan';
import { makePdf } from './makePdf';

/** Makes the PDF for as long as it is shown, and then closes the scanner. */
export function PdfProgress({ onFailure }: { onFailure(error: Error): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [total] = useState(scanPages().length);
  const [drawn, setDrawn] = useState(0);
  const [outcome, setOutcome] = useState<'attached' | 'cancelled'>();
  useStayAwake();

  useEffect(() => {
    const making = new AbortController();
    makePdf(making.signal, setDrawn).then(setOutcome, onFailure);
    return () => making.abort();
  }, [onFailure]);

  // A tapped push may have put a notice in front, and going back would close that instead.
  useEffect(() => {
    if (outcome === 'attached' && isFocused) navigation.getParent()?.goBack();
  }, [outcome, isFocused, navigation]);

  const step =
    drawn < total ? t('scanner.pageOf', { number: drawn + 1, total }) : t('scanner.pdf.joining');

  return (
    <EmptyState icon="pdf" title={step} message={t('scanner.pdf.wait')}>
      <ProgressBar fraction={drawn / (total + 1)} label={t('scanner.pdf.title')} />
      <Button label={t('common.cancel')} variant="quiet" onPress={navigation.goBack} />
    </EmptyState>
  );
}
