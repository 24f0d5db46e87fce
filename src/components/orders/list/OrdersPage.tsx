import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentListActions } from '@/components/documents/DocumentListActions';
import { DocumentSearchRow } from '@/components/documents/DocumentSearchRow';
import { OfflineNotice } from '@/components/editing/OfflineNotice';
import { Card, Page, PagedList, useLayout } from '@/components/ui';
import { useIsAllowed } from '@/hooks/useIsAllowed';
import { useOrderList, useOrderSummary } from '@/hooks/useOrders';
import type { PurchaseOrderHeader } from '@/services/api/generated';

import { getOrderHref } from '../orderRoutes';
import { OrderRow } from '../OrderRow';
import { SendSheet } from '../SendSheet';
import { useHasTableLayout } from '../useHasTableLayout';

import { NextActionButton } from './NextActionButton';
import { OrderFilterBar } from './OrderFilterBar';
import { OrdersEmptyState } from './OrdersEmptyState';
import { useOrderFilters } from './useOrderFilters';

const WIDE_ROW_PAGE_WIDTH = 730;

export function OrdersPage() {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const isTable = useHasTableLayout(WIDE_ROW_PAGE_WIDTH);
  const canCreate = useIsAllowed('createPurchaseOrder');
  const filters = useOrderFilters();
  const list = useOrderList(filters.values);
  const { data: summary } = useOrderSummary(filters.values.locationId);
  const [sendingOrderId, setSendingOrderId] = useState<string>();
  const taskCount = summary?.tasks.reduce((sum, { count }) => sum + count, 0);

  function renderOrder(order: PurchaseOrderHeader) {
    const row = (
      <OrderRow
        order={order}
        isWide={isTable}
        onPress={() => router.push(getOrderHref(order.id))}
        action={
          order.nextAction && (
            <NextActionButton order={order} onSend={() => setSendingOrderId(order.id)} />
          )
        }
      />
    );
    return isTable ? row : <Card variant="plain">{row}</Card>;
  }

  return (
    <Page
      title={t(isCompact ? 'orders.list.shortTitle' : 'orders.list.title')}
      subtitle={
        taskCount === undefined ? undefined : t('orders.list.taskCount', { count: taskCount })
      }
      actions={
        <DocumentListActions
          createLabel={t('orders.editor.newTitle')}
          canCreate={canCreate}
          onCreate={() => router.push('/orders/new')}
        />
      }
    >
      <DocumentSearchRow
        placeholder={t('orders.list.search')}
        value={filters.searchText}
        onChangeText={filters.setSearchText}
      />
      <OrderFilterBar filters={filters} summary={summary} />
      {list.items.some((order) => order.nextAction) && <OfflineNotice />}
      <PagedList
        list={list}
        variant={isTable ? 'rows' : 'cards'}
        getKey={(order) => order.id}
        scrollResetKey={JSON.stringify(filters.values)}
        emptyState={<OrdersEmptyState filters={filters} />}
        renderItem={renderOrder}
      />
      {sendingOrderId && (
        <SendSheet orderId={sendingOrderId} onClose={() => setSendingOrderId(undefined)} />
      )}
    </Page>
  );
}
