import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, FieldError, Icon, Row, Text, Touchable } from '@/components/ui';
import { radius, sizes, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { VariantStockLevel } from '@/services/api/generated';

import { type OpeningStockPath, QuantityCell } from './QuantityCell';
import { useProductFormContext } from './useProductForm';
import { useStockTableStyles } from './useStockTableStyles';

interface LocationCheckboxProps {
  locationName: string;
  isChecked: boolean;
  /** Absent where the choice cannot be changed. */
  onToggle?: () => void;
}

function LocationCheckbox({ locationName, isChecked, onToggle }: LocationCheckboxProps) {
  const columns = useStockTableStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={locationName}
      aria-checked={isChecked}
      disabled={!onToggle}
      onPress={onToggle}
      style={[styles.checkbox, columns.location]}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={24}
        color={isChecked && onToggle ? 'section' : 'secondary'}
      />
      <Text color={isChecked ? 'text' : 'secondary'} style={styles.locationName}>
        {locationName}
      </Text>
    </Touchable>
  );
}

interface RowProps {
  locationName: string;
}

export function UnstockedRow({ locationName, onSelect }: RowProps & { onSelect: () => void }) {
  return (
    <Row>
      <LocationCheckbox locationName={locationName} isChecked={false} onToggle={onSelect} />
    </Row>
  );
}

export function StoredStockRow({ locationName, level }: RowProps & { level: VariantStockLevel }) {
  const { formatNumber } = useFormatters();
  const columns = useStockTableStyles();
  return (
    <Row wrap>
      <LocationCheckbox locationName={locationName} isChecked />
      <Row style={columns.figures}>
        <Text isTabular align="right" style={columns.figure}>
          {formatNumber(level.onHand)}
        </Text>
        <Text isTabular align="right" style={columns.figure}>
          {formatNumber(level.reorderThreshold)}
        </Text>
      </Row>
    </Row>
  );
}

interface OpeningStockRowProps extends RowProps {
  path: OpeningStockPath;
  onDeselect: () => void;
}

export function OpeningStockRow({ locationName, path, onDeselect }: OpeningStockRowProps) {
  const { t } = useTranslation();
  const columns = useStockTableStyles();
  const { control, getFieldState } = useProductFormContext();
  const formState = useFormState({ control, name: path });
  const errorMessage = (['locationId', 'openingQuantity', 'reorderThreshold'] as const)
    .map((fieldName) => getFieldState(`${path}.${fieldName}`, formState).error?.message)
    .find(Boolean);
  return (
    <Column gap="xs">
      <Row wrap>
        <LocationCheckbox locationName={locationName} isChecked onToggle={onDeselect} />
        <Row style={columns.figures}>
          <QuantityCell
            name={`${path}.openingQuantity`}
            label={t('catalog.editor.onHandAt', { location: locationName })}
          />
          <QuantityCell
            name={`${path}.reorderThreshold`}
            label={t('catalog.editor.thresholdAt', { location: locationName })}
          />
        </Row>
      </Row>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radius.control,
  },
  locationName: { flex: 1 },
});
