import type { QueryKey } from '@tanstack/react-query';
import { queryClient } from './queryClient';

/**
 * Reads the queries under a key again, or all of them, after a change on the server. React Query
 * does not restart a first load, whose reply may predate the change, so those are read twice.
 */
export async function refreshQueries(queryKey?: QueryKey): Promise<void> {
  const firstLoads = queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching' })
    .filter((query) => query.state.data === undefined);

  await queryClient.invalidateQueries({ queryKey });
  await queryClient.invalidateQueries({ predicate: (query) => firstLoads.includes(query) });
}
