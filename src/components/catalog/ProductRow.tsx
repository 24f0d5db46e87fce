import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, ListRow, Row, Text, useLayout } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { Product, Variant } from '@/services/api/generated';
import { formatItemName } from '@/utils/itemName';

import { CategoryTile } from './CategoryTile';

const MAX_VISIBLE_VARIANTS = 4;

interface ProductRowProps {
  product: Product;
  isSelected: boolean;
  onPress: () => void;
}

export function ProductRow({ product, ...rowProps }: ProductRowProps) {
  const { t } = useTranslation();
  const { formatUnitCost } = useFormatters();
  const { name, unit, categoryId, variants } = product;
  const { isSmallPhone } = useLayout();
  const tile = !isSmallPhone && <CategoryTile categoryId={categoryId} />;
  const onlyVariant = variants.length === 1 ? variants[0] : undefined;

  if (onlyVariant) {
    return (
      <ListRow
        {...rowProps}
        leading={tile}
        title={formatItemName(name, onlyVariant.name)}
        subtitle={`${onlyVariant.sku} · ${unit}`}
        trailing={
          <Text variant="bodyStrong" isTabular>
            {formatUnitCost(onlyVariant.unitCost)}
          </Text>
        }
      />
    );
  }

  const hiddenCount = variants.length - MAX_VISIBLE_VARIANTS;
  return (
    <ListRow
      {...rowProps}
      leading={tile && <View style={styles.tile}>{tile}</View>}
      title={name}
      subtitle={`${t('catalog.variantCount', { count: variants.length })} · ${unit}`}
    >
      <Column gap="xs" style={styles.variants}>
        {variants.slice(0, MAX_VISIBLE_VARIANTS).map((variant) => (
          <VariantLine key={variant.id} variant={variant} />
        ))}
        {hiddenCount > 0 && (
          <Text variant="label" color="section">
            {t('catalog.moreVariants', { count: hiddenCount })}
          </Text>
        )}
      </Column>
    </ListRow>
  );
}

function VariantLine({ variant: { name, sku, unitCost } }: { variant: Variant }) {
  const { formatUnitCost } = useFormatters();
  return (
    <Row align="flex-start">
      <Text variant="secondary" color="muted" numberOfLines={2} style={styles.variantName}>
        {name ? <Text variant="label">{`${name} · `}</Text> : null}
        {sku}
      </Text>
      <Text variant="label" isTabular>
        {formatUnitCost(unitCost)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { alignSelf: 'flex-start' },
  variants: { marginTop: spacing.sm },
  variantName: { flex: 1 },
});
