import * as z from 'zod';

import {
  describeChange,
  describeRename,
  lifecycleActionSchema,
  parseSnapshots,
  type Describer,
  type DescriberContext,
} from './describer';

const variantSchema = z.object({
  id: z.string(),
  name: z.string(),
  sku: z.string(),
  unitCost: z.string(),
});
const snapshotShape = {
  name: z.string(),
  unit: z.string(),
  category: z.string().nullable(),
  defaultVendor: z.string().nullable(),
  variants: z.array(variantSchema),
};

type VariantSnapshot = z.infer<typeof variantSchema>;

function describeVariantChanges(
  { t, formatters }: DescriberContext,
  before: VariantSnapshot[],
  after: VariantSnapshot[],
) {
  const changes = after.flatMap(({ id, sku, name, unitCost }) => {
    const previous = before.find((variant) => variant.id === id);
    if (!previous) return [t('activity.product.variantAdded', { sku })];
    return [
      describeChange(t, t('activity.product.sku'), previous.sku, sku),
      describeChange(t, t('activity.product.variantName', { sku }), previous.name, name),
      describeChange(
        t,
        t('activity.product.variantCost', { sku }),
        formatters.formatUnitCost(previous.unitCost),
        formatters.formatUnitCost(unitCost),
      ),
    ];
  });
  const removals = before
    .filter(({ id }) => !after.some((variant) => variant.id === id))
    .map(({ sku }) => t('activity.product.variantArchived', { sku }));
  return [...changes, ...removals];
}

export const describeProduct: Describer = (entry, context) => {
  const { t } = context;
  const action = lifecycleActionSchema.safeParse(entry.action).data;
  if (!action) return undefined;

  const { before, after } = parseSnapshots(entry, snapshotShape);
  const variantDetails = before?.variants
    ? describeVariantChanges(context, before.variants, after?.variants ?? before.variants)
    : [after?.variants && t('activity.product.variantCount', { count: after.variants.length })];
  return {
    icon: action === 'archived' ? 'archive-outline' : 'pricetag-outline',
    tone: 'green',
    sentence: t(`activity.product.${action}`, { name: entry.entityName }),
    details: [
      describeRename(t, before, after),
      describeChange(t, t('activity.fields.category'), before?.category, after?.category),
      describeChange(t, t('activity.fields.unit'), before?.unit, after?.unit),
      describeChange(
        t,
        t('activity.fields.defaultVendor'),
        before?.defaultVendor,
        after?.defaultVendor,
      ),
      ...variantDetails,
    ],
  };
};
