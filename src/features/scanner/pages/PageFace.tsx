import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components/Text';
import { TintedIcon } from '../../../shared/components/TintedIcon';
import { device } from '../../../shared/device';
import { colors, tones } from '../../../shared/theme';
import type { ScanPage } from '../../../store/scan';
import { styles } from './pages.styles';

/** The cleaned page, or why it is not there yet. */
export function PageFace({ page, hasFailed }: { page: ScanPage; hasFailed: boolean }) {
  const { t } = useTranslation();

  if (page.isReady) {
    return (
      <View style={styles.readyFace}>
        <Image
          source={device().files.uriOf(page.preview.path)}
          contentFit="contain"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
        {page.needsLook && (
          <Text variant="pill" color={tones.amber.color} centered style={styles.mark}>
            {t('scanner.pages.needsLook')}
          </Text>
        )}
      </View>
    );
  }
  if (hasFailed) {
    return (
      <View style={styles.blankFace}>
        <TintedIcon icon="error" tone="red" />
        <Text variant="detail" color={colors.muted} centered maxFontSizeMultiplier={1.3}>
          {t('scanner.pages.failed')}
        </Text>
        <Text variant="detailStrong" color={colors.link} maxFontSizeMultiplier={1.3}>
          {t('common.retry')}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.blankFace}>
      <ActivityIndicator color={colors.action} aria-hidden />
    </View>
  );
}
