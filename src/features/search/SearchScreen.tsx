import { searchQuerySchema } from '@pinweek/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../shared/components/Header';
import { Screen, ScreenBody } from '../../shared/components/Screen';
import { SearchField } from '../../shared/components/SearchField';
import { useDebounced } from '../../shared/hooks/ui/useDebounced';
import { SearchMessage } from './SearchMessage';
import { SearchResults } from './SearchResults';
import { SearchSource } from './SearchSource';

export function SearchScreen() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const { data: query, error } = searchQuerySchema.safeParse(useDebounced(typed));

  return (
    <Screen>
      <Header title={t('common.tabs.Search')}>
        <SearchField label={t('search.field')} value={typed} onChangeText={setTyped} />
      </Header>
      {query ? (
        <SearchResults query={query} />
      ) : (
        <ScreenBody keyboardDismissMode="on-drag">
          <SearchSource />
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
