import { QueryClient } from '@tanstack/react-query';
import { failedWith } from '../connection/ApiError';

export function createQueryClient(): QueryClient {
  // Whether we are offline is decided by calls that fail, so React Query must never hold one
  // back: a mutation replayed later would surprise its user.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        // Lists stay readable through an outage of any length. Signing out clears them.
        gcTime: Infinity,
        retry: (failures, error) =>
          failures < 2 && failedWith(error, 'unavailable'),
      },
      // A mutation's variables can hold a password.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
