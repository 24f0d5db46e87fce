import { useTranslation } from 'react-i18next';

import { DocumentSearchRow } from '@/components/documents/DocumentSearchRow';
import { FilterBar, FilterChip } from '@/components/ui';

import { MAIN_PRESETS, type Preset, type TransferFilterState } from './useTransferFilters';

export function TransferFilterBar({ filters }: { filters: TransferFilterState }) {
  const { t } = useTranslation();
  const { preset } = filters;
  const mainPresets: readonly Preset[] = MAIN_PRESETS;
  const shownPresets =
    preset && !mainPresets.includes(preset) ? [preset, ...mainPresets] : mainPresets;

  return (
    <>
      <DocumentSearchRow
        placeholder={t('transfers.search')}
        value={filters.searchText}
        onChangeText={filters.setSearchText}
      />
      <FilterBar>
        {shownPresets.map((shownPreset) => (
          <FilterChip
            key={shownPreset}
            label={t(`transfers.filters.${shownPreset}`)}
            isSelected={shownPreset === preset}
            onPress={() => filters.selectPreset(shownPreset)}
          />
        ))}
      </FilterBar>
    </>
  );
}
