import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { device } from '../../device';
import { colors, radius, shadows, tones } from '../../theme';
import { Text } from '../Text';
import { TintedIcon } from '../TintedIcon';
import { Expandable } from './Expandable';
import { PANEL_HEIGHT, previewStyles } from './preview.styles';
import { Spinner } from './Spinner';
import type { ViewerProps } from './viewer';

/** The top of the first page, and how many pages there are. */
export function PdfPreview({ uri, name, onError, onExpand }: ViewerProps) {
  const { t } = useTranslation();
  const { PdfView } = device();
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [isLocked, setIsLocked] = useState(false);

  if (isLocked) {
    return (
      <Expandable name={name} tag={onExpand && t('attachment.pdf.unlock')} onExpand={onExpand}>
        <View style={[previewStyles.panel, styles.clearOfTag]}>
          <TintedIcon icon="lock" tone="red" size={48} />
          <Text variant="bodyStrong" centered>
            {t('attachment.pdf.locked')}
          </Text>
        </View>
      </Expandable>
    );
  }

  const pages = pageCount ? t('attachment.pdf.pages', { count: pageCount }) : undefined;
  return (
    <Expandable name={name} tag={pages} onExpand={onExpand}>
      <View style={styles.desk}>
        <PdfView
          uri={uri}
          firstPageOnly
          style={styles.page}
          onLoad={setPageCount}
          onError={(reason) => (reason === 'password' ? setIsLocked(true) : onError())}
        />
        {pageCount === null && <Spinner />}
      </View>
    </Expandable>
  );
}

const styles = StyleSheet.create({
  clearOfTag: { paddingVertical: 44 },
  desk: {
    height: PANEL_HEIGHT,
    alignItems: 'center',
    paddingTop: 14,
    overflow: 'hidden',
    borderRadius: radius.inset,
    backgroundColor: tones.grey.tint,
  },
  page: { flex: 1, width: '78%', backgroundColor: colors.white, boxShadow: shadows.raised },
});
