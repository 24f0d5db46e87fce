import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components/ui';

import type { OrderListFilters } from './useOrderFilters';

export function OrdersEmptyState({ filters }: { filters: OrderListFilters }) {
  const { t } = useTranslation();
  const [view] = filters.views;

  if (filters.values.search || (view !== 'open' && view !== 'all')) {
    return (
      <EmptyState
        icon="search"
        tone="gray"
        title={t('orders.list.noResults.title')}
        message={t('orders.list.noResults.message')}
      >
        <Button
          variant="secondary"
          label={t('common.actions.clearFilters')}
          onPress={filters.clearFilters}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="receipt-outline"
      title={t(`orders.list.empty.${view}`)}
      message={t('orders.list.empty.message')}
    >
      <Button
        icon="add"
        label={t('orders.list.empty.create')}
        onPress={() => router.push('/orders/new')}
      />
      {view === 'open' && (
        <Button
          variant="text"
          label={t('orders.list.empty.showAll')}
          onPress={() => filters.selectView('all')}
        />
      )}
    </EmptyState>
  );
}
