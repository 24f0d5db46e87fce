import { useTranslation } from 'react-i18next';

import { Row, StatusBadge } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { OrderStatus, PurchaseOrderHeader } from '@/services/api/generated';

export const orderStatusTones: Record<OrderStatus, Tone> = {
  draft: 'gray',
  submitted: 'blue',
  approved: 'purple',
  rejected: 'red',
  sent: 'indigo',
  partially_received: 'amber',
  received: 'green',
  reconciled: 'green',
  cancelled: 'gray',
};

export function OrderStatusBadges({
  order,
}: {
  order: Pick<PurchaseOrderHeader, 'status' | 'isOverdue'>;
}) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xs">
      <StatusBadge
        label={t(`orders.statuses.${order.status}`)}
        tone={orderStatusTones[order.status]}
      />
      {order.isOverdue && <StatusBadge label={t('orders.overdue')} tone="red" />}
    </Row>
  );
}
