import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { useForm, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProductInput } from '@/services/api/generated';

import { mergeProductValues } from './mergeProductValues';
import { productFormSchema, type ProductFormValues } from './productFormSchema';

/**
 * The product form. When `storedValues` has a new version, as after a version conflict, it is
 * merged into the user's input and `errors.root.conflict` asks for a review.
 */
export function useProductForm(
  storedValues: ProductFormValues,
  { isSaving }: { isSaving: boolean },
) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(productFormSchema), defaultValues: storedValues });
  const { getValues, reset, setError, formState } = form;
  const { isDirty } = formState;
  const baseValues = useRef(storedValues);

  useEffect(() => {
    const base = baseValues.current;
    if (isSaving || storedValues.version === base.version) return;

    const mergedValues = mergeProductValues({ base, local: getValues(), remote: storedValues });
    baseValues.current = storedValues;
    reset(storedValues);
    if (!isDirty) return;
    reset(mergedValues, { keepDefaultValues: true });
    setError('root.conflict', { message: t('catalog.editor.conflict') });
  }, [storedValues, isSaving, isDirty, getValues, reset, setError, t]);

  return form;
}

export function useProductFormContext() {
  return useFormContext<ProductFormValues, unknown, ProductInput>();
}
