import { queryOptions } from '@tanstack/react-query';

import { getMe } from '@/services/api/generated';

/** The user behind a token, with their member, organization and allowed actions. */
export const getMeQueryOptions = (token: string | undefined) =>
  queryOptions({
    queryKey: ['me', token],
    queryFn: async ({ signal }) => (await getMe({ auth: token, signal })).data,
    enabled: token !== undefined,
    // An offline start must fail and offer Retry, not wait behind a spinner.
    networkMode: 'always',
    refetchOnReconnect: true,
  });
