import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useSelectedLocation } from '@/context/SelectedLocationContext';

import { Button } from './Button';
import { OptionSheet } from './OptionSheet';

const ALL_LOCATIONS = 'all';
const PAGE_TITLE_WIDTH = 190;
const MAX_WIDTH = 260;
const MIN_WIDTH_WITH_ICON = 180;

/** A header action. The selection is shared by every page. */
export function LocationSwitcher() {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { locationId, location, locations, selectLocation } = useSelectedLocation();
  const [isOpen, setIsOpen] = useState(false);

  const onlyLocation = locations.length === 1 ? locations[0] : undefined;
  const locationName = (location ?? onlyLocation)?.name;
  const selectedName = locationName ?? t('common.location.all');
  const locationOptions = locations.map(({ id, name }) => ({ value: id, label: name }));
  const allOption = { value: ALL_LOCATIONS, label: t('common.location.all') };
  const maxWidth = Math.min(width - PAGE_TITLE_WIDTH, MAX_WIDTH) * fontScale;
  const isNarrow = maxWidth < MIN_WIDTH_WITH_ICON;

  return (
    <>
      <Button
        variant="headerTonal"
        isCompact
        icon={isNarrow && locationName ? undefined : 'business-outline'}
        trailingIcon="chevron-down"
        label={isNarrow && !locationName ? t('common.location.allShort') : selectedName}
        numberOfLines={1}
        accessibilityLabel={t('common.field.labelWithValue', {
          label: t('common.location.label'),
          value: selectedName,
        })}
        onPress={() => setIsOpen(true)}
        style={{ maxWidth, flexShrink: 1 }}
      />
      {isOpen && (
        <OptionSheet
          title={t('common.location.label')}
          options={onlyLocation ? locationOptions : [allOption, ...locationOptions]}
          value={locationId ?? onlyLocation?.id ?? ALL_LOCATIONS}
          onSelect={(value) => selectLocation(value === ALL_LOCATIONS ? undefined : value)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
