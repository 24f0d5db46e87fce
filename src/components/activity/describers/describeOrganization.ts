import * as z from 'zod';

import { describeChange, parseSnapshots, type Describer } from './describer';

const snapshotShape = { currency: z.string(), timeZone: z.string() };

export const describeOrganization: Describer = (entry, { t }) => {
  if (entry.action !== 'created') return undefined;

  const { before, after } = parseSnapshots(entry, snapshotShape);
  const formatTimeZone = (timeZone?: string) => timeZone?.replaceAll('_', ' ');
  return {
    icon: 'sparkles-outline',
    tone: 'blue',
    sentence: t('activity.organization.created', { name: entry.entityName }),
    details: [
      describeChange(t, t('activity.fields.currency'), before?.currency, after?.currency),
      describeChange(
        t,
        t('activity.fields.timeZone'),
        formatTimeZone(before?.timeZone),
        formatTimeZone(after?.timeZone),
      ),
    ],
  };
};
