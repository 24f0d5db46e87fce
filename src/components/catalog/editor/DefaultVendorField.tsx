import { useTranslation } from 'react-i18next';

import { FormSelectField } from '@/components/ui';
import { useVendorNames } from '@/hooks/useVendorNames';
import type { Product } from '@/services/api/generated';

import { useProductFormContext } from './useProductForm';

export function DefaultVendorField({ product }: { product: Product | undefined }) {
  const { t } = useTranslation();
  const { control } = useProductFormContext();
  const { data: vendors = [], isError } = useVendorNames();
  const options = vendors.map(({ id, name }) => ({ value: id, label: name }));
  const storedId = product?.defaultVendorId;
  // The stored vendor may be archived, or the list may not have loaded.
  if (storedId && !options.some(({ value }) => value === storedId)) {
    options.unshift({ value: storedId, label: product.defaultVendorName ?? '' });
  }

  return (
    <FormSelectField
      control={control}
      name="defaultVendorId"
      label={t('catalog.fields.defaultVendor')}
      hint={t(isError ? 'catalog.editor.vendorsFailed' : 'catalog.editor.defaultVendorHint')}
      options={[{ value: '', label: t('catalog.editor.noDefaultVendor') }, ...options]}
    />
  );
}
