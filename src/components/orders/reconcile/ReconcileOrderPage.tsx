import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, goBack, useLayout, useUnsavedChangesGuard } from '@/components/ui';
import type { ReconcileInput } from '@/services/api/generated';

import { LineListPage } from '../LineListPage';
import { getOrderHref, getOrderStepHref } from '../orderRoutes';
import { OrderStepGate, type OrderSnapshot } from '../OrderStepGate';
import { OrderTimeline } from '../OrderTimeline';
import { PdfButton } from '../PdfButton';

import { ClosingEffectCard } from './ClosingEffectCard';
import { ReconcileFooter } from './ReconcileFooter';
import { buildFindings, reconcileFormSchema, type ReconcileFormValues } from './reconcileForm';
import { ReconcileLine, ReconcileLinesHeader } from './ReconcileLine';

export function ReconcileOrderPage() {
  return (
    <OrderStepGate step="reconcile">
      {(snapshot) => <ReconcileForm key={snapshot.order.id} snapshot={snapshot} />}
    </OrderStepGate>
  );
}

function ReconcileForm({ snapshot }: { snapshot: OrderSnapshot }) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const { order } = snapshot;
  const form = useForm<ReconcileFormValues, unknown, ReconcileInput>({
    resolver: zodResolver(reconcileFormSchema),
    defaultValues: { lines: buildFindings(order.lines), reorderShortfall: false },
  });
  const { discardDialog, allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);

  return (
    <>
      <LineListPage
        title={t('orders.reconcile.title', { refNo: order.refNo })}
        subtitle={t('orders.route', { from: order.vendorName, to: order.locationName })}
        onBack={() => goBack(getOrderHref(order.id))}
        actions={
          !isCompact && (
            <>
              <PdfButton orderId={order.id} />
              {order.allowedActions.includes('receive') && (
                <Button
                  variant="headerTonal"
                  icon="download-outline"
                  label={t('orders.reconcile.receiveMore')}
                  onPress={() => router.replace(getOrderStepHref(order.id, 'receive'))}
                />
              )}
            </>
          )
        }
        contentAbove={!isCompact && <OrderTimeline order={order} />}
        lines={order.lines}
        linesHeader={<ReconcileLinesHeader lineCount={order.lines.length} />}
        renderLine={(line, index) => (
          <ReconcileLine control={form.control} line={line} index={index} />
        )}
        contentBelow={<ClosingEffectCard control={form.control} order={order} />}
        footer={<ReconcileFooter form={form} snapshot={snapshot} allowLeaving={allowLeaving} />}
      />
      {discardDialog}
    </>
  );
}
