import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, createStylesHook, ListRow, StatusBadge, Text, Touchable } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { useSelectedLocation } from '@/context/SelectedLocationContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsGranted } from '@/hooks/useIsGranted';
import type { LocationTotals, TransferSummary } from '@/services/api/generated';

import { LocationStatus } from './LocationStatus';
import { useDashboardLayout } from './useDashboardLayout';

const COLUMNS = ['location', 'units', 'value', 'status'] as const;

interface TotalsRowProps {
  name: string;
  unitCount: number;
  value: string;
  status: ReactNode;
  onPress?: () => void;
}

function TableHeader() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.header]}>
      {COLUMNS.map((column) => (
        <View key={column} style={styles[column]}>
          <Text variant="caption" color="secondary">
            {t(`dashboard.locations.${column}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

function TableRow({ name, unitCount, value, status, onPress }: TotalsRowProps) {
  const { formatMoney, formatNumber } = useFormatters();
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.row}>
      <Text variant="bodyStrong" style={styles.location}>
        {name}
      </Text>
      <View style={styles.units}>
        <Text isTabular>{formatNumber(unitCount)}</Text>
      </View>
      <View style={styles.value}>
        <Text isTabular>{formatMoney(value)}</Text>
      </View>
      <View style={styles.status}>{status}</View>
    </Container>
  );
}

function CompactRow({ name, unitCount, value, status, onPress }: TotalsRowProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <ListRow
      title={name}
      subtitle={t('dashboard.locations.summary', {
        count: unitCount,
        value: formatMoney(value),
      })}
      trailing={status}
      onPress={onPress}
    />
  );
}

interface LocationTotalsCardProps {
  locations: LocationTotals[];
  transfers: TransferSummary;
}

export function LocationTotalsCard({ locations, transfers }: LocationTotalsCardProps) {
  const { t } = useTranslation();
  const { hasTable } = useDashboardLayout();
  const { selectLocation } = useSelectedLocation();
  const isInventoryGranted = useIsGranted('inventory');
  const areTransfersGranted = useIsGranted('transfers');
  const TotalsRow = hasTable ? TableRow : CompactRow;

  function openInventory(locationId: string) {
    selectLocation(locationId);
    router.navigate('/inventory');
  }

  return (
    <Card variant="rows" title={t('dashboard.locations.title')}>
      {hasTable && <TableHeader />}
      {locations.map(({ locationId, locationName, totals }) => (
        <TotalsRow
          key={locationId}
          name={locationName}
          unitCount={totals.unitCount}
          value={totals.value}
          status={<LocationStatus totals={totals} />}
          onPress={isInventoryGranted ? () => openInventory(locationId) : undefined}
        />
      ))}
      {transfers.inTransitUnitCount > 0 && (
        <TotalsRow
          name={t('dashboard.locations.inTransit')}
          unitCount={transfers.inTransitUnitCount}
          value={transfers.inTransitValue}
          status={<StatusBadge tone="indigo" label={t('dashboard.locations.onTheWay')} />}
          onPress={
            areTransfersGranted ? () => router.navigate('/transfers?status=in_transit') : undefined
          }
        />
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ palette }) => ({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  header: { minHeight: 0, backgroundColor: palette.inset },
  location: { flex: 1 },
  units: { minWidth: 64, alignItems: 'flex-end' },
  value: { minWidth: 116, alignItems: 'flex-end' },
  status: { width: 116, alignItems: 'flex-end' },
}));
