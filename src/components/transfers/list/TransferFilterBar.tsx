import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Column,
  FilterBar,
  FilterChip,
  Row,
  SearchField,
  SelectChip,
  useLayout,
} from '@/components/ui';
import { useSelectedLocation } from '@/context/SelectedLocationContext';

import { MAIN_PRESETS, type Preset, type TransferFilterState } from './useTransferFilters';

export function TransferFilterBar({ filters }: { filters: TransferFilterState }) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const { locationId, locations, selectLocation } = useSelectedLocation();
  const { preset } = filters;
  const mainPresets: readonly Preset[] = MAIN_PRESETS;
  const shownPresets =
    preset && !mainPresets.includes(preset) ? [preset, ...mainPresets] : mainPresets;

  return (
    <>
      <Row>
        <Column flex={1}>
          <SearchField
            placeholder={t('transfers.search')}
            value={filters.searchText}
            onChangeText={filters.setSearchText}
          />
        </Column>
        {/* A compact header has no room for the location switcher beside New. */}
        {isCompact && locations.length > 1 && (
          <View style={styles.location}>
            <SelectChip
              label={t('common.location.label')}
              allLabel={t('common.location.all')}
              options={locations.map(({ id, name }) => ({ value: id, label: name }))}
              value={locationId}
              onChange={selectLocation}
            />
          </View>
        )}
      </Row>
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

const styles = StyleSheet.create({ location: { maxWidth: '45%' } });
