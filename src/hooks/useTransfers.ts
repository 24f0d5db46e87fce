import { useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getTransfer,
  listTransfers,
  type ListTransfersData,
  type Transfer,
  type TransferHeader,
} from '@/services/api/generated';

import { useCursorList } from './useCursorList';

export const TRANSFER_LIST_KEY = ['transfers', 'list'];

export type TransferListQuery = Omit<NonNullable<ListTransfersData['query']>, 'cursor' | 'limit'>;

export const getTransferQuery = (id: string) => ({
  queryKey: ['transfers', 'detail', id],
  queryFn: async ({ signal }: { signal: AbortSignal }) =>
    (await getTransfer({ path: { id }, signal })).data,
  // The detail must not be older than the card that opened it.
  staleTime: 0,
});

export function useTransferList(filters: TransferListQuery) {
  return useCursorList({
    queryKey: [...TRANSFER_LIST_KEY, filters],
    fetchPage: ({ cursor, signal }) => listTransfers({ query: { ...filters, cursor }, signal }),
    keepsPreviousItems: true,
  });
}

export function useTransfer(id: string) {
  return useQuery(getTransferQuery(id));
}

/** Loads a transfer at `version` or later, since a form must not be prefilled from older lines. */
export function useTransferAtVersion({ id, version }: TransferHeader) {
  const queryClient = useQueryClient();
  const query = getTransferQuery(id);
  return useQuery({
    ...query,
    queryKey: [...query.queryKey, version],
    initialData() {
      const cachedTransfer = queryClient.getQueryData<Transfer>(query.queryKey);
      return cachedTransfer?.version === version ? cachedTransfer : undefined;
    },
  });
}
