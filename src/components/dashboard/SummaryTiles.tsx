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

export function SummaryTiles({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const isInventoryGranted = useIsGranted('inventory');
  const isAlertsGranted = useIsGranted('alerts');
  const { value, unitCount, lowStockCount, outOfStockCount } = dashboard.stock.totals;
  return (
    <TileGrid>
      <SummaryTile
        icon="cube-outline"
        tone="green"
        label={t('dashboard.tiles.stockValue')}
        value={formatMoney(value)}
        caption={t('dashboard.tiles.units', { count: unitCount })}
        onPress={createLinkHandler(isInventoryGranted, '/inventory')}
      />
      <SummaryTile
        icon="trending-down-outline"
        tone="amber"
        label={t('dashboard.tiles.lowStock')}
        value={formatNumber(lowStockCount)}
        caption={t('dashboard.tiles.lowStockCaption', { count: lowStockCount })}
        onPress={createLinkHandler(isInventoryGranted, '/inventory?lowStock=true')}
      />
      <SummaryTile
        icon="alert-circle-outline"
        tone="red"
        label={t('dashboard.tiles.outOfStock')}
        value={formatNumber(outOfStockCount)}
        caption={t('dashboard.tiles.outOfStockCaption', { count: outOfStockCount })}
        onPress={createLinkHandler(isInventoryGranted, '/inventory?outOfStock=true')}
      />
      <SummaryTile
        icon="notifications-outline"
        tone="blue"
        label={t('dashboard.tiles.activeAlerts')}
        value={formatNumber(dashboard.activeAlertCount)}
        caption={t('dashboard.tiles.activeAlertsCaption', { count: dashboard.activeAlertCount })}
        onPress={createLinkHandler(isAlertsGranted, '/alerts')}
      />
    </TileGrid>
  );
}
