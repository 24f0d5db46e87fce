import { router } from 'expo-router';
import { FormProvider, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubmitBar } from '@/components/editing/SubmitBar';
import { useAnnounceSuccess } from '@/components/editing/useAnnounceSuccess';
import { Banner, Card, FormPage, goBack, useUnsavedChangesGuard } from '@/components/ui';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useSaveProduct } from '@/hooks/useProducts';
import type { Product } from '@/services/api/generated';

import { ProductFields } from './ProductFields';
import type { ProductFormValues } from './productFormSchema';
import { useProductForm } from './useProductForm';
import { VariantCards } from './VariantCards';
import { VariantFields } from './VariantFields';

interface ProductFormProps {
  title: string;
  /** Absent when creating a product. */
  product?: Product;
  initialValues: ProductFormValues;
}

export function ProductForm({ title, product, initialValues }: ProductFormProps) {
  const { t } = useTranslation();
  const announceSuccess = useAnnounceSuccess();
  const mutation = useSaveProduct(product?.id);
  // The form stays mounted after a successful save until its page has animated out.
  const isSaving = mutation.isPending || mutation.isSuccess;
  const form = useProductForm(initialValues, { isSaving });
  const variants = useFieldArray({ control: form.control, name: 'variants' });
  const { discardDialog, allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);
  const { submitForm, submitError } = useFormSubmit(form, mutation, ({ id, name }) => {
    allowLeaving();
    router.dismissTo({ pathname: '/catalog', params: { productId: id } });
    announceSuccess(
      t(product ? 'common.editing.savedToast' : 'common.editing.addedToast', { name }),
    );
  });
  const { errors } = form.formState;
  const conflictMessage = errors.root?.conflict?.message;
  // The server's error about the list as a whole, such as too many variants.
  const variantsMessage = errors.variants?.message;
  const onlyVariant = variants.fields.length === 1 ? variants.fields[0] : undefined;

  return (
    <FormProvider {...form}>
      <FormPage
        title={title}
        subtitle={product?.name}
        onBack={() => goBack('/catalog')}
        footer={
          <>
            {conflictMessage ? <Banner tone="warning" message={conflictMessage} /> : null}
            {variantsMessage ? <Banner tone="error" message={variantsMessage} /> : null}
            <SubmitBar
              label={t(product ? 'common.actions.saveChanges' : 'catalog.editor.add')}
              submitForm={submitForm}
              submitError={conflictMessage ? undefined : submitError}
              isSubmitting={isSaving}
            />
          </>
        }
      >
        <Card>
          <ProductFields product={product} />
          {onlyVariant && (
            <VariantFields
              key={onlyVariant.id}
              index={0}
              product={product}
              isNameVisible={onlyVariant.name !== ''}
            />
          )}
        </Card>
        <VariantCards product={product} variants={variants} />
      </FormPage>
      {discardDialog}
    </FormProvider>
  );
}
