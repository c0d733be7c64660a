import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, type ViewStyle } from 'react-native';
import type { NoticeListState } from '../../hooks/useNoticeList';
import { colors } from '../../theme';
import { messageOf } from '../../utils/errors';
import { Banner } from '../Banner';
import { ErrorState } from '../ErrorState';
import { usePageStyle } from '../Screen';
import { Skeleton } from '../Skeleton';
import { TextLink } from '../TextLink';
import { NoticeCard } from './NoticeCard';

interface Props {
  list: NoticeListState;
  /** For search results. */
  query?: string;
  /** Shown when the list has loaded and holds nothing. */
  empty: ReactElement;
  contentStyle?: ViewStyle;
}

export function NoticeList({ list, query, empty, contentStyle }: Props) {
  const pageStyle = usePageStyle();
  const [isPulled, setIsPulled] = useState(false);
  const scroller = useRef<FlatList>(null);
  useScrollToTop(scroller);

  async function refresh() {
    setIsPulled(true);
    await list.refresh();
    setIsPulled(false);
  }

  return (
    <FlatList
      ref={scroller}
      testID="notice-list"
      data={list.notices}
      renderItem={({ item }) => <NoticeCard notice={item} query={query} />}
      ListEmptyComponent={<NoCards list={list} empty={empty} />}
      ListFooterComponent={list.notices.length > 0 ? <AfterCards list={list} /> : null}
      onEndReached={list.loadMore}
      initialNumToRender={6}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[pageStyle, contentStyle]}
      refreshControl={
        <RefreshControl
          refreshing={isPulled}
          onRefresh={refresh}
          colors={[colors.action]}
          tintColor={colors.action}
        />
      }
    />
  );
}

function NoCards({ list, empty }: Pick<Props, 'list' | 'empty'>) {
  if (list.isLoading) return <Skeleton />;
  if (list.error) return <ErrorState error={list.error} onRetry={list.retry} />;
  return empty;
}

function AfterCards({ list }: Pick<Props, 'list'>) {
  const { t } = useTranslation();

  if (list.isLoading) return <Skeleton cards={1} />;
  if (!list.error) return null;
  return (
    <Banner icon="error" tone="red" message={messageOf(list.error)}>
      <TextLink label={t('common.retry')} color={colors.danger} onPress={list.retry} />
    </Banner>
  );
}
