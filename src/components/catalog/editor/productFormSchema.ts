import * as z from 'zod';

import type { ProductInput } from '@/services/api/generated';
import {
  zOpeningStockInput,
  zProductInput,
  zQuantity,
  zVariantInput,
} from '@/services/api/generated/zod.gen';
import { costSchema } from '@/utils/costSchema';
import { digitsSchema } from '@/utils/digitsSchema';

const quantitySchema = digitsSchema.pipe(zQuantity);

/** A select field holds '' for no choice. */
const optionalIdSchema = z.string().transform((id) => id || null);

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
  categoryId: optionalIdSchema,
  defaultVendorId: optionalIdSchema,
  variants: z.array(variantSchema),
});

export type ProductFormValues = z.input<typeof productSchema>;
export type VariantFormValues = ProductFormValues['variants'][number];

export const productFormSchema: z.ZodType<ProductInput, ProductFormValues> = productSchema;
