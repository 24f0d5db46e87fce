import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { goBack, Page, QueryState, useLayout } from '@/components/ui';
import { useOrder } from '@/hooks/useOrders';

import { LineListPage } from '../LineListPage';
import { OrderTimeline } from '../OrderTimeline';
import { PdfButton } from '../PdfButton';

import { DeliveriesCard } from './DeliveriesCard';
import { OrderActionBar } from './OrderActionBar';
import { OrderLineRow, OrderLinesHeader } from './OrderLineRow';
import { OrderSummaryCard } from './OrderSummaryCard';

const goToList = () => goBack('/orders');

export function OrderPage() {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOrder(id);
  const { data: order, error } = query;
  const isWithdrawn = error?.status === 403 || error?.status === 404;

  if (!order || isWithdrawn) {
    return (
      <Page title={t('orders.detail.title')} onBack={goToList}>
        <QueryState query={query}>{() => null}</QueryState>
      </Page>
    );
  }
  return (
    <LineListPage
      key={order.id}
      title={order.refNo}
      subtitle={
        isCompact
          ? t('orders.detail.title')
          : t('orders.route', { from: order.vendorName, to: order.locationName })
      }
      onBack={goToList}
      actions={<PdfButton orderId={order.id} />}
      onRefresh={query.refetch}
      contentAbove={
        <QueryState query={query}>
          {() => (
            <>
              {!isCompact && <OrderTimeline order={order} />}
              <OrderSummaryCard order={order} />
            </>
          )}
        </QueryState>
      }
      lines={order.lines}
      linesHeader={<OrderLinesHeader order={order} />}
      renderLine={(line) => <OrderLineRow line={line} status={order.status} />}
      contentBelow={
        <>
          {order.receipts.length > 0 && <DeliveriesCard order={order} />}
          {isCompact && <OrderTimeline order={order} />}
        </>
      }
      footer={<OrderActionBar order={order} />}
    />
  );
}
