import { listVariants, type ListVariantsData } from '@/services/api/generated';

import { useCursorList } from './useCursorList';

export type VariantOptionFilters = Omit<NonNullable<ListVariantsData['query']>, 'cursor' | 'limit'>;

export function useVariantOptions(filters: VariantOptionFilters) {
  return useCursorList({
    queryKey: ['variantOptions', filters],
    fetchPage: ({ cursor, signal }) => listVariants({ query: { ...filters, cursor }, signal }),
    keepsPreviousItems: true,
  });
}
