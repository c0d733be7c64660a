import { useTranslation } from 'react-i18next';
import { NoticeList } from '../../shared/components/notice/NoticeList';
import { useSearch } from '../../shared/hooks/notices/useNoticeList';
import { useIsOffline } from '../../store/connection';
import { SearchMessage } from './SearchMessage';
import { SearchSource } from './SearchSource';

export function SearchResults({ query }: { query: string }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const results = useSearch(query);

  return (
    <NoticeList
      key={query}
      list={results}
      query={query}
      header={<SearchSource />}
      empty={
        <SearchMessage
          tone="grey"
          title={t('search.nothing.title', { query })}
          message={t(isOffline ? 'search.nothing.offline' : 'search.nothing.online')}
        />
      }
    />
  );
}
