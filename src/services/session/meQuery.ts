import { queryOptions } from '@tanstack/react-query';

import { getMe } from '@/services/api/generated';

export const ME_QUERY_KEY = ['me'] as const;

/** The user behind a token, with their member, organization and allowed actions. */
export const getMeQueryOptions = (token: string | undefined) =>
  queryOptions({
    queryKey: [...ME_QUERY_KEY, token],
    queryFn: async ({ signal }) => (await getMe({ auth: token, signal })).data,
    enabled: token !== undefined,
    // An offline start must fail and offer Retry, not wait behind a spinner.
    networkMode: 'always',
    // An admin may have changed the grants in the meantime, however short it was.
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
  });
