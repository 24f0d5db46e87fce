import moment from 'moment-timezone';
import * as z from 'zod';

import type { IconName } from '@/components/ui';

import { describeChange, parseSnapshots, type Describer, type DescriberContext } from './describer';

const icons = {
  created: 'receipt-outline',
  updated: 'create-outline',
  submitted: 'arrow-up-circle-outline',
  approved: 'checkmark-circle-outline',
  rejected: 'close-circle-outline',
  sent: 'paper-plane-outline',
  cancelled: 'ban-outline',
  received: 'download-outline',
  reconciled: 'checkmark-done',
} satisfies Record<string, IconName>;

const actionSchema = z.enum(Object.keys(icons) as (keyof typeof icons)[]);

const lineSchema = z.object({
  name: z.string(),
  qtyOrdered: z.number().optional(),
  qtyReceived: z.number().optional(),
  flagNote: z.string().optional(),
});

const snapshotShape = {
  vendor: z.string(),
  location: z.string(),
  expectedDate: z.string().nullable(),
  note: z.string(),
  total: z.string(),
  copiedFrom: z.string(),
  emailedTo: z.string(),
  packingSlipNumber: z.string(),
  qtyReceived: z.number(),
  lines: z.array(lineSchema),
};

type Line = z.infer<typeof lineSchema>;

const MAX_DESCRIBED_LINE_COUNT = 5;

/** One detail per line whose quantity changed or that has a note, up to a limit. */
function describeLines({ t, formatters }: DescriberContext, before: Line[], after: Line[]) {
  const formatLineQuantity = (line?: Line) =>
    formatters.formatNumber(line?.qtyOrdered ?? line?.qtyReceived ?? 0);
  const names = new Set([...before, ...after].map(({ name }) => name));
  const details = [...names].flatMap((name) => {
    const oldLine = before.find((line) => line.name === name);
    const newLine = after.find((line) => line.name === name);
    const change = describeChange(
      t,
      name,
      formatLineQuantity(oldLine),
      formatLineQuantity(newLine),
    );
    const note = newLine?.flagNote && t('activity.note', { note: newLine.flagNote });
    return note ? `${change ?? name} ${note}` : (change ?? []);
  });
  const hiddenCount = details.length - MAX_DESCRIBED_LINE_COUNT;
  if (hiddenCount <= 0) return details;
  return [
    ...details.slice(0, MAX_DESCRIBED_LINE_COUNT),
    t('orders.activity.moreLines', { count: hiddenCount }),
  ];
}

export const describePurchaseOrder: Describer = (entry, context) => {
  const action = actionSchema.safeParse(entry.action).data;
  if (!action) return undefined;

  const { t, formatters } = context;
  const { before, after } = parseSnapshots(entry, snapshotShape);
  const formatDate = (date?: string | null) => date && moment(date).format('ll');
  const formatTotal = (total?: string) => total && formatters.formatUnitCost(total);
  const formatCount = (count?: number) =>
    count === undefined ? undefined : formatters.formatNumber(count);

  return {
    icon: icons[action],
    tone: action === 'rejected' ? 'red' : 'amber',
    sentence: t(`orders.activity.${action}`, { refNo: entry.entityName }),
    details: [
      describeChange(t, t('orders.fields.vendor'), before?.vendor, after?.vendor),
      describeChange(t, t('orders.fields.location'), before?.location, after?.location),
      describeChange(
        t,
        t('orders.totals.total'),
        formatTotal(before?.total),
        formatTotal(after?.total),
      ),
      describeChange(
        t,
        t('orders.fields.expectedDate'),
        formatDate(before?.expectedDate),
        formatDate(after?.expectedDate),
      ),
      describeChange(t, t('orders.fields.note'), before?.note, after?.note),
      describeChange(
        t,
        t('orders.totals.received'),
        formatCount(before?.qtyReceived),
        formatCount(after?.qtyReceived),
      ),
      after?.packingSlipNumber &&
        t('orders.deliveries.slip', { packingSlipNumber: after.packingSlipNumber }),
      after?.copiedFrom && t('orders.activity.copiedFrom', { refNo: after.copiedFrom }),
      after?.emailedTo && t('orders.activity.emailedTo', { email: after.emailedTo }),
      ...(before?.lines && after?.lines ? describeLines(context, before.lines, after.lines) : []),
      ...[entry.reason, entry.note].map((note) =>
        note ? t('activity.note', { note }) : undefined,
      ),
    ],
  };
};
