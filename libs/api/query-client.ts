import { QueryClient } from '@tanstack/react-query';

import { ApiError } from './api-error';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the response in the offline cache. */
      persist?: boolean;
      /** Drops the response when the signed-in user changes. */
      private?: boolean;
    };
  }
}

/** A timeout has already cost 10 s and a 4xx will not change, so neither is retried. */
function shouldRetry(failureCount: number, error: Error): boolean {
  return failureCount < 1 && error instanceof ApiError && (error.status ?? 0) >= 500;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // networkMode 'always' lets an offline request fail, so screens show an error, not a placeholder.
      queries: { networkMode: 'always', retry: shouldRetry, staleTime: 60_000 },
      mutations: { networkMode: 'always' },
    },
  });
}
