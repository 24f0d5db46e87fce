import { useQuery } from '@tanstack/react-query';

import { useSelectedLocation } from '@/context/SelectedLocationContext';
import { getBadges } from '@/services/api/generated';

/** The navigation's counts for the selected location, or undefined until they load. */
export function useBadges() {
  const { locationId } = useSelectedLocation();
  return useQuery({
    queryKey: ['badges', locationId],
    queryFn: async ({ signal }) => (await getBadges({ query: { locationId }, signal })).data,
  }).data;
}
