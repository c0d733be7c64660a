import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OfflineBanner } from '../../shared/components/Banner';
import { Figure } from '../../shared/components/notice/Figure';
import { useIsOffline } from '../../store/connection';
import { styles } from './search.styles';

/** Says what is searched. It scrolls with the results, which have little room above the keyboard. */
export function SearchSource() {
  const { t } = useTranslation();
  if (useIsOffline()) return <OfflineBanner message={t('search.offline')} />;

  return (
    <View style={styles.centered}>
      <Figure icon="board" text={t('search.online')} />
    </View>
  );
}
