import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { DocumentAction } from '@/components/documents/DocumentActionBar';
import { useAnnounceSuccess } from '@/components/editing/useAnnounceSuccess';
import { showToast } from '@/components/ui';
import { useApproveOrder, useCopyOrder, useSubmitOrder } from '@/hooks/useOrderMutations';
import { getErrorMessage } from '@/services/api/ApiError';
import type { OrderAction, PurchaseOrder, PurchaseOrderHeader } from '@/services/api/generated';

import { orderActionIcons } from './orderActionIcons';
import { getOrderStepHref } from './orderRoutes';

/** The actions that ask for input or confirmation over the current page. */
export type PromptedAction = Extract<OrderAction, 'send' | 'reject' | 'cancel' | 'reschedule'>;

const showFailure = (error: unknown) =>
  showToast({ tone: 'error', message: getErrorMessage(error) });

/** Every action on an order, most important first. The caller filters by `allowedActions`. */
export function useOrderActions(
  order: PurchaseOrderHeader,
  openPrompt: (action: PromptedAction) => void,
): DocumentAction<OrderAction>[] {
  const { t } = useTranslation();
  const announceSuccess = useAnnounceSuccess();
  const submitMutation = useSubmitOrder(order.id);
  const approveMutation = useApproveOrder(order);
  const copyMutation = useCopyOrder(order.id);

  // A promise, unlike the callbacks of `mutate`, still reports after the user has left the page.
  const reportResult = (request: Promise<PurchaseOrder>, toast: 'submitted' | 'approved') =>
    void request.then(
      ({ refNo }) => announceSuccess(t(`orders.toasts.${toast}`, { refNo })),
      showFailure,
    );

  const openStep = (step: 'edit' | 'receive' | 'reconcile') =>
    router.push(getOrderStepHref(order.id, step));

  function copyOrder() {
    copyMutation.mutate(undefined, {
      onSuccess({ id, refNo }) {
        router.push(getOrderStepHref(id, 'edit'));
        announceSuccess(t('orders.toasts.copied', { refNo }));
      },
      onError: showFailure,
    });
  }

  const actions: Omit<DocumentAction<OrderAction>, 'label' | 'icon'>[] = [
    {
      name: 'submit',
      isLoading: submitMutation.isPending,
      onPress: () => reportResult(submitMutation.mutateAsync(order), 'submitted'),
    },
    {
      name: 'approve',
      isLoading: approveMutation.isPending,
      onPress: () => reportResult(approveMutation.mutateAsync(), 'approved'),
    },
    { name: 'send', onPress: () => openPrompt('send') },
    { name: 'receive', onPress: () => openStep('receive') },
    { name: 'reconcile', onPress: () => openStep('reconcile') },
    { name: 'reject', isDestructive: true, onPress: () => openPrompt('reject') },
    { name: 'edit', onPress: () => openStep('edit') },
    { name: 'reschedule', onPress: () => openPrompt('reschedule') },
    { name: 'cancel', isDestructive: true, onPress: () => openPrompt('cancel') },
    { name: 'copy', isLoading: copyMutation.isPending, onPress: copyOrder },
  ];
  return actions.map((action) => ({
    ...action,
    icon: orderActionIcons[action.name],
    label: t(`orders.actions.${action.name}`),
  }));
}
