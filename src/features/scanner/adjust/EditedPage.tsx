import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Text } from '../../../shared/components/Text';
import { colors } from '../../../shared/theme';
import type { Picture } from '../../../store/scan';
import type { PageEdits } from '../imaging/drawPage';
import { styles } from './adjust.styles';
import { useEditedUri } from './useEditedUri';

/** The page as it will be in the PDF. The last picture stays until the next is drawn. */
export function EditedPage({ photo, edits }: { photo: Picture; edits: PageEdits }) {
  const { t } = useTranslation();
  const { data: uri, isFetching, isError, refetch } = useEditedUri(photo, edits);

  return (
    <View style={styles.edited}>
      {uri && (
        <Image
          source={uri}
          accessible
          accessibilityLabel={t('scanner.adjust.previewLabel')}
          contentFit="contain"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
      {isFetching && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.white}
          style={styles.spinner}
        />
      )}
      {isError && (
        <>
          <Text role="alert" color={colors.white} centered>
            {t('scanner.adjust.previewFailed')}
          </Text>
          <Button label={t('common.retry')} variant="glass" compact onPress={refetch} />
        </>
      )}
    </View>
  );
}
