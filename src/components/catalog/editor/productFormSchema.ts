import { t } from 'i18next';
import * as z from 'zod';

import type { ProductInput } from '@/services/api/generated';
import {
  zOpeningStockInput,
  zProductInput,
  zQuantity,
  zUnitCost,
  zVariantInput,
} from '@/services/api/generated/zod.gen';

// "1,250" is a thousands separator to some users and a decimal comma to others.
const AMBIGUOUS_COST = /^[1-9]\d{0,2},\d{3}$/;
const GROUPED_COST = /^\d{1,3}(,\d{3})+\.\d*$/;

/** Rewrites a cost as a keypad produces it ("12,5", ".5", "1,250.00") in the API's format. */
function normalizeCost(text: string): string {
  const decimal = GROUPED_COST.test(text) ? text.replaceAll(',', '') : text.replace(',', '.');
  return decimal.replace(/\.$/, '').replace(/^\./, '0.');
}

function describeAmbiguousCost(text: string): string {
  return t('catalog.editor.ambiguousCost', {
    whole: text.replace(',', ''),
    decimal: text.endsWith('0') ? text.slice(0, -1) : `${text}0`,
  });
}

const costSchema = z
  .string()
  .trim()
  .refine((text) => !AMBIGUOUS_COST.test(text), {
    error: ({ input }) => describeAmbiguousCost(String(input)),
  })
  .transform(normalizeCost)
  .pipe(zUnitCost);

/** A blank quantity is 0. */
const quantitySchema = z
  .string()
  .trim()
  .regex(/^\d*$/, { error: () => t('errors.validation.integer') })
  .transform(Number)
  .pipe(zQuantity);

const variantSchema = zVariantInput
  .omit({ id: true })
  .extend({
    // useFieldArray reserves `id` for its own keys.
    variantId: zVariantInput.shape.id,
    name: zVariantInput.shape.name.unwrap(),
    unitCost: costSchema,
    stockLevels: z.array(
      zOpeningStockInput.extend({
        openingQuantity: quantitySchema,
        reorderThreshold: quantitySchema,
      }),
    ),
  })
  .transform(({ variantId, ...variant }) => ({ id: variantId, ...variant }));

const productSchema = zProductInput.extend({
  categoryId: z.string().transform((categoryId) => categoryId || null),
  variants: z.array(variantSchema),
});

export type ProductFormValues = z.input<typeof productSchema>;
export type VariantFormValues = ProductFormValues['variants'][number];

export const productFormSchema: z.ZodType<ProductInput, ProductFormValues> = productSchema;
