import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAnnounceSuccess } from '@/components/editing/useAnnounceSuccess';
import { Button, ConfirmDialog, goBack } from '@/components/ui';
import { useMember } from '@/context/SessionContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useReceiveOrder } from '@/hooks/useOrderMutations';

import { FooterTotal } from '../FooterTotal';
import { footerButtonStyle, FormFooter, omitConflict } from '../FormFooter';
import { formatLineName } from '../lineTable';
import { OrderChangeNotice } from '../OrderChangeNotice';
import { getOrderHref } from '../orderRoutes';
import type { OrderSnapshot } from '../OrderStepGate';
import { calculateLineValue, sumAmounts } from '../packPricing';

import {
  listDeliveries,
  mergeNewerLines,
  type DeliveredLine,
  type ReceiveFormReturn,
} from './receiveForm';

const MAX_NAMED_LINE_COUNT = 4;

interface ReceiveFooterProps {
  form: ReceiveFormReturn;
  snapshot: OrderSnapshot;
  onReplaceLines: (lines: DeliveredLine[]) => void;
  allowLeaving: () => void;
}

export function ReceiveFooter({
  form,
  snapshot: { order, newerOrder, acceptNewerOrder },
  onReplaceLines,
  allowLeaving,
}: ReceiveFooterProps) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const { currencyDigits } = useMember().organization;
  const isOnline = useIsOnline();
  const announceSuccess = useAnnounceSuccess();
  const [isConfirming, setIsConfirming] = useState(false);
  const deliveredLines = useWatch({ control: form.control, name: 'lines' });
  const mutation = useReceiveOrder(order);
  const { submitForm, submitError } = useFormSubmit(form, mutation, ({ id, refNo, status }) => {
    allowLeaving();
    goBack(getOrderHref(id));
    announceSuccess(
      t(status === 'received' ? 'orders.toasts.received' : 'orders.toasts.partlyReceived', {
        refNo,
      }),
    );
  });
  const isSaving = mutation.isPending || mutation.isSuccess;

  if (newerOrder && !isSaving) {
    return (
      <OrderChangeNotice
        newerOrder={newerOrder}
        step="receive"
        onReload={() => {
          onReplaceLines(mergeNewerLines(deliveredLines, order.lines, newerOrder.lines));
          acceptNewerOrder();
        }}
      />
    );
  }

  const deliveries = listDeliveries(order.lines, deliveredLines);
  const overReceipts = deliveries.filter(({ line, quantity }) => quantity > line.qtyOutstanding);
  const value = sumAmounts(
    deliveries.map(({ line, quantity }) => calculateLineValue(line, quantity, currencyDigits)),
  );
  const requestReceipt = () => (overReceipts.length > 0 ? setIsConfirming(true) : submitForm());

  function getButtonLabel() {
    const [first] = deliveries;
    if (!first) return t('orders.receive.nothing');
    return t('orders.receive.submit', {
      quantity:
        deliveries.length === 1
          ? formatQuantity(first.quantity, first.line.unit)
          : t('orders.itemCount', { count: deliveries.length }),
    });
  }

  function describeOverReceipts() {
    const sentences: string[] = overReceipts
      .slice(0, MAX_NAMED_LINE_COUNT)
      .map(({ line, quantity }) =>
        t('orders.receive.confirm.line', {
          name: formatLineName(line),
          quantity: formatQuantity(quantity - line.qtyOutstanding, line.unit),
        }),
      );
    const otherCount = overReceipts.length - sentences.length;
    if (otherCount > 0) sentences.push(t('orders.receive.confirm.others', { count: otherCount }));
    return [...sentences, t('orders.receive.confirm.effect')].join('\n');
  }

  return (
    <>
      <FormFooter
        summary={<FooterTotal label={t('orders.receive.thisDelivery')} amount={value} />}
        submitError={omitConflict(submitError)}
        onRetry={requestReceipt}
      >
        <Button
          icon="download-outline"
          label={getButtonLabel()}
          isLoading={isSaving}
          disabled={!isOnline || deliveries.length === 0}
          onPress={requestReceipt}
          style={footerButtonStyle}
        />
      </FormFooter>
      {isConfirming && (
        <ConfirmDialog
          title={t('orders.receive.confirm.title')}
          message={describeOverReceipts()}
          confirmLabel={t('orders.receive.confirm.action')}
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
