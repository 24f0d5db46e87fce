import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getOrderHref } from '@/components/orders/orderRoutes';
import { OrderRow } from '@/components/orders/OrderRow';
import { EmptyState } from '@/components/ui';
import { useIsAllowed } from '@/hooks/useIsAllowed';
import { useVendorOrders } from '@/hooks/useVendors';

import { PagedCard } from './PagedCard';

const openOrder = (id: string) => router.navigate(getOrderHref(id), { withAnchor: true });

export function VendorOrders({ vendorId }: { vendorId: string }) {
  const { t } = useTranslation();
  const orders = useVendorOrders(vendorId);
  const canOpenOrder = useIsAllowed('getPurchaseOrder');
  return (
    <PagedCard
      list={orders}
      renderItem={(order) => (
        <OrderRow
          key={order.id}
          order={order}
          showsVendor={false}
          onPress={canOpenOrder ? () => openOrder(order.id) : undefined}
        />
      )}
      emptyState={
        <EmptyState
          icon="receipt-outline"
          tone="gray"
          title={t('vendors.orders.empty.title')}
          message={t('vendors.orders.empty.message')}
        />
      }
    />
  );
}
