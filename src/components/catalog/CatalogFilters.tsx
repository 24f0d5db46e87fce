import { useTranslation } from 'react-i18next';

import { FilterBar, FilterChip, SearchField, SelectChip } from '@/components/ui';
import { useCategories } from '@/hooks/useCategories';
import type { ProductFilters } from '@/hooks/useProducts';

interface CatalogFiltersProps {
  filters: ProductFilters;
  onChange: (filters: ProductFilters) => void;
}

export function CatalogFilters({ filters, onChange }: CatalogFiltersProps) {
  const { t } = useTranslation();
  const { data: categories = [] } = useCategories({ includeArchived: true });
  const categoryOptions = categories
    .filter(({ id, archived }) => !archived || filters.archived || id === filters.categoryId)
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <SearchField
        placeholder={t('catalog.filters.search')}
        value={filters.search ?? ''}
        onChangeText={(search) => onChange({ ...filters, search })}
      />
      <FilterBar>
        <FilterChip
          label={t('catalog.filters.active')}
          isSelected={!filters.archived}
          onPress={() => onChange({ ...filters, archived: undefined })}
        />
        <FilterChip
          label={t('common.editing.archived')}
          isSelected={filters.archived === true}
          onPress={() => onChange({ ...filters, archived: true })}
        />
        <SelectChip
          label={t('catalog.fields.category')}
          allLabel={t('catalog.filters.allCategories')}
          options={categoryOptions}
          value={filters.categoryId}
          onChange={(categoryId) => onChange({ ...filters, categoryId })}
        />
      </FilterBar>
    </>
  );
}
