import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  createProduct,
  getProduct,
  listProducts,
  lookUpVariant,
  type Product,
  type ProductInput,
  setProductArchived,
  updateProduct,
} from '@/services/api/generated';

import { useCursorList } from './useCursorList';

export interface ProductFilters {
  search?: string;
  categoryId?: string;
  archived?: boolean;
}

const getProductKey = (productId: string) => ['product', productId];

export function useProductList(filters: ProductFilters) {
  return useCursorList({
    queryKey: ['products', filters],
    fetchPage: ({ cursor, signal }) => listProducts({ query: { ...filters, cursor }, signal }),
    keepsPreviousItems: true,
  });
}

export function useProduct(productId: string) {
  return useQuery({
    queryKey: getProductKey(productId),
    queryFn: async ({ signal }) => (await getProduct({ path: { id: productId }, signal })).data,
  });
}

/** Finds the variant that has `sku`. An unused SKU leaves `data` undefined. */
export function useVariantLookup(sku: string, { enabled }: { enabled: boolean }) {
  return useQuery({
    queryKey: ['variantLookup', sku],
    queryFn: async ({ signal }) => (await lookUpVariant({ query: { sku }, signal })).data,
    enabled,
    // Exempt from invalidation: after a save it would find the variant that was just created.
    staleTime: 'static',
    gcTime: 0,
  });
}

function useCacheProduct() {
  const queryClient = useQueryClient();
  return (product: Product) => queryClient.setQueryData(getProductKey(product.id), product);
}

/** Updates the product with `productId`, or creates one without it. */
export function useSaveProduct(productId: string | undefined) {
  return useMutation({
    async mutationFn(body: ProductInput) {
      const response = productId
        ? await updateProduct({ path: { id: productId }, body })
        : await createProduct({ body });
      return response.data;
    },
    onSuccess: useCacheProduct(),
  });
}

export function useSetProductArchived(productId: string) {
  return useMutation({
    mutationFn: async (archived: boolean) =>
      (await setProductArchived({ path: { id: productId }, body: { archived } })).data,
    onSuccess: useCacheProduct(),
  });
}
