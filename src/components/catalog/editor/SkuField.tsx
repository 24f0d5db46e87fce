import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useVariantLookup } from '@/hooks/useProducts';
import type { Product } from '@/services/api/generated';
import { formatItemName } from '@/utils/itemName';

import { useProductFormContext } from './useProductForm';

/** Warns, before the form is sent, when another product has the SKU. */
export function SkuField({ index, product }: { index: number; product: Product | undefined }) {
  const { t } = useTranslation();
  const { control, setFocus } = useProductFormContext();
  const { field, fieldState } = useController({ control, name: `variants.${index}.sku` });
  const sku = useDebouncedValue(field.value.trim());
  const isStoredSku = product?.variants.some((variant) => variant.sku === sku);
  const { data: match } = useVariantLookup(sku, { enabled: sku !== '' && !isStoredSku });
  const warning =
    match && match.productId !== product?.id
      ? t(match.archived ? 'catalog.editor.skuArchived' : 'catalog.editor.skuTaken', {
          name: formatItemName(match.productName, match.name),
        })
      : undefined;

  return (
    <TextField
      ref={(input) => field.ref(input)}
      label={t('catalog.fields.sku')}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={warning ?? fieldState.error?.message}
      autoCapitalize="characters"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      onSubmitEditing={() => setFocus(`variants.${index}.unitCost`)}
    />
  );
}
