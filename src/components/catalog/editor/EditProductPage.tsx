import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useProduct } from '@/hooks/useProducts';

import { EditorGate } from './EditorGate';
import { ProductForm } from './ProductForm';
import { buildProductValues } from './productFormValues';

export function EditProductPage() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useProduct(id);
  const title = t('catalog.actions.editProduct');
  return (
    <EditorGate title={title} operationId="updateProduct" productQuery={query}>
      {query.data && (
        <ProductForm
          key={id}
          title={title}
          product={query.data}
          initialValues={buildProductValues(query.data)}
        />
      )}
    </EditorGate>
  );
}
