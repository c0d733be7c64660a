import { QueryObserver } from '@tanstack/react-query';
import { queryClient } from './queryClient';
import { refreshQueries } from './refreshQueries';

test("a change made during a query's first load is not missed", async () => {
  const queryKey = ['invitations'];
  const queryFn = jest.fn().mockResolvedValueOnce('before').mockResolvedValue('after');
  const stopWatching = new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => {});

  await refreshQueries(queryKey);

  expect(queryClient.getQueryData(queryKey)).toBe('after');
  stopWatching();
});
