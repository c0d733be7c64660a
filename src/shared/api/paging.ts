import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** The options of an infinite query whose every page names the next. */
export const byCursor = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: <Page extends { nextCursor: string | null }>(page: Page) => page.nextCursor,
};

/** Repeats whichever failed: the next page, or the whole list. */
export function retryPages(query: UseInfiniteQueryResult) {
  return query.isFetchNextPageError ? query.fetchNextPage() : query.refetch();
}
