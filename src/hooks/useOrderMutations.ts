import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { useDeviceServices } from '@/context/DeviceServicesContext';
import { ApiError } from '@/services/api/ApiError';
import {
  addToDraftOrder,
  approvePurchaseOrder,
  cancelPurchaseOrder,
  copyPurchaseOrder,
  createOrderPdfLink,
  createPurchaseOrder,
  receivePurchaseOrder,
  reconcilePurchaseOrder,
  rejectPurchaseOrder,
  sendPurchaseOrder,
  setOrderExpectedDate,
  submitPurchaseOrder,
  updatePurchaseOrder,
  type AddToDraftInput,
  type ExpectedDateInput,
  type PurchaseOrder,
  type PurchaseOrderInput,
  type ReceiveInput,
  type ReconcileInput,
  type SendOrderInput,
} from '@/services/api/generated';
import { client } from '@/services/api/generated/client.gen';
import { describeLatestChange, isOrderConflict } from '@/utils/orderChange';

import { getOrderQuery } from './useOrders';

export type OrderVersion = Pick<PurchaseOrder, 'id' | 'version'>;

/** Reloads the order after a conflict, and rewords the error to say who changed what. */
async function explainConflict(queryClient: QueryClient, error: ApiError, orderId: string) {
  const order = await queryClient
    .fetchQuery({ ...getOrderQuery(orderId), staleTime: 0 })
    .catch(() => undefined);
  if (order) error.message = describeLatestChange(order);
}

/** Caches the returned order, so that the next action sends its new `version`. */
function useOrderMutation<Variables>(
  sendRequest: (variables: Variables) => Promise<{ data: PurchaseOrder }>,
  orderId?: string,
) {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(variables: Variables) {
      try {
        return (await sendRequest(variables)).data;
      } catch (error) {
        if (orderId && error instanceof ApiError && isOrderConflict(error)) {
          await explainConflict(queryClient, error, orderId);
        }
        throw error;
      }
    },
    onSuccess: (order) => queryClient.setQueryData(getOrderQuery(order.id).queryKey, order),
  });
}

function useOrderStep<Input>(
  operation: (request: {
    path: { id: string };
    body: Input & { version: number };
  }) => Promise<{ data: PurchaseOrder }>,
  { id, version }: OrderVersion,
) {
  return useOrderMutation(
    (input: Input) => operation({ path: { id }, body: { ...input, version } }),
    id,
  );
}

export const useAddToDraft = () =>
  useOrderMutation((body: AddToDraftInput) => addToDraftOrder({ body }));

/** Replaces `draft`, or creates an order without it. */
export const useSaveOrder = (draft: OrderVersion | undefined) =>
  useOrderMutation(
    (input: PurchaseOrderInput) =>
      draft
        ? updatePurchaseOrder({
            path: { id: draft.id },
            body: { ...input, version: draft.version },
          })
        : createPurchaseOrder({ body: input }),
    draft?.id,
  );

/** Takes the order as its variable, because a new order has no id until it is saved. */
export const useSubmitOrder = (orderId?: string) =>
  useOrderMutation(
    ({ id, version }: OrderVersion) => submitPurchaseOrder({ path: { id }, body: { version } }),
    orderId,
  );

export const useApproveOrder = ({ id, version }: OrderVersion) =>
  useOrderMutation<void>(() => approvePurchaseOrder({ path: { id }, body: { version } }), id);

export const useCancelOrder = ({ id, version }: OrderVersion) =>
  useOrderMutation<void>(() => cancelPurchaseOrder({ path: { id }, body: { version } }), id);

export const useCopyOrder = (id: string) =>
  useOrderMutation<void>(() => copyPurchaseOrder({ path: { id } }));

export const useRejectOrder = (order: OrderVersion) =>
  useOrderStep<{ reason: string }>(rejectPurchaseOrder, order);

export const useSendOrder = (order: OrderVersion) =>
  useOrderStep<SendOrderInput>(sendPurchaseOrder, order);

export const useRescheduleOrder = (order: OrderVersion) =>
  useOrderStep<ExpectedDateInput>(setOrderExpectedDate, order);

export const useReceiveOrder = (order: OrderVersion) =>
  useOrderStep<ReceiveInput>(receivePurchaseOrder, order);

export const useReconcileOrder = (order: OrderVersion) =>
  useOrderStep<ReconcileInput>(reconcilePurchaseOrder, order);

export function useOpenOrderPdf(id: string) {
  const { openUrl } = useDeviceServices();
  return useMutation({
    async mutationFn() {
      const { data: link } = await createOrderPdfLink({ path: { id } });
      await openUrl(`${client.getConfig().baseURL}${link.path}`);
    },
    meta: { skipsInvalidation: true },
  });
}
