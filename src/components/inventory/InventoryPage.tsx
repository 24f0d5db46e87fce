import { useTranslation } from 'react-i18next';

import { EmptyState, LocationSwitcher, PagedList, SplitPage } from '@/components/ui';
import { useSelectedLocation } from '@/context/SelectedLocationContext';
import { useIsAllowed } from '@/hooks/useIsAllowed';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStockLevels, useStockTotals } from '@/hooks/useStock';
import { joinDetails } from '@/utils/joinDetails';

import { InventoryEmptyState } from './InventoryEmptyState';
import { InventoryFilterBar } from './InventoryFilterBar';
import { StockDetail } from './StockDetail';
import { StockRow } from './StockRow';
import { useInventoryFilters } from './useInventoryFilters';
import { useRecordUse } from './useRecordUse';
import { useSelectedStock } from './useSelectedStock';

export function InventoryPage() {
  const { t } = useTranslation();
  const { stockId, openDetail, closeDetail } = useSelectedStock();
  const { locationId, locations } = useSelectedLocation();
  const filters = useInventoryFilters();
  const list = useStockLevels(filters.values);
  const { data: totals } = useStockTotals(locationId);
  const recordUse = useRecordUse();
  const isOnline = useIsOnline();
  const canAdjust = useIsAllowed('adjustStock');

  const isFiltered = filters.hasActiveChip || filters.searchText !== '';
  const hasNoStock = totals?.itemCount === 0 && list.items.length === 0 && !isFiltered;
  const subtitle =
    totals &&
    joinDetails(
      t('inventory.itemCount', { count: totals.itemCount }),
      totals.lowStockCount > 0
        ? t('inventory.lowCount', { count: totals.lowStockCount })
        : undefined,
    );

  return (
    <SplitPage
      title={t('inventory.title')}
      subtitle={subtitle}
      actions={<LocationSwitcher />}
      list={
        <>
          {!hasNoStock && <InventoryFilterBar filters={filters} />}
          <PagedList
            list={list}
            getKey={(level) => level.id}
            scrollResetKey={JSON.stringify(filters.values)}
            emptyState={<InventoryEmptyState filters={filters} />}
            renderItem={(level) => (
              <StockRow
                level={level}
                isSelected={level.id === stockId}
                showsLocation={locationId === undefined && locations.length > 1}
                canRecordUse={canAdjust && isOnline}
                onOpen={openDetail}
                onRecordUse={recordUse}
              />
            )}
          />
        </>
      }
      detail={
        stockId && (
          <StockDetail
            key={stockId}
            stockId={stockId}
            onOpen={openDetail}
            onRecordUse={recordUse}
          />
        )
      }
      detailHeader={{ title: t('inventory.detail.title') }}
      placeholder={
        !hasNoStock && (
          <EmptyState
            icon="cube-outline"
            tone="gray"
            title={t('inventory.placeholder.title')}
            message={t('inventory.placeholder.message')}
          />
        )
      }
      onCloseDetail={closeDetail}
    />
  );
}
