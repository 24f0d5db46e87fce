import { useQuery } from '@tanstack/react-query';

import { getDashboard } from '@/services/api/generated';

export function useDashboard(locationId: string | undefined) {
  return useQuery({
    queryKey: ['dashboard', locationId],
    queryFn: async ({ signal }) => (await getDashboard({ query: { locationId }, signal })).data,
  });
}
