import { useQuery } from '@tanstack/react-query';

import { listLocations } from '@/services/api/generated';
import { fetchAllPages } from '@/services/api/pagination';

/** Every location that the member may name. `isAssigned` marks those whose stock they see. */
export function useLocations({ includeArchived = false, enabled = true } = {}) {
  return useQuery({
    queryKey: ['locations', { includeArchived }],
    queryFn: ({ signal }) =>
      fetchAllPages((page) => listLocations({ query: { ...page, includeArchived }, signal })),
    enabled,
  });
}
