import { QueryClient } from '@tanstack/react-query';

/**
 * Calls always go out, and fail at once when offline, so that a screen can say so. A stale or
 * failed query runs again on reconnect and on foreground; the socket keeps the rest fresh.
 */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: 30_000 },
    mutations: { networkMode: 'always' },
  },
});
