import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSelectedLocation } from '@/context/SelectedLocationContext';

import { EditorGate } from './EditorGate';
import { ProductForm } from './ProductForm';
import { buildNewVariantValues } from './productFormValues';

export function NewProductPage() {
  const { t } = useTranslation();
  const { name = '', sku } = useLocalSearchParams<{ name?: string; sku?: string }>();
  const locationIds = useSelectedLocation().locations.map(({ id }) => id);
  const title = t('catalog.actions.newProduct');
  const initialValues = {
    name,
    unit: t('catalog.editor.defaultUnit'),
    categoryId: '',
    defaultVendorId: '',
    variants: [buildNewVariantValues(locationIds, { sku })],
  };
  return (
    <EditorGate title={title} operationId="createProduct">
      <ProductForm title={title} initialValues={initialValues} />
    </EditorGate>
  );
}
