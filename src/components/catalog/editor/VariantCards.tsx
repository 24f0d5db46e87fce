import type { UseFieldArrayReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, IconButton, showToast, Text } from '@/components/ui';
import { useSelectedLocation } from '@/context/SelectedLocationContext';
import type { Product } from '@/services/api/generated';

import type { ProductFormValues } from './productFormSchema';
import { buildNewVariantValues, buildVariantValues } from './productFormValues';
import { RemovedVariantsCard } from './RemovedVariantsCard';
import { StockTable } from './StockTable';
import { useProductFormContext } from './useProductForm';
import { VariantFields } from './VariantFields';

interface VariantCardsProps {
  product: Product | undefined;
  variants: UseFieldArrayReturn<ProductFormValues, 'variants'>;
}

/** One card per variant. An only variant's fields join the product's, which leaves its stock here. */
export function VariantCards({ product, variants }: VariantCardsProps) {
  const { t } = useTranslation();
  const { getValues } = useProductFormContext();
  const { locations } = useSelectedLocation();
  const { fields, append, insert, remove } = variants;
  const hasVariants = fields.length > 1;
  const storedVariants = product?.variants ?? [];

  function addVariant() {
    const unitCost = getValues('variants').at(-1)?.unitCost;
    const locationIds = locations.map(({ id }) => id);
    append(buildNewVariantValues(locationIds, { unitCost }), {
      focusName: `variants.${fields.length}.name`,
    });
  }

  function removeVariant(index: number) {
    const values = getValues(`variants.${index}`);
    remove(index);
    // A stored variant stays restorable from its card; an unsaved one exists only in the form.
    if (values.variantId) return;
    showToast({
      message: t('catalog.editor.variantRemoved'),
      action: { label: t('common.actions.undo'), onPress: () => insert(index, values) },
    });
  }

  return (
    <>
      {fields.map(({ id, variantId }, index) => {
        const storedVariant = storedVariants.find((variant) => variant.id === variantId);
        const removeButton = (
          <IconButton
            icon="trash-outline"
            label={t('catalog.editor.removeVariant', { position: index + 1 })}
            onPress={() => removeVariant(index)}
          />
        );
        return (
          <Card
            key={id}
            title={
              hasVariants
                ? t('catalog.editor.variantTitle', { position: index + 1 })
                : t('catalog.editor.stockTitle')
            }
            action={hasVariants && removeButton}
          >
            {hasVariants && <VariantFields isNameVisible index={index} product={product} />}
            <StockTable variantIndex={index} storedLevels={storedVariant?.stockLevels ?? []} />
          </Card>
        );
      })}
      <Column gap="sm">
        <Button
          variant="secondary"
          icon="add"
          label={t('catalog.editor.addVariant')}
          onPress={addVariant}
        />
        {!hasVariants && (
          <Text variant="secondary" align="center">
            {t('catalog.editor.addVariantHint')}
          </Text>
        )}
      </Column>
      <RemovedVariantsCard
        variants={storedVariants.filter(({ id }) =>
          fields.every((field) => field.variantId !== id),
        )}
        onRestore={(variant) => append(buildVariantValues(variant), { shouldFocus: false })}
      />
    </>
  );
}
