import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineNotice } from '@/components/editing/OfflineNotice';
import {
  Button,
  Card,
  Column,
  LocationSwitcher,
  Page,
  PagedList,
  Row,
  SearchField,
  useLayout,
} from '@/components/ui';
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
  const filters = useOrderFilters();
  const list = useOrderList(filters.values);
  const { data: summary } = useOrderSummary(filters.values.locationId);
  const [sendingOrderId, setSendingOrderId] = useState<string>();
  const taskCount = summary?.tasks.reduce((sum, { count }) => sum + count, 0);

  const newOrderButton = (
    <Button
      variant={isCompact ? 'secondary' : 'header'}
      icon="add"
      label={t(isCompact ? 'orders.list.newShort' : 'orders.editor.newTitle')}
      accessibilityLabel={t('orders.editor.newTitle')}
      onPress={() => router.push('/orders/new')}
    />
  );

  function renderOrder(order: PurchaseOrderHeader) {
    const row = (
      <OrderRow
        order={order}
        isWide={isTable}
        onPress={() => router.push(getOrderHref(order.id))}
        action={
          order.nextAction && (
            // The key keeps a recycled cell from showing another order's pending request.
            <NextActionButton
              key={order.id}
              order={order}
              onSend={() => setSendingOrderId(order.id)}
            />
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
        <>
          <LocationSwitcher />
          {!isCompact && newOrderButton}
        </>
      }
    >
      <Row>
        <Column flex={1}>
          <SearchField
            placeholder={t('orders.list.search')}
            value={filters.searchText}
            onChangeText={filters.setSearchText}
          />
        </Column>
        {isCompact && newOrderButton}
      </Row>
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
