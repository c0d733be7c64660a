import type { Query, QueryKey } from '@tanstack/react-query';
import { queryClient } from './queryClient';

/**
 * Changes the data of every query under a key. A fetch in flight may have been answered before
 * the change happened, so the edit runs again on its result: it must be safe to repeat.
 */
export function editQueries<Data>(
  queryKey: QueryKey,
  edit: (data: Data, key: QueryKey) => Data,
): void {
  function applyTo({ queryKey: key, state }: Query) {
    // An edit is no refetch: a query that was due for one stays due.
    const updatedAt = state.isInvalidated ? 0 : state.dataUpdatedAt;
    queryClient.setQueryData<Data>(key, (data) => data && edit(data, key), { updatedAt });
  }

  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    applyTo(query);
    if (query.state.fetchStatus === 'idle') continue;
    // A fetch that fails or is cancelled brings nothing to edit.
    query.promise?.then(
      () => applyTo(query),
      () => {},
    );
  }
}
