import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, ListRow, StatusBadge, Text, useLayout } from '@/components/ui';
import { spacing, type Tone } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { ImportPreview, ImportRow, ImportRowEffect } from '@/services/api/generated';
import { formatNumber } from '@/utils/number';

import { ExpandableCard } from './ExpandableCard';
import { PriceDetails } from './PriceDetails';

const EFFECT_TONES: Record<ImportRowEffect, Tone> = {
  create: 'green',
  update: 'blue',
  unchanged: 'gray',
};

function QuantityChange({ before, after }: { before: number | undefined; after: number }) {
  const { t } = useTranslation();
  if (before === undefined || before === after) {
    return <Text variant="figure">{formatNumber(after)}</Text>;
  }
  const values = { before, after };
  return (
    <Text variant="figure" aria-label={t('imports.rows.quantityChangeLabel', values)}>
      {t('imports.rows.quantityChange', values)}
    </Text>
  );
}

function PreviewRow({ row }: { row: ImportRow }) {
  const { t } = useTranslation();
  const { formatUnitCost } = useFormatters();
  const { hasLargeText } = useLayout();
  const { price } = row;
  const details = price
    ? [row.sku, price.vendorName, price.itemNumber]
    : [
        row.sku,
        row.category,
        row.unit,
        row.unitCost && formatUnitCost(row.unitCost),
        row.reorderThreshold !== undefined &&
          t('imports.rows.threshold', { threshold: row.reorderThreshold }),
      ];
  return (
    <ListRow
      title={[row.productName, row.variantName].filter(Boolean).join(', ')}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        <Column gap="xs" align={hasLargeText ? 'flex-start' : 'flex-end'}>
          {row.quantity !== undefined && (
            <QuantityChange before={row.quantityBefore} after={row.quantity} />
          )}
          <StatusBadge
            label={t(`imports.rows.effects.${row.effect}`)}
            tone={EFFECT_TONES[row.effect]}
          />
        </Column>
      }
    >
      {price && <PriceDetails price={price} unit={row.unit ?? ''} />}
    </ListRow>
  );
}

export function PreviewRowsCard({ preview: { rows, summary } }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  const itemCount = summary.createdCount + summary.updatedCount + summary.unchangedCount;
  return (
    <ExpandableCard
      title={t('imports.rows.title')}
      action={
        summary.totalQuantity > 0 && (
          <Text variant="secondary" style={styles.total}>
            {t('imports.rows.totalQuantity', { count: summary.totalQuantity })}
          </Text>
        )
      }
      rows={rows.map((row) => (
        <PreviewRow key={row.rowNumber} row={row} />
      ))}
      initialRowCount={10}
      isTruncated={rows.length < itemCount}
    />
  );
}

const styles = StyleSheet.create({ total: { flexShrink: 1, paddingRight: spacing.sm } });
