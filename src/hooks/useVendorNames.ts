import { useQuery } from '@tanstack/react-query';

import { listVendorNames } from '@/services/api/generated';
import { fetchAllPages } from '@/services/api/pagination';

/** The id and name of every active vendor. It does not need the Vendors screen. */
export function useVendorNames() {
  return useQuery({
    queryKey: ['vendorNames'],
    queryFn: ({ signal }) => fetchAllPages((query) => listVendorNames({ query, signal })),
  });
}
