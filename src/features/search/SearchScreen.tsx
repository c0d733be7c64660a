import { searchQuerySchema } from '@pinweek/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OfflineBanner } from '../../shared/components/Banner';
import { Header } from '../../shared/components/Header';
import { Figure } from '../../shared/components/notice/Figure';
import { Screen, ScreenBody } from '../../shared/components/Screen';
import { SearchField } from '../../shared/components/SearchField';
import { useDebounced } from '../../shared/hooks/useDebounced';
import { useIsOffline } from '../../store/connection';
import { styles } from './search.styles';
import { SearchMessage } from './SearchMessage';
import { SearchResults } from './SearchResults';

export function SearchScreen() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [typed, setTyped] = useState('');
  const { data: query, error } = searchQuerySchema.safeParse(useDebounced(typed));

  return (
    <Screen>
      <Header title={t('common.tabs.Search')}>
        <SearchField label={t('search.field')} value={typed} onChangeText={setTyped} />
      </Header>
      <View style={[styles.source, !isOffline && styles.centered]}>
        <OfflineBanner message={t('search.offline')} />
        {!isOffline && <Figure icon="board" text={t('search.online')} />}
      </View>
      {query ? (
        <SearchResults query={query} />
      ) : (
        <ScreenBody keyboardDismissMode="on-drag">
          <SearchMessage
            tone={error ? 'red' : 'green'}
            title={t(error ? 'search.tooLong' : 'search.intro.title')}
            message={error?.issues[0]?.message ?? t('search.intro.message')}
          />
        </ScreenBody>
      )}
    </Screen>
  );
}
