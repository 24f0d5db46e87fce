import { useQuery } from '@tanstack/react-query';

import { listVariants, type VariantOption } from '@/services/api/generated';

interface VariantAtLocation {
  variantId: string | undefined;
  locationId: string | undefined;
  /** The result when it is already known, which saves the request. */
  initialOption?: VariantOption;
}

/** One variant with its quantity at `locationId`. `data` is null for an unknown or archived variant. */
export function useVariantAtLocation({ variantId, locationId, initialOption }: VariantAtLocation) {
  return useQuery({
    queryKey: ['variantAtLocation', variantId, locationId],
    queryFn: async ({ signal }) =>
      (await listVariants({ query: { variantId, locationId }, signal })).data.items[0] ?? null,
    initialData: initialOption,
    enabled: variantId !== undefined,
  });
}
