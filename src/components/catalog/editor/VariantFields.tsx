import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui';
import { useMember } from '@/context/SessionContext';
import type { Product } from '@/services/api/generated';

import { FieldRow } from '@/components/editing/FieldRow';
import { SkuField } from './SkuField';
import { useProductFormContext } from './useProductForm';

interface VariantFieldsProps {
  index: number;
  product: Product | undefined;
  isNameVisible: boolean;
}

export function VariantFields({ index, product, isNameVisible }: VariantFieldsProps) {
  const { t } = useTranslation();
  const { currency } = useMember().organization;
  const { control, setFocus } = useProductFormContext();
  return (
    <>
      {isNameVisible && (
        <FormTextField
          control={control}
          name={`variants.${index}.name`}
          label={t('catalog.fields.variantName')}
          placeholder={t('catalog.editor.variantNamePlaceholder')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus(`variants.${index}.sku`)}
        />
      )}
      <FieldRow minFieldWidth={148}>
        <SkuField index={index} product={product} />
        <FormTextField
          control={control}
          name={`variants.${index}.unitCost`}
          label={t('catalog.fields.unitCost')}
          prefix={currency}
          inputMode="decimal"
          returnKeyType="done"
        />
      </FieldRow>
    </>
  );
}
