import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, createStylesHook, ListRow, Text, Touchable } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { useSelectedLocation } from '@/context/SelectedLocationContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsGranted } from '@/hooks/useIsGranted';
import type { LocationTotals } from '@/services/api/generated';

import { LocationStatus } from './LocationStatus';
import { useDashboardLayout } from './useDashboardLayout';

const COLUMNS = ['location', 'units', 'value', 'status'] as const;

interface LocationRowProps {
  location: LocationTotals;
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

function TableRow({ location: { locationName, totals }, onPress }: LocationRowProps) {
  const { formatMoney, formatNumber } = useFormatters();
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.row}>
      <Text variant="bodyStrong" style={styles.location}>
        {locationName}
      </Text>
      <View style={styles.units}>
        <Text isTabular>{formatNumber(totals.unitCount)}</Text>
      </View>
      <View style={styles.value}>
        <Text isTabular>{formatMoney(totals.value)}</Text>
      </View>
      <View style={styles.status}>
        <LocationStatus totals={totals} />
      </View>
    </Container>
  );
}

function CompactRow({ location: { locationName, totals }, onPress }: LocationRowProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <ListRow
      title={locationName}
      subtitle={t('dashboard.locations.summary', {
        count: totals.unitCount,
        value: formatMoney(totals.value),
      })}
      trailing={<LocationStatus totals={totals} />}
      onPress={onPress}
    />
  );
}

export function LocationTotalsCard({ locations }: { locations: LocationTotals[] }) {
  const { t } = useTranslation();
  const { hasTable } = useDashboardLayout();
  const { selectLocation } = useSelectedLocation();
  const isInventoryGranted = useIsGranted('inventory');
  const LocationRow = hasTable ? TableRow : CompactRow;

  function openInventory(locationId: string) {
    selectLocation(locationId);
    router.navigate('/inventory');
  }

  return (
    <Card variant="rows" title={t('dashboard.locations.title')}>
      {hasTable && <TableHeader />}
      {locations.map((location) => (
        <LocationRow
          key={location.locationId}
          location={location}
          onPress={isInventoryGranted ? () => openInventory(location.locationId) : undefined}
        />
      ))}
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
