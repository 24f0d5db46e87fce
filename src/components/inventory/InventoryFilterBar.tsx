import { useTranslation } from 'react-i18next';

import { FilterBar, FilterChip, SearchField, SelectChip } from '@/components/ui';
import { useCategories } from '@/hooks/useCategories';

import type { InventoryFilters } from './useInventoryFilters';

export function InventoryFilterBar({ filters }: { filters: InventoryFilters }) {
  const { t } = useTranslation();
  const { data: categories = [] } = useCategories();
  return (
    <>
      <SearchField
        placeholder={t('inventory.search')}
        value={filters.searchText}
        onChangeText={filters.setSearchText}
      />
      <FilterBar>
        <FilterChip
          label={t('inventory.filters.all')}
          isSelected={!filters.hasActiveChip}
          onPress={filters.clearChips}
        />
        <FilterChip
          label={t('inventory.filters.lowStock')}
          isSelected={Boolean(filters.values.lowStock)}
          onPress={() => filters.toggleStatus('lowStock')}
        />
        <FilterChip
          label={t('inventory.filters.outOfStock')}
          accessibilityLabel={t('inventory.filters.outOfStockLabel')}
          isSelected={Boolean(filters.values.outOfStock)}
          onPress={() => filters.toggleStatus('outOfStock')}
        />
        {categories.length > 0 && (
          <SelectChip
            label={t('inventory.filters.category')}
            allLabel={t('inventory.filters.allCategories')}
            options={categories.map(({ id, name }) => ({ value: id, label: name }))}
            value={filters.values.categoryId}
            onChange={filters.selectCategory}
          />
        )}
      </FilterBar>
    </>
  );
}
