import * as z from 'zod';

import { describeRename, lifecycleActionSchema, parseSnapshots, type Describer } from './describer';

const snapshotShape = { name: z.string(), icon: z.string() };

export const describeCategory: Describer = (entry, { t }) => {
  const action = lifecycleActionSchema.safeParse(entry.action).data;
  if (!action) return undefined;

  const { before, after } = parseSnapshots(entry, snapshotShape);
  const isIconChanged = action === 'updated' && before?.icon !== after?.icon;
  return {
    icon: action === 'archived' ? 'archive-outline' : 'folder-outline',
    tone: 'purple',
    sentence: t(`activity.category.${action}`, { name: entry.entityName }),
    details: [
      describeRename(t, before, after),
      isIconChanged ? t('activity.category.iconChanged') : undefined,
    ],
  };
};
