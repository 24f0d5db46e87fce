import {
  type InfiniteData,
  type QueryClient,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';

import type { ApiError } from '@/services/api/ApiError';
import type { Transfer, TransferPage } from '@/services/api/generated';

import { getTransferQuery, TRANSFER_LIST_KEY } from './useTransfers';

/** Whether another member acted on the transfer first. */
export function isTransferConflict({ code }: ApiError): boolean {
  return code === 'version_conflict' || code === 'wrong_status';
}

function storeTransfer(queryClient: QueryClient, transfer: Transfer) {
  queryClient.setQueryData(getTransferQuery(transfer.id).queryKey, transfer);
  queryClient.setQueriesData<InfiniteData<TransferPage>>(
    { queryKey: TRANSFER_LIST_KEY },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({
          ...page,
          items: page.items.map((item) => (item.id === transfer.id ? transfer : item)),
        })),
      },
  );
}

/** A write that returns a transfer. Caching it gives the next action the new `version` at once. */
export function useTransferMutation<Variables = void>(
  sendRequest: (variables: Variables) => Promise<{ data: Transfer }>,
  onConflict?: (error: ApiError) => void,
) {
  const queryClient = useQueryClient();
  return useMutation<Transfer, ApiError, Variables>({
    mutationFn: async (variables) => (await sendRequest(variables)).data,
    onSuccess: (transfer) => storeTransfer(queryClient, transfer),
    onError(error) {
      if (isTransferConflict(error)) onConflict?.(error);
      // The quantities shown as available at the source are out of date.
      if (error.code === 'insufficient_stock') void queryClient.invalidateQueries();
    },
  });
}
