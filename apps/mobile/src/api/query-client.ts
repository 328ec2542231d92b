import { QueryClient } from '@tanstack/react-query';
import { ApiError } from './errors';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Calls are tried even when the device claims to be offline, so that they fail and say so.
    queries: {
      networkMode: 'always',
      staleTime: 15_000,
      gcTime: 14 * 24 * 3600 * 1000,
      retry: (count, error) => count < 1 && error instanceof ApiError && error.status >= 500,
    },
    mutations: { networkMode: 'always' },
  },
});

/**
 * Reloads what is on screen and marks the rest stale. One payment moves lists, figures, to-dos and
 * taxes, so every change does this, and no area keeps a list of what it affects.
 */
export const refreshAll = () => queryClient.invalidateQueries();
