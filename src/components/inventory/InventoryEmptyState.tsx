import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FirstUseState } from '@/components/catalog/FirstUseState';
import { getNewProductHref } from '@/components/catalog/getNewProductHref';
import { Button, EmptyState } from '@/components/ui';
import { useSelectedLocation } from '@/context/SelectedLocationContext';
import { useIsAllowed } from '@/hooks/useIsAllowed';

import type { InventoryFilters } from './useInventoryFilters';

export function InventoryEmptyState({ filters }: { filters: InventoryFilters }) {
  const { t } = useTranslation();
  const { location, locations, selectLocation } = useSelectedLocation();
  const canCreateProduct = useIsAllowed('createProduct');
  const { search, lowStock, outOfStock } = filters.values;
  const filteredLocationName = locations.length > 1 ? location?.name : undefined;
  const selectAllLocations = () => selectLocation(undefined);

  if (filters.hasActiveChip) {
    return (
      <EmptyState
        icon="funnel-outline"
        title={t('inventory.noResults.title')}
        message={t(
          lowStock || outOfStock
            ? 'inventory.noResults.statusMessage'
            : 'inventory.noResults.message',
        )}
      >
        <Button label={t('common.actions.clearFilters')} onPress={filters.clearFilters} />
      </EmptyState>
    );
  }

  if (search) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('inventory.noMatch.title')}
        message={
          filteredLocationName
            ? t('inventory.noMatch.messageAtLocation', { search, location: filteredLocationName })
            : t('inventory.noMatch.message', { search })
        }
      >
        {canCreateProduct && (
          <Button
            icon="add"
            label={t('inventory.noMatch.createProduct')}
            onPress={() => router.navigate(getNewProductHref(search), { withAnchor: true })}
          />
        )}
        {filteredLocationName && (
          <Button
            variant="secondary"
            label={t('inventory.noMatch.searchAll')}
            onPress={selectAllLocations}
          />
        )}
        <Button
          variant="secondary"
          label={t('common.actions.clearFilters')}
          onPress={filters.clearFilters}
        />
      </EmptyState>
    );
  }

  if (filteredLocationName) {
    return (
      <EmptyState
        icon="business-outline"
        title={t('inventory.emptyLocation.title')}
        message={t('inventory.emptyLocation.message', { location: filteredLocationName })}
      >
        <Button label={t('inventory.emptyLocation.showAll')} onPress={selectAllLocations} />
      </EmptyState>
    );
  }

  return <FirstUseState />;
}
