import type { MemberGroup, MemberPage, Space } from '@pinweek/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
} from '@tanstack/react-query';
import { byCursor, retryPages } from '../../api/paging';
import { queryClient } from '../../api/queryClient';
import { refreshQueries } from '../../api/refreshQueries';
import { fetchMembers, moveMember, removeMember } from '../../services/members';
import { useMember } from '../account/useUser';
import { useServerEvent } from '../connection/useServerEvent';

const MEMBERS = 'members';

/** One space's students, or the staff. While a new search loads, the last one's results stay. */
export function useMemberList(group: MemberGroup, search: string) {
  const { departmentId } = useMember();
  useServerEvent('department.changed', () => refreshQueries([MEMBERS, 'staff']));

  const query = useInfiniteQuery({
    queryKey: [MEMBERS, group, search],
    queryFn: ({ pageParam }) => fetchMembers(departmentId, { group, q: search, cursor: pageParam }),
    ...byCursor,
    select: ({ pages }) => pages.flatMap((page) => page.members),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
  const members = query.data ?? [];

  return {
    members,
    isLoading: members.length === 0 ? query.isFetching : query.isFetchingNextPage,
    error: query.error,
    loadMore() {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
    retry: () => retryPages(query),
    refresh: () => query.refetch(),
  };
}

/** Takes the row off the screen at once: reading a long list's pages again takes a while. */
function dropFromLists(userId: string): void {
  const withoutMember = (page: MemberPage) => ({
    ...page,
    members: page.members.filter((member) => member.id !== userId),
  });
  queryClient.setQueriesData<InfiniteData<MemberPage>>(
    { queryKey: [MEMBERS] },
    (list) => list && { ...list, pages: list.pages.map(withoutMember) },
  );
}

function refreshMembers(): void {
  void refreshQueries([MEMBERS]);
}

export function useMoveMember() {
  const { departmentId } = useMember();
  return useMutation({
    mutationFn: (move: { userId: string; space: Space }) =>
      moveMember(departmentId, move.userId, move.space),
    onSuccess: (member) => dropFromLists(member.id),
    onSettled: refreshMembers,
  });
}

export function useRemoveMember() {
  const { departmentId } = useMember();
  return useMutation({
    mutationFn: (userId: string) => removeMember(departmentId, userId),
    onSuccess: (_, userId) => dropFromLists(userId),
    onSettled: refreshMembers,
  });
}
