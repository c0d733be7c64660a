import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Footer } from '../../../shared/components/Footer';
import { Text } from '../../../shared/components/Text';
import { colors, tones } from '../../../shared/theme';
import { formatSize } from '../../../shared/utils/fileSize';
import type { ScanPage } from '../../../store/scan';
import { estimatePdfBytes } from '../pdf/estimatePdfBytes';

interface Props {
  pages: ScanPage[];
  isPreparing: boolean;
  onDone(): void;
}

export function PagesFooter({ pages, isPreparing, onDone }: Props) {
  const { t } = useTranslation();
  const ready = pages.filter((page) => page.isReady);
  const toCheck = pages.filter((page) => !page.isReady || page.needsLook);

  return (
    <Footer>
      <Text variant="detail" color={colors.muted} centered>
        {isPreparing
          ? t('scanner.pages.progress', { ready: ready.length, total: pages.length })
          : t('scanner.pages.size', { size: formatSize(estimatePdfBytes(ready)) })}
        {!isPreparing && toCheck.length > 0 && (
          <Text variant="detailStrong" color={tones.amber.color}>
            {t('scanner.pages.toCheck', { count: toCheck.length })}
          </Text>
        )}
      </Text>
      <Button label={t('common.done')} onPress={onDone} />
    </Footer>
  );
}
