import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import type { PurchaseOrderHeader } from '@/services/api/generated';

import { Figures } from './Figures';
import { hasBeenSent } from './orderStatuses';

interface OrderTotalsProps extends Omit<ComponentProps<typeof Figures>, 'figures'> {
  order: PurchaseOrderHeader;
}

export function OrderTotals({ order, ...figuresProps }: OrderTotalsProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const figures = hasBeenSent(order.status)
    ? [
        { label: t('orders.totals.ordered'), value: formatMoney(order.total) },
        { label: t('orders.totals.received'), value: formatMoney(order.receivedTotal) },
        { label: t('orders.totals.outstanding'), value: formatMoney(order.outstandingTotal) },
      ]
    : [{ label: t('orders.totals.total'), value: formatMoney(order.total) }];
  return <Figures {...figuresProps} figures={figures} />;
}
