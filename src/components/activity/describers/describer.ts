import type { TFunction } from 'i18next';
import * as z from 'zod';

import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { useFormatters } from '@/hooks/useFormatters';
import type { ActivityEntry } from '@/services/api/generated';

export interface DescriberContext {
  t: TFunction;
  formatters: Pick<ReturnType<typeof useFormatters>, 'formatNumber' | 'formatUnitCost'>;
}

export interface EntryDescription {
  icon: IconName;
  tone: Tone;
  sentence: string;
  /** Before and after values, and the reason. Undefined items are left out. */
  details?: (string | undefined)[];
}

/** Returns undefined for an action that it does not know. */
export type Describer = (
  entry: ActivityEntry,
  context: DescriberContext,
) => EntryDescription | undefined;

export const lifecycleActionSchema = z.enum(['created', 'updated', 'archived', 'restored']);

/** Types an entry's `before` and `after`. A field that is absent or malformed is undefined. */
export function parseSnapshots<Shape extends z.ZodRawShape>(entry: ActivityEntry, shape: Shape) {
  const schema = z.object(shape).partial();
  return { before: schema.safeParse(entry.before).data, after: schema.safeParse(entry.after).data };
}

/** "Unit box → case", "Unit: box" for a first value, or undefined when nothing changed. */
export function describeChange(
  t: TFunction,
  label: string,
  before?: string | null,
  after?: string | null,
) {
  if (after === undefined || (before ?? '') === (after ?? '')) return undefined;
  if (before === undefined) return t('activity.value', { label, value: after });
  const noValue = t('activity.noValue');
  return t('activity.change', { label, before: before || noValue, after: after || noValue });
}

/** The sentence already holds the current name, so only a previous one adds information. */
export function describeRename(
  t: TFunction,
  before?: { name?: string },
  after?: { name?: string },
) {
  return before?.name && describeChange(t, t('activity.fields.name'), before.name, after?.name);
}
