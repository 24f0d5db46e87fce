import { router } from 'expo-router';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAnnounceSuccess } from '@/components/editing/useAnnounceSuccess';
import { Button, ConfirmDialog, FieldError, useLayout } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useReconcileOrder } from '@/hooks/useOrderMutations';

import { Figures } from '../Figures';
import { footerButtonStyle, FormFooter, omitConflict } from '../FormFooter';
import { formatLineName } from '../lineTable';
import { OrderChangeNotice } from '../OrderChangeNotice';
import { getOrderHref } from '../orderRoutes';
import type { OrderSnapshot } from '../OrderStepGate';

import { buildFindings, type ReconcileFormReturn } from './reconcileForm';
import { useReconciliationPreview } from './useReconciliationPreview';

interface ReconcileFooterProps {
  form: ReconcileFormReturn;
  snapshot: OrderSnapshot;
  allowLeaving: () => void;
}

export function ReconcileFooter({
  form,
  snapshot: { order, newerOrder, acceptNewerOrder },
  allowLeaving,
}: ReconcileFooterProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { isCompact } = useLayout();
  const isOnline = useIsOnline();
  const announceSuccess = useAnnounceSuccess();
  const [isConfirming, setIsConfirming] = useState(false);
  const { errors } = useFormState({ control: form.control });
  const { corrections, shortfalls, receivedTotal } = useReconciliationPreview(form.control, order);
  const mutation = useReconcileOrder(order);
  const { submitForm, submitError } = useFormSubmit(form, mutation, ({ id, refNo }) => {
    allowLeaving();
    router.dismissTo(getOrderHref(id));
    announceSuccess(t('orders.toasts.reconciled', { refNo }));
  });
  const isSaving = mutation.isPending || mutation.isSuccess;

  if (newerOrder && !isSaving) {
    return (
      <OrderChangeNotice
        newerOrder={newerOrder}
        step="reconcile"
        onReload={() => {
          const { lines, reorderShortfall } = form.getValues();
          form.reset({ lines: buildFindings(newerOrder.lines, lines), reorderShortfall });
          acceptNewerOrder();
        }}
      />
    );
  }

  const difference = receivedTotal.minus(order.total);
  const invalidLine = order.lines.find((_line, index) => errors.lines?.[index]);
  const figures = [
    { label: t('orders.totals.ordered'), value: formatMoney(order.total) },
    { label: t('orders.totals.received'), value: formatMoney(receivedTotal.toFixed()) },
    {
      label: t('orders.totals.difference'),
      value: (difference.gt(0) ? '+' : '') + formatMoney(difference.toFixed()),
    },
  ];

  const describeClosing = () =>
    [
      t('orders.reconcile.confirm.corrections', { count: corrections.length }),
      shortfalls.length > 0 &&
        t(`orders.reconcile.confirm.${form.getValues('reorderShortfall') ? 'reorder' : 'drop'}`),
      t('orders.reconcile.confirm.final'),
    ]
      .filter(Boolean)
      .join(' ');

  return (
    <>
      {invalidLine && (
        <FieldError message={t('orders.checkLine', { name: formatLineName(invalidLine) })} />
      )}
      <FormFooter
        summary={
          <Figures
            figures={figures}
            isSpread={isCompact}
            variant={isCompact ? 'bodyStrong' : 'heading'}
          />
        }
        submitError={omitConflict(submitError)}
        onRetry={submitForm}
      >
        <Button
          icon="checkmark-done"
          label={t('orders.reconcile.close')}
          isLoading={isSaving}
          disabled={!isOnline}
          onPress={form.handleSubmit(() => setIsConfirming(true))}
          style={footerButtonStyle}
        />
      </FormFooter>
      {isConfirming && (
        <ConfirmDialog
          title={t('orders.reconcile.confirm.title', { refNo: order.refNo })}
          message={describeClosing()}
          confirmLabel={t('orders.reconcile.confirm.action', { refNo: order.refNo })}
          onConfirm={() => {
            setIsConfirming(false);
            submitForm();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
