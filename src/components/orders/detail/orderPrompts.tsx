import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RejectSheet } from '@/components/documents/RejectSheet';
import { SubmitBar } from '@/components/editing/SubmitBar';
import { useAnnounceSuccess } from '@/components/editing/useAnnounceSuccess';
import { ConfirmDialog } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useCancelOrder, useRejectOrder, useRescheduleOrder } from '@/hooks/useOrderMutations';
import type { PurchaseOrder } from '@/services/api/generated';

import { ExpectedDateSheet } from '../ExpectedDateSheet';

interface OrderPromptProps {
  order: PurchaseOrder;
  onClose: () => void;
}

export function RejectOrderSheet({ order, onClose }: OrderPromptProps) {
  const mutation = useRejectOrder(order);
  return (
    <RejectSheet
      refNo={order.refNo}
      subtitle={order.vendorName}
      mutation={mutation}
      onClose={onClose}
    />
  );
}

export function CancelOrderDialog({ order, onClose }: OrderPromptProps) {
  const { t } = useTranslation();
  const announceSuccess = useAnnounceSuccess();
  const mutation = useCancelOrder(order);

  function cancelOrder() {
    mutation.mutate(undefined, {
      onSuccess({ refNo }) {
        onClose();
        announceSuccess(t('orders.toasts.cancelled', { refNo }));
      },
    });
  }

  return (
    <ConfirmDialog
      isDestructive
      title={t('orders.cancel.title', { refNo: order.refNo })}
      message={t('orders.cancel.message')}
      confirmLabel={t('orders.actions.cancel')}
      cancelLabel={t('orders.cancel.keep')}
      isLoading={mutation.isPending}
      error={mutation.error?.message}
      onConfirm={cancelOrder}
      onCancel={onClose}
    />
  );
}

export function RescheduleSheet({ order, onClose }: OrderPromptProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const announceSuccess = useAnnounceSuccess();
  const mutation = useRescheduleOrder(order);
  const [expectedDate, setExpectedDate] = useState(order.expectedDate ?? null);

  function saveDate() {
    mutation.mutate(
      { expectedDate },
      {
        onSuccess({ refNo }) {
          onClose();
          announceSuccess(t('orders.toasts.rescheduled', { refNo }));
        },
      },
    );
  }

  return (
    <ExpectedDateSheet
      value={expectedDate}
      onSelect={setExpectedDate}
      onClose={onClose}
      footer={
        <SubmitBar
          label={
            expectedDate
              ? t('orders.dates.save', { date: formatDate(expectedDate) })
              : t('orders.dates.saveNone')
          }
          submitForm={saveDate}
          submitError={mutation.error ?? undefined}
          isSubmitting={mutation.isPending}
        />
      }
    />
  );
}
