import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  addToDraftOrder,
  type AddToDraftInput,
  type PurchaseOrder,
} from '@/services/api/generated';

import { getOrderKey } from './useOrders';

/** Caches the returned order, so that the next action sends its new `version`. */
function useOrderMutation<Variables>(
  sendRequest: (variables: Variables) => Promise<{ data: PurchaseOrder }>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (variables: Variables) => (await sendRequest(variables)).data,
    onSuccess: (order) => queryClient.setQueryData(getOrderKey(order.id), order),
  });
}

export function useAddToDraft() {
  return useOrderMutation((body: AddToDraftInput) => addToDraftOrder({ body }));
}
