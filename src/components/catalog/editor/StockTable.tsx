import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column, Row, Text } from '@/components/ui';
import { useSelectedLocation } from '@/context/SelectedLocationContext';
import type { VariantStockLevel } from '@/services/api/generated';

import { buildOpeningStockValues } from './productFormValues';
import { OpeningStockRow, StoredStockRow, UnstockedRow } from './StockTableRows';
import { useProductFormContext } from './useProductForm';
import { useStockTableStyles } from './useStockTableStyles';

interface StockTableProps {
  variantIndex: number;
  /** Where the variant is stocked already. Those figures change only in Inventory. */
  storedLevels: VariantStockLevel[];
}

export function StockTable({ variantIndex, storedLevels }: StockTableProps) {
  const { t } = useTranslation();
  const styles = useStockTableStyles();
  const { locations } = useSelectedLocation();
  const { control } = useProductFormContext();
  const path = `variants.${variantIndex}.stockLevels` as const;
  const { fields, append, remove } = useFieldArray({ control, name: path });

  function renderRow({ id, name }: { id: string; name: string }) {
    const index = fields.findIndex(({ locationId }) => locationId === id);
    const storedLevel = storedLevels.find(({ locationId }) => locationId === id);
    if (index >= 0) {
      return (
        <OpeningStockRow
          key={id}
          locationName={name}
          path={`${path}.${index}`}
          onDeselect={() => remove(index)}
        />
      );
    }
    if (storedLevel) return <StoredStockRow key={id} locationName={name} level={storedLevel} />;
    return (
      <UnstockedRow
        key={id}
        locationName={name}
        onSelect={() => append(buildOpeningStockValues(id), { shouldFocus: false })}
      />
    );
  }

  return (
    <Column gap="sm">
      <Row wrap>
        <Text variant="label" style={styles.location}>
          {t('catalog.editor.stockedAt')}
        </Text>
        <Row style={styles.figures}>
          <Text variant="label" align="right" style={styles.figure}>
            {t('catalog.fields.onHand')}
          </Text>
          <Text variant="label" align="right" style={styles.figure}>
            {t('catalog.fields.threshold')}
          </Text>
        </Row>
      </Row>
      {locations.map(renderRow)}
      {variantIndex === 0 && (
        <Text variant="secondary">
          {t(
            storedLevels.length > 0 ? 'catalog.editor.storedStockHint' : 'catalog.editor.stockHint',
          )}
        </Text>
      )}
    </Column>
  );
}
