import * as z from 'zod';

import { type Describer, type EntryDescription, parseSnapshots } from './describer';

const actionSchema = z.enum([
  'requested',
  'approved',
  'rejected',
  'dispatched',
  'confirmed',
  'cancelled',
]);

const appearances = {
  requested: { icon: 'swap-horizontal-outline', tone: 'indigo' },
  approved: { icon: 'checkmark-circle-outline', tone: 'indigo' },
  rejected: { icon: 'close-circle-outline', tone: 'red' },
  dispatched: { icon: 'car-outline', tone: 'indigo' },
  confirmed: { icon: 'checkmark-done-outline', tone: 'green' },
  cancelled: { icon: 'ban-outline', tone: 'gray' },
} satisfies Record<z.infer<typeof actionSchema>, Pick<EntryDescription, 'icon' | 'tone'>>;

const snapshotShape = {
  from: z.string(),
  to: z.string(),
  qtySent: z.number(),
  qtyReceived: z.number(),
};

export const describeTransfer: Describer = (entry, { t }) => {
  const action = actionSchema.safeParse(entry.action).data;
  const { from, to, qtySent, qtyReceived } = parseSnapshots(entry, snapshotShape).after ?? {};
  if (!action || qtySent === undefined) return undefined;

  const lostCount = qtySent - (qtyReceived ?? qtySent);
  return {
    ...appearances[action],
    sentence: t(`transfers.activity.${action}`, { refNo: entry.entityName }),
    details: [
      t('transfers.route', { from, to }),
      qtyReceived === undefined
        ? t('transfers.activity.unitCount', { count: qtySent })
        : t('transfers.card.arrived', { received: qtyReceived, sent: qtySent }),
      lostCount > 0 ? t('transfers.card.lost', { count: lostCount }) : undefined,
      entry.reason &&
        t('activity.value', { label: t('activity.fields.reason'), value: entry.reason }),
    ],
  };
};
