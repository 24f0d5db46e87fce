import { useQuery } from '@tanstack/react-query';

import { listCategories } from '@/services/api/generated';
import { fetchAllPages } from '@/services/api/pagination';

export function useCategories({ includeArchived = false } = {}) {
  return useQuery({
    queryKey: ['categories', { includeArchived }],
    queryFn: ({ signal }) =>
      fetchAllPages((page) => listCategories({ query: { ...page, includeArchived }, signal })),
  });
}
