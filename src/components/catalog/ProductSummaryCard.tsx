import { useTranslation } from 'react-i18next';

import { Card, Column, Row, StatTile, StatusBadge, Text } from '@/components/ui';
import { useCategories } from '@/hooks/useCategories';
import { useFormatters } from '@/hooks/useFormatters';
import type { Product, Variant } from '@/services/api/generated';
import { formatItemName } from '@/utils/itemName';
import { joinDetails } from '@/utils/joinDetails';

import { CategoryTile } from './CategoryTile';
import { ProductActions } from './ProductActions';

interface ProductSummaryCardProps {
  product: Product;
  /** The product's active variants. */
  variants: Variant[];
}

export function ProductSummaryCard({ product, variants }: ProductSummaryCardProps) {
  const { t } = useTranslation();
  const { formatNumber, formatUnitCost } = useFormatters();
  const { data: categories } = useCategories({ includeArchived: true });
  const category = categories?.find(({ id }) => id === product.categoryId);
  const onlyVariant = variants.length === 1 ? variants[0] : undefined;
  const totalOnHand = variants
    .flatMap((variant) => variant.stockLevels ?? [])
    .reduce((total, level) => total + level.onHand, 0);

  return (
    <Card>
      <Row gap="md">
        <CategoryTile categoryId={product.categoryId} size={48} />
        <Column gap="none" flex={1}>
          <Text variant="heading" role="heading">
            {formatItemName(product.name, onlyVariant?.name ?? '')}
          </Text>
          <Text variant="secondary">
            {joinDetails(onlyVariant?.sku, category?.name, product.unit)}
          </Text>
        </Column>
        {product.archived && <StatusBadge label={t('common.editing.archived')} tone="gray" />}
      </Row>
      <Row wrap>
        <StatTile label={t('catalog.fields.onHand')} value={formatNumber(totalOnHand)} />
        {onlyVariant ? (
          <StatTile
            label={t('catalog.fields.unitCost')}
            value={formatUnitCost(onlyVariant.unitCost)}
          />
        ) : (
          <StatTile label={t('catalog.detail.variants')} value={formatNumber(variants.length)} />
        )}
      </Row>
      <ProductActions product={product} />
    </Card>
  );
}
