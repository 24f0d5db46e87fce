import { useTranslation } from 'react-i18next';

import { StepTimeline } from '@/components/documents/StepTimeline';
import type { PurchaseOrder } from '@/services/api/generated';

export function OrderTimeline({ order }: { order: PurchaseOrder }) {
  const { t } = useTranslation();
  const findEvent = (action: string) => order.timeline.findLast((event) => event.action === action);
  const buildStep = (action: 'submitted' | 'approved' | 'sent' | 'reconciled') => ({
    label: t(`orders.statuses.${action}`),
    event: findEvent(action),
  });
  const isPartlyReceived = order.status === 'partially_received';
  const isStopped = order.status === 'rejected' || order.status === 'cancelled';
  const endingEvent = isStopped ? findEvent(order.status) : undefined;
  const createdStep = { label: t('orders.timeline.created'), event: findEvent('created') };

  return (
    <StepTimeline
      steps={[
        ...(isStopped ? [createdStep] : []),
        buildStep('submitted'),
        buildStep('approved'),
        buildStep('sent'),
        {
          label: t(`orders.statuses.${isPartlyReceived ? 'partially_received' : 'received'}`),
          event: findEvent('received'),
          isInProgress: isPartlyReceived,
          pendingText: order.status === 'reconciled' ? t('orders.timeline.noDelivery') : undefined,
        },
        buildStep('reconciled'),
      ]}
      ending={endingEvent && { label: t(`orders.statuses.${order.status}`), event: endingEvent }}
    />
  );
}
