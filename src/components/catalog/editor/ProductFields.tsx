import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui';
import type { Product } from '@/services/api/generated';

import { CategoryField } from './CategoryField';
import { DefaultVendorField } from './DefaultVendorField';
import { FieldRow } from '@/components/editing/FieldRow';
import { useProductFormContext } from './useProductForm';

export function ProductFields({ product }: { product: Product | undefined }) {
  const { t } = useTranslation();
  const { control, setFocus } = useProductFormContext();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('catalog.fields.name')}
        placeholder={t('catalog.editor.namePlaceholder')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('unit')}
      />
      <FieldRow minFieldWidth={240}>
        <CategoryField />
        <FormTextField
          control={control}
          name="unit"
          label={t('catalog.fields.unit')}
          hint={t('catalog.editor.unitHint')}
          autoCapitalize="none"
          selectTextOnFocus
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('variants.0.sku')}
        />
      </FieldRow>
      <DefaultVendorField product={product} />
    </>
  );
}
