import { useTranslation } from 'react-i18next';

import { StockDetail } from '@/components/inventory/StockDetail';
import { useRecordUse } from '@/components/inventory/useRecordUse';
import { useSelectedStock } from '@/components/inventory/useSelectedStock';
import { Banner, EmptyState, LocationSwitcher, PagedList, SplitPage } from '@/components/ui';
import { useSelectedLocation } from '@/context/SelectedLocationContext';
import { useAlerts } from '@/hooks/useAlerts';
import { useBadges } from '@/hooks/useBadges';
import { useIsOnline } from '@/hooks/useIsOnline';

import { AlertCard } from './AlertCard';

export function AlertsPage() {
  const { t } = useTranslation();
  const { locationId } = useSelectedLocation();
  const { stockId, openDetail, closeDetail } = useSelectedStock();
  const recordUse = useRecordUse();
  const list = useAlerts(locationId);
  const badges = useBadges();
  const isOnline = useIsOnline();

  return (
    <SplitPage
      title={t('alerts.title')}
      subtitle={badges && t('alerts.subtitle', { count: badges.activeAlertCount })}
      actions={<LocationSwitcher />}
      list={
        <>
          {!isOnline && list.items.length > 0 && (
            <Banner tone="info" icon="cloud-offline-outline" message={t('alerts.offline')} />
          )}
          <PagedList
            variant="cards"
            list={list}
            getKey={(alert) => alert.id}
            scrollResetKey={locationId}
            // The key keeps a pending dismissal from moving to another alert in a recycled cell.
            renderItem={(alert) => (
              <AlertCard
                key={alert.id}
                alert={alert}
                selectedStockId={stockId}
                onOpen={openDetail}
              />
            )}
            emptyState={
              <EmptyState
                icon="checkmark-done-outline"
                tone="green"
                title={t('alerts.empty.title')}
                message={t('alerts.empty.message')}
              />
            }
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
      onCloseDetail={closeDetail}
    />
  );
}
