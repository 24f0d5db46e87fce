import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  createVendor,
  createVendorItem,
  deleteVendorItem,
  getVendor,
  listVendorCatalog,
  listVendorOrders,
  listVendors,
  setVendorArchived,
  updateVendor,
  updateVendorItem,
  type Vendor,
  type VendorInput,
  type VendorItemInput,
} from '@/services/api/generated';

import { useCursorList } from './useCursorList';

export interface VendorFilters {
  search?: string;
  archived?: boolean;
}

// The vendor page renders these lists without virtualization.
const DETAIL_PAGE_SIZE = 25;

const getVendorKey = (vendorId: string) => ['vendor', vendorId];

export function useVendorList(filters: VendorFilters) {
  return useCursorList({
    queryKey: ['vendors', filters],
    fetchPage: ({ cursor, signal }) => listVendors({ query: { ...filters, cursor }, signal }),
    keepsPreviousItems: true,
  });
}

export function useVendor(vendorId: string) {
  return useQuery({
    queryKey: getVendorKey(vendorId),
    queryFn: async ({ signal }) => (await getVendor({ path: { id: vendorId }, signal })).data,
  });
}

export function useVendorCatalog(vendorId: string, search: string | undefined) {
  return useCursorList({
    queryKey: ['vendorCatalog', vendorId, search],
    fetchPage: ({ cursor, signal }) =>
      listVendorCatalog({
        path: { id: vendorId },
        query: { search, cursor, limit: DETAIL_PAGE_SIZE },
        signal,
      }),
    keepsPreviousItems: true,
  });
}

export function useVendorOrders(vendorId: string) {
  return useCursorList({
    queryKey: ['vendorOrders', vendorId],
    fetchPage: ({ cursor, signal }) =>
      listVendorOrders({
        path: { id: vendorId },
        query: { cursor, limit: DETAIL_PAGE_SIZE },
        signal,
      }),
  });
}

function useCacheVendor() {
  const queryClient = useQueryClient();
  return (vendor: Vendor) => queryClient.setQueryData(getVendorKey(vendor.id), vendor);
}

/** Updates the vendor with `vendorId`, or creates one without it. */
export function useSaveVendor(vendorId: string | undefined) {
  return useMutation({
    async mutationFn(body: VendorInput) {
      const response = vendorId
        ? await updateVendor({ path: { id: vendorId }, body })
        : await createVendor({ body });
      return response.data;
    },
    onSuccess: useCacheVendor(),
  });
}

export function useSetVendorArchived(vendorId: string) {
  return useMutation({
    mutationFn: async (archived: boolean) =>
      (await setVendorArchived({ path: { id: vendorId }, body: { archived } })).data,
    onSuccess: useCacheVendor(),
  });
}

/** Updates the item with `itemId`, or creates one without it. */
export function useSaveVendorItem(vendorId: string, itemId: string | undefined) {
  return useMutation({
    async mutationFn(body: VendorItemInput) {
      const response = itemId
        ? await updateVendorItem({ path: { id: itemId }, body })
        : await createVendorItem({ path: { id: vendorId }, body });
      return response.data;
    },
  });
}

export function useDeleteVendorItem(itemId: string) {
  return useMutation({ mutationFn: () => deleteVendorItem({ path: { id: itemId } }) });
}
