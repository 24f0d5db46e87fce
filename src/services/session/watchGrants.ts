import type { Query, QueryClient } from '@tanstack/react-query';

import type { Me } from '@/services/api/generated';

import { ME_QUERY_KEY } from './meQuery';

const isMeQuery = (query: Pick<Query, 'queryKey'>) => query.queryKey[0] === ME_QUERY_KEY[0];

function listGrants({ member, allowedActions }: Me): string[] {
  return member ? [...member.screens, ...member.locationIds, ...allowedActions] : [];
}

const isSubset = (items: string[], others: string[]) =>
  items.every((item) => others.includes(item));

/** Keeps cached data within the member's grants, whenever `/me` reports that they changed. */
export function watchGrants(queryClient: QueryClient): void {
  const otherQueries = { predicate: (query: Query) => !isMeQuery(query) };
  let previous: { memberId?: string; grants: string[] } | undefined;

  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    if (!isMeQuery(event.query)) return;

    const me: Me = event.query.state.data;
    const before = previous?.memberId === me.member?.id ? previous?.grants : undefined;
    const after = listGrants(me);
    previous = { memberId: me.member?.id, grants: after };
    if (!before) return;

    // Totals and lists mix locations and screens, so a lost grant erases every query's data.
    if (!isSubset(before, after)) void queryClient.resetQueries(otherQueries);
    else if (!isSubset(after, before)) void queryClient.invalidateQueries(otherQueries);
  });
}
