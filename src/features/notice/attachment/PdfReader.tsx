import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Spinner } from '../../../shared/components/attachment/Spinner';
import type { ViewerProps } from '../../../shared/components/attachment/viewer';
import { Text } from '../../../shared/components/Text';
import { device } from '../../../shared/device';
import { colors, spacing } from '../../../shared/theme';
import { styles } from './attachment.styles';
import { PasswordPrompt } from './PasswordPrompt';

export function PdfReader({ uri, onError }: Pick<ViewerProps, 'uri' | 'onError'>) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { PdfView } = device();
  const [page, setPage] = useState(1);
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [password, setPassword] = useState<string>();
  const [isLocked, setIsLocked] = useState(false);

  function tryPassword(typed: string) {
    setPassword(typed);
    setIsLocked(false);
  }

  if (isLocked) return <PasswordPrompt refused={password} onSubmit={tryPassword} />;
  return (
    <View style={styles.stage}>
      <PdfView
        uri={uri}
        password={password}
        style={styles.fill}
        onLoad={setPageCount}
        onPageChange={setPage}
        onError={(reason) => (reason === 'password' ? setIsLocked(true) : onError())}
      />
      {pageCount === null ? (
        <Spinner onDark />
      ) : (
        <View style={[styles.pageNumber, { bottom: bottom + spacing.page }]}>
          <Text aria-live="polite" variant="detailStrong" color={colors.white}>
            {t('attachment.pdf.page', { page, pageCount })}
          </Text>
        </View>
      )}
    </View>
  );
}
