import { useQuery } from '@tanstack/react-query';

import { listActivity, listActivityMembers, type ListActivityData } from '@/services/api/generated';
import { fetchAllPages } from '@/services/api/pagination';

import { useCursorList } from './useCursorList';

type ActivityFilters = Omit<NonNullable<ListActivityData['query']>, 'cursor' | 'limit'>;

export function useActivityEntries(filters: ActivityFilters) {
  return useCursorList({
    queryKey: ['activity', filters],
    fetchPage: ({ cursor, signal }) => listActivity({ query: { ...filters, cursor }, signal }),
    keepsPreviousItems: true,
  });
}

export function useActivityMembers() {
  return useQuery({
    queryKey: ['activity', 'members'],
    queryFn: ({ signal }) => fetchAllPages((query) => listActivityMembers({ query, signal })),
  });
}
