import { useState } from 'react';

import { DocumentActionBar } from '@/components/documents/DocumentActionBar';
import type { PurchaseOrder } from '@/services/api/generated';

import { OrderTotals } from '../OrderTotals';
import { SendSheet } from '../SendSheet';
import { useOrderActions, type PromptedAction } from '../useOrderActions';

import { CancelOrderDialog, RejectOrderSheet, RescheduleSheet } from './orderPrompts';

export function OrderActionBar({ order }: { order: PurchaseOrder }) {
  const [prompt, setPrompt] = useState<PromptedAction>();
  const actions = useOrderActions(order, setPrompt);
  const closePrompt = () => setPrompt(undefined);
  return (
    <>
      <DocumentActionBar
        actions={actions}
        allowedActions={order.allowedActions}
        nextAction={order.nextAction}
        summary={<OrderTotals order={order} variant="heading" />}
      />
      {prompt === 'send' && <SendSheet orderId={order.id} onClose={closePrompt} />}
      {prompt === 'reject' && <RejectOrderSheet order={order} onClose={closePrompt} />}
      {prompt === 'cancel' && <CancelOrderDialog order={order} onClose={closePrompt} />}
      {prompt === 'reschedule' && <RescheduleSheet order={order} onClose={closePrompt} />}
    </>
  );
}
