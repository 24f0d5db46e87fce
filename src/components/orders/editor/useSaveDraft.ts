import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnounceSuccess } from '@/components/editing/useAnnounceSuccess';
import { showToast } from '@/components/ui';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useSaveOrder, useSubmitOrder, type OrderVersion } from '@/hooks/useOrderMutations';
import type { PurchaseOrder } from '@/services/api/generated';

import { getOrderHref } from '../orderRoutes';

import type { OrderFormReturn } from './orderForm';

export type SaveIntent = 'draft' | 'submit';

/** Saves the form, submits the saved draft when asked to, and opens the order. */
export function useSaveDraft(
  form: OrderFormReturn,
  draft: OrderVersion | undefined,
  allowLeaving: () => void,
) {
  const { t } = useTranslation();
  const announceSuccess = useAnnounceSuccess();
  const saveMutation = useSaveOrder(draft);
  const submitMutation = useSubmitOrder();
  const intent = useRef<SaveIntent>('draft');

  function openOrder({ id }: PurchaseOrder) {
    allowLeaving();
    router.dismissTo(getOrderHref(id));
  }

  function handleSaved(order: PurchaseOrder) {
    const { refNo } = order;
    if (intent.current === 'draft') {
      openOrder(order);
      return announceSuccess(t('orders.toasts.saved', { refNo }));
    }
    submitMutation.mutate(order, {
      onSuccess: () => announceSuccess(t('orders.toasts.submitted', { refNo })),
      onError: ({ message }) =>
        showToast({ tone: 'error', message: t('orders.toasts.notSubmitted', { refNo, message }) }),
      // The draft exists either way, and saving again from here would create a second one.
      onSettled: () => openOrder(order),
    });
  }

  const { submitForm, submitError } = useFormSubmit(form, saveMutation, handleSaved);

  return {
    saveOrder(nextIntent: SaveIntent) {
      intent.current = nextIntent;
      submitForm();
    },
    submitError,
    /** Stays true after a save, until the page has closed. */
    isSaving: saveMutation.isPending || saveMutation.isSuccess,
  };
}
