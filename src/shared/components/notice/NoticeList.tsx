import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import type { NoticeListState } from '../../hooks/notices/useNoticeList';
import { useNoticeMenu } from '../../menus/useNoticeMenu';
import { PagedList } from '../PagedList';
import { NoticeCard } from './NoticeCard';

interface Props {
  list: NoticeListState;
  /** For search results. */
  query?: string;
  header?: ReactElement;
  empty: ReactElement;
  keepsPlace?: boolean;
  contentStyle?: ViewStyle;
}

export function NoticeList({ list, query, ...props }: Props) {
  const openMenu = useNoticeMenu();

  return (
    <PagedList
      testID="notice-list"
      items={list.notices}
      list={list}
      renderItem={({ item }) => <NoticeCard notice={item} query={query} onMenu={openMenu} />}
      {...props}
    />
  );
}
