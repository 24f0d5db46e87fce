import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { useIsGranted } from '@/hooks/useIsGranted';
import type { Dashboard } from '@/services/api/generated';

import { SummaryTile } from './SummaryTile';
import { TileGrid } from './TileGrid';

function createLinkHandler(isGranted: boolean, href: Href) {
  return isGranted ? () => router.navigate(href) : undefined;
}

/** Non-breaking spaces keep each count on the same line as its status. */
function joinCounts(counts: string[]): string {
  return counts.map((text) => text.replaceAll(' ', '\u00A0')).join(', ');
}

export function SummaryTiles({
  dashboard: { stock, orders, transfers },
}: {
  dashboard: Dashboard;
}) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const isInventoryGranted = useIsGranted('inventory');
  const areOrdersGranted = useIsGranted('purchase_orders');
  const areTransfersGranted = useIsGranted('transfers');
  const { value, unitCount, lowStockCount, outOfStockCount } = stock.totals;
  const orderCounts = orders.statusCounts.map(({ status, count }) =>
    t(`dashboard.orderCounts.${status}`, { count }),
  );
  const transferCounts = transfers.statusCounts.map(({ status, count }) =>
    t(`dashboard.transferCounts.${status}`, { count }),
  );

  return (
    <TileGrid>
      <SummaryTile
        icon="cube-outline"
        tone="green"
        label={t('dashboard.tiles.stockValue')}
        value={formatMoney(value)}
        caption={t('dashboard.tiles.units', { count: unitCount })}
        highlight={
          transfers.inTransitUnitCount > 0
            ? {
                tone: 'indigo',
                text: t('dashboard.tiles.inTransit', {
                  value: formatMoney(transfers.inTransitValue),
                }),
              }
            : undefined
        }
        onPress={createLinkHandler(isInventoryGranted, '/inventory')}
      />
      <SummaryTile
        icon="alert-circle-outline"
        tone="red"
        label={t('dashboard.tiles.lowStock')}
        value={formatNumber(lowStockCount)}
        caption={
          lowStockCount > 0
            ? t('dashboard.tiles.outOfStock', { count: outOfStockCount })
            : t('dashboard.tiles.noLowStock')
        }
        onPress={createLinkHandler(isInventoryGranted, '/inventory?lowStock=true')}
      />
      <SummaryTile
        icon="receipt-outline"
        tone="amber"
        label={t('dashboard.tiles.openOrders')}
        shortLabel={t('shell.shortNames.purchase_orders')}
        value={formatNumber(orders.openCount)}
        caption={joinCounts(orderCounts) || t('dashboard.tiles.noOrders')}
        warning={
          orders.overdueCount > 0
            ? t('dashboard.tiles.overdue', { count: orders.overdueCount })
            : undefined
        }
        onPress={createLinkHandler(areOrdersGranted, '/orders?status=open')}
      />
      <SummaryTile
        icon="swap-horizontal-outline"
        tone="indigo"
        label={t('dashboard.tiles.pendingTransfers')}
        shortLabel={t('shell.shortNames.transfers')}
        value={formatNumber(transfers.pendingCount)}
        caption={joinCounts(transferCounts) || t('dashboard.tiles.noTransfers')}
        onPress={createLinkHandler(areTransfersGranted, '/transfers')}
      />
    </TileGrid>
  );
}
