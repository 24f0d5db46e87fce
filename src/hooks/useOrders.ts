import { queryOptions, useQuery } from '@tanstack/react-query';

import {
  getOrderSummary,
  getPurchaseOrder,
  listPurchaseOrders,
  type ListPurchaseOrdersData,
} from '@/services/api/generated';

import { useCursorList } from './useCursorList';

export type OrderFilters = Omit<NonNullable<ListPurchaseOrdersData['query']>, 'cursor' | 'limit'>;

export const getOrderQuery = (orderId: string) =>
  queryOptions({
    queryKey: ['order', orderId],
    queryFn: async ({ signal }) => (await getPurchaseOrder({ path: { id: orderId }, signal })).data,
  });

export function useOrderList(filters: OrderFilters) {
  return useCursorList({
    queryKey: ['orders', filters],
    fetchPage: ({ cursor, signal }) =>
      listPurchaseOrders({ query: { ...filters, cursor }, signal }),
    keepsPreviousItems: true,
  });
}

export function useOrderSummary(locationId: string | undefined) {
  return useQuery({
    queryKey: ['orderSummary', locationId],
    queryFn: async ({ signal }) => (await getOrderSummary({ query: { locationId }, signal })).data,
  });
}

export function useOrder(orderId: string) {
  return useQuery(getOrderQuery(orderId));
}
