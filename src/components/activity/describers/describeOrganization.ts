import * as z from 'zod';

import type { IconName } from '@/components/ui';
import { formatTimeZone } from '@/utils/timeZones';

import { describeChange, describeRename, parseSnapshots, type Describer } from './describer';

const actionSchema = z.enum([
  'created',
  'updated',
  'closed',
  'accounting_connected',
  'accounting_updated',
  'accounting_disconnected',
]);

const icons: Record<z.infer<typeof actionSchema>, IconName> = {
  created: 'sparkles-outline',
  updated: 'business-outline',
  closed: 'lock-closed-outline',
  accounting_connected: 'link-outline',
  accounting_updated: 'link-outline',
  accounting_disconnected: 'unlink-outline',
};

const accountingSchema = z.object({
  endpointHost: z.string(),
  inventory: z.string(),
  cogs: z.string(),
  shrinkage: z.string(),
  payable: z.string(),
});
const snapshotShape = {
  ...accountingSchema.shape,
  name: z.string(),
  currency: z.string(),
  timeZone: z.string(),
};

export const describeOrganization: Describer = (entry, { t }) => {
  const action = actionSchema.safeParse(entry.action).data;
  if (!action) return undefined;

  const { before, after } = parseSnapshots(entry, snapshotShape);
  // A disconnection has no `after`, since it clears every field.
  const clearedValue = action === 'accounting_disconnected' ? null : undefined;
  return {
    icon: icons[action],
    tone: 'blue',
    sentence: t(`activity.organization.${action}`, { name: entry.entityName }),
    details: [
      describeRename(t, before, after),
      describeChange(t, t('activity.fields.currency'), before?.currency, after?.currency),
      describeChange(
        t,
        t('activity.fields.timeZone'),
        before?.timeZone && formatTimeZone(before.timeZone),
        after?.timeZone && formatTimeZone(after.timeZone),
      ),
      ...accountingSchema
        .keyof()
        .options.map((field) =>
          describeChange(
            t,
            t(`activity.organization.accountingFields.${field}`),
            before?.[field],
            after?.[field] ?? clearedValue,
          ),
        ),
    ],
  };
};
