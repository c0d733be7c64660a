import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { FlatList, RefreshControl, type ListRenderItem, type ViewStyle } from 'react-native';
import { colors } from '../theme';
import { ErrorState } from './ErrorState';
import { RetryBanner } from './RetryBanner';
import { usePageStyle } from './Screen';
import { Skeleton } from './Skeleton';

/** A reader who is still at the top is shown the new card. */
const KEPT_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 48 };

interface Paging {
  isLoading: boolean;
  error: Error | null;
  loadMore?(): void;
  retry(): void;
  refresh(): Promise<unknown>;
}

interface Props<Item> {
  items: Item[];
  renderItem: ListRenderItem<Item>;
  list: Paging;
  header?: ReactElement | null;
  /** Shown when the list has loaded and holds nothing. */
  empty?: ReactElement;
  /** For a list that gains cards at its top: what is being read stays where it is. */
  keepsPlace?: boolean;
  contentStyle?: ViewStyle;
  testID: string;
}

/** Cards that load a page at a time, with pull to refresh and the loading and error states. */
export function PagedList<Item extends { id: string }>({
  items,
  list,
  header,
  empty,
  keepsPlace,
  contentStyle,
  ...props
}: Props<Item>) {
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
      data={items}
      ListHeaderComponent={header}
      ListEmptyComponent={<NoCards list={list} empty={empty} />}
      ListFooterComponent={items.length > 0 ? <AfterCards list={list} /> : null}
      onEndReached={list.loadMore}
      maintainVisibleContentPosition={keepsPlace && items.length > 0 ? KEPT_PLACE : undefined}
      initialNumToRender={8}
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
      {...props}
    />
  );
}

function NoCards({ list, empty }: { list: Paging; empty?: ReactElement }) {
  if (list.isLoading) return <Skeleton />;
  if (list.error) return <ErrorState error={list.error} onRetry={list.retry} />;
  return empty;
}

function AfterCards({ list }: { list: Paging }) {
  if (list.isLoading) return <Skeleton cards={1} />;
  return list.error && <RetryBanner error={list.error} onRetry={list.retry} />;
}
