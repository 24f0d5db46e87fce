import * as z from 'zod';

import {
  describeChange,
  describeRename,
  lifecycleActionSchema,
  parseSnapshots,
  type Describer,
} from './describer';

const DETAIL_FIELDS = ['contactName', 'email', 'phone', 'accountNumber', 'notes'] as const;

const itemActionSchema = z.enum(['item_added', 'item_updated', 'item_removed']);
const vendorShape = {
  name: z.string(),
  contactName: z.string(),
  email: z.string(),
  phone: z.string(),
  accountNumber: z.string(),
  notes: z.string(),
};
const itemShape = {
  itemName: z.string(),
  itemNumber: z.string(),
  packSize: z.number(),
  packPrice: z.string(),
};

const describeVendorItem: Describer = (entry, { t, formatters }) => {
  const action = itemActionSchema.safeParse(entry.action).data;
  if (!action) return undefined;

  const snapshots = parseSnapshots(entry, itemShape);
  // A removal has only `before`, and shows those values as they last were.
  const { before, after } =
    action === 'item_removed' ? { before: undefined, after: snapshots.before } : snapshots;
  const formatSize = (size?: number) => (size ? formatters.formatNumber(size) : undefined);
  const formatPrice = (price?: string) => price && formatters.formatUnitCost(price);
  return {
    icon: 'pricetag-outline',
    tone: 'amber',
    sentence: t(`vendors.activity.${action}`, {
      name: entry.entityName,
      itemName: after?.itemName,
    }),
    details: [
      describeChange(
        t,
        t('vendors.price.packSize'),
        formatSize(before?.packSize),
        formatSize(after?.packSize),
      ),
      describeChange(
        t,
        t('vendors.price.packPrice'),
        formatPrice(before?.packPrice),
        formatPrice(after?.packPrice),
      ),
      describeChange(t, t('vendors.price.itemNumber'), before?.itemNumber, after?.itemNumber),
    ],
  };
};

export const describeVendor: Describer = (entry, context) => {
  const { t } = context;
  const action = lifecycleActionSchema.safeParse(entry.action).data;
  if (!action) return describeVendorItem(entry, context);

  const { before, after } = parseSnapshots(entry, vendorShape);
  return {
    icon: action === 'archived' ? 'archive-outline' : 'storefront-outline',
    tone: 'amber',
    sentence: t(`vendors.activity.${action}`, { name: entry.entityName }),
    details: [
      describeRename(t, before, after),
      ...DETAIL_FIELDS.map((field) =>
        describeChange(t, t(`vendors.fields.${field}`), before?.[field], after?.[field]),
      ),
    ],
  };
};
