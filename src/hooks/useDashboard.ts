import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { getDashboard } from '@/services/api/generated';

export function useDashboard(locationId: string | undefined) {
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['dashboard', locationId],
    queryFn: async ({ signal }) => (await getDashboard({ query: { locationId }, signal })).data,
    enabled: isFocused,
  });
}
