import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { DocumentAction } from '@/components/documents/DocumentActionBar';
import { useAnnounceSuccess } from '@/components/editing/useAnnounceSuccess';
import { showToast } from '@/components/ui';
import { useApproveOrder, useCopyOrder, useSubmitOrder } from '@/hooks/useOrderMutations';
import { getErrorMessage } from '@/services/api/ApiError';
import type { OrderAction, PurchaseOrder, PurchaseOrderHeader } from '@/services/api/generated';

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

  // A promise, unlike the callbacks of `mutate`, still reports after a list row has unmounted.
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

  const actions: Omit<DocumentAction<OrderAction>, 'label'>[] = [
    {
      name: 'submit',
      icon: 'arrow-up-circle-outline',
      isLoading: submitMutation.isPending,
      onPress: () => reportResult(submitMutation.mutateAsync(order), 'submitted'),
    },
    {
      name: 'approve',
      icon: 'checkmark',
      isLoading: approveMutation.isPending,
      onPress: () => reportResult(approveMutation.mutateAsync(), 'approved'),
    },
    { name: 'send', icon: 'paper-plane-outline', onPress: () => openPrompt('send') },
    { name: 'receive', icon: 'download-outline', onPress: () => openStep('receive') },
    { name: 'reconcile', icon: 'checkmark-done', onPress: () => openStep('reconcile') },
    { name: 'reject', icon: 'close', isDestructive: true, onPress: () => openPrompt('reject') },
    { name: 'edit', icon: 'create-outline', onPress: () => openStep('edit') },
    { name: 'reschedule', icon: 'calendar-outline', onPress: () => openPrompt('reschedule') },
    {
      name: 'cancel',
      icon: 'ban-outline',
      isDestructive: true,
      onPress: () => openPrompt('cancel'),
    },
    { name: 'copy', icon: 'copy-outline', isLoading: copyMutation.isPending, onPress: copyOrder },
  ];
  return actions.map((action) => ({ ...action, label: t(`orders.actions.${action.name}`) }));
}
