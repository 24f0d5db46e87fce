import { MutationCache, type Query, QueryClient } from '@tanstack/react-query';

import type { ApiError } from './ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    mutationMeta: {
      /** Set on a mutation that changes nothing that a query reads. */
      skipsInvalidation?: boolean;
      /** Selects the queries that the mutation's `onSuccess` has brought up to date. */
      isQueryUpdated?: (query: Query) => boolean;
    };
  }
}

const STALE_TIME_MS = 10_000;

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // Every error state offers Retry; automatic retries would only delay it.
      queries: { retry: false, staleTime: STALE_TIME_MS },
      // The default mode would pause a write while offline and send it at some later time.
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      // One write can change stock, alerts, totals and activity, so every query is invalidated.
      // A 409 means that the cached data is out of date too.
      onSettled(_data, error, _variables, _result, { meta }) {
        if (meta?.skipsInvalidation) return;
        if (error === null) {
          void queryClient.invalidateQueries({
            predicate: (query) => !meta?.isQueryUpdated?.(query),
          });
        } else if (error.status === 409) {
          void queryClient.invalidateQueries();
        }
      },
    }),
  });
  return queryClient;
}
