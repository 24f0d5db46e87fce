import * as z from 'zod';

import type { LocationType } from '@/services/api/generated';
import { zLocationType } from '@/services/api/generated/zod.gen';

import {
  describeChange,
  describeRename,
  lifecycleActionSchema,
  parseSnapshots,
  type Describer,
} from './describer';

const snapshotShape = {
  name: z.string(),
  type: zLocationType,
  address: z.string(),
  copiedFrom: z.string(),
};

export const describeLocation: Describer = (entry, { t }) => {
  const action = lifecycleActionSchema.safeParse(entry.action).data;
  if (!action) return undefined;

  const { before, after } = parseSnapshots(entry, snapshotShape);
  const formatType = (type?: LocationType) => type && t(`formats.locationTypes.${type}`);
  return {
    icon: action === 'archived' ? 'archive-outline' : 'business-outline',
    tone: 'blue',
    sentence: t(`activity.location.${action}`, { name: entry.entityName }),
    details: [
      describeRename(t, before, after),
      describeChange(
        t,
        t('activity.fields.type'),
        formatType(before?.type),
        formatType(after?.type),
      ),
      describeChange(t, t('activity.fields.address'), before?.address, after?.address),
      after?.copiedFrom && t('activity.location.copiedFrom', { name: after.copiedFrom }),
    ],
  };
};
