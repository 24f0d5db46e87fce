import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, FailureState, goBack, Page, QueryState } from '@/components/ui';
import { useIsAllowed } from '@/hooks/useIsAllowed';
import { useOrder } from '@/hooks/useOrders';
import type { PurchaseOrder } from '@/services/api/generated';

import { getOrderHref } from './orderRoutes';

const operationIds = {
  edit: 'updatePurchaseOrder',
  receive: 'receivePurchaseOrder',
  reconcile: 'reconcilePurchaseOrder',
} as const;

type Step = keyof typeof operationIds;

export interface OrderSnapshot {
  /** The version that the form was filled from. */
  order: PurchaseOrder;
  /** Set once the server has a newer version. */
  newerOrder?: PurchaseOrder;
  acceptNewerOrder: () => void;
}

interface OrderStepGateProps {
  step: Step;
  children: (snapshot: OrderSnapshot) => ReactNode;
}

/** Loads the route's order for a form, and explains why when the step cannot be taken. */
export function OrderStepGate({ step, children }: OrderStepGateProps) {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const isAllowed = useIsAllowed(operationIds[step]);
  const query = useOrder(id);
  const [heldOrder, setHeldOrder] = useState<PurchaseOrder>();
  const isFormOpen = heldOrder?.id === id;
  // A cached copy that is being refreshed would fill the form with outdated quantities.
  const isAwaitingRefresh = !isFormOpen && query.isFetching && !query.isFetchedAfterMount;
  const latestOrder = isAwaitingRefresh ? undefined : query.data;

  if (!isFormOpen && latestOrder?.allowedActions.includes(step)) setHeldOrder(latestOrder);

  if (isFormOpen && latestOrder) {
    const isCurrent = latestOrder.version === heldOrder.version;
    return children({
      order: isCurrent ? latestOrder : heldOrder,
      newerOrder: isCurrent ? undefined : latestOrder,
      acceptNewerOrder: () => setHeldOrder(latestOrder),
    });
  }
  return (
    <Page title={t(`orders.actions.${step}`)} onBack={() => goBack('/orders')}>
      {isAllowed ? (
        <QueryState query={{ ...query, data: latestOrder }}>
          {(order) => (
            <EmptyState
              icon="lock-closed-outline"
              tone="gray"
              title={t(`orders.unavailable.${step}`, { refNo: order.refNo })}
              message={t('orders.unavailable.message', {
                status: t(`orders.statuses.${order.status}`),
              })}
            >
              <Button
                label={t('orders.actions.open')}
                onPress={() => router.dismissTo(getOrderHref(id))}
              />
            </EmptyState>
          )}
        </QueryState>
      ) : (
        <FailureState failure="forbidden" />
      )}
    </Page>
  );
}
