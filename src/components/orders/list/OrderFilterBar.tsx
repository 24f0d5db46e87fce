import { useTranslation } from 'react-i18next';

import { FilterBar, FilterChip } from '@/components/ui';
import type { OrderSummary } from '@/services/api/generated';

import { openStatuses } from '../orderStatuses';

import type { OrderListFilters, OrderView } from './useOrderFilters';

const chipViews: OrderView[] = [
  'open',
  'overdue',
  ...openStatuses,
  'reconciled',
  'rejected',
  'cancelled',
  'all',
];

function getOrderCount(view: OrderView, summary: OrderSummary | undefined) {
  if (view === 'open') return summary?.openCount;
  if (view === 'overdue') return summary?.overdueCount;
  return summary?.statusCounts.find(({ status }) => status === view)?.count;
}

interface OrderFilterBarProps {
  filters: OrderListFilters;
  summary: OrderSummary | undefined;
}

export function OrderFilterBar({ filters, summary }: OrderFilterBarProps) {
  const { t } = useTranslation();
  const getLabel = (view: OrderView) =>
    view === 'open' || view === 'overdue' || view === 'all'
      ? t(`orders.list.views.${view}`)
      : t(`orders.statuses.${view}`);
  // A selected chip follows Open, since a link can select one that would be scrolled out of sight.
  const leadingViews = chipViews.filter((view) => view === 'open' || filters.views.includes(view));
  const otherViews = chipViews.filter((view) => !leadingViews.includes(view));

  return (
    <FilterBar key={filters.views.join()}>
      {[...leadingViews, ...otherViews].map((view) => {
        const label = getLabel(view);
        const count = getOrderCount(view, summary);
        return (
          <FilterChip
            key={view}
            label={count ? t('orders.list.viewWithCount', { label, count }) : label}
            isSelected={filters.views.includes(view)}
            onPress={() => filters.selectView(view)}
          />
        );
      })}
    </FilterBar>
  );
}
