import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row, SearchField, SelectChip, useLayout } from '@/components/ui';
import { useSelectedLocation } from '@/context/SelectedLocationContext';

interface DocumentSearchRowProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** A list's search field and, in the compact layout, its location filter. */
export function DocumentSearchRow(searchProps: DocumentSearchRowProps) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const { locationId, locations, selectLocation } = useSelectedLocation();
  return (
    <Row>
      <Column flex={1}>
        <SearchField {...searchProps} />
      </Column>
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
  );
}

const styles = StyleSheet.create({ location: { maxWidth: '45%' } });
