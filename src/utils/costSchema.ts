import { t } from 'i18next';
import * as z from 'zod';

import { zUnitCost } from '@/services/api/generated/zod.gen';

// "1,250" is a thousands separator to some users and a decimal comma to others.
const AMBIGUOUS_COST = /^[1-9]\d{0,2},\d{3}$/;
const GROUPED_COST = /^\d{1,3}(,\d{3})+\.\d*$/;

/** Rewrites a cost as a keypad produces it ("12,5", ".5", "1,250.00") in the API's format. */
function normalizeCost(text: string): string {
  const decimal = GROUPED_COST.test(text) ? text.replaceAll(',', '') : text.replace(',', '.');
  return decimal.replace(/\.$/, '').replace(/^\./, '0.');
}

function describeAmbiguousCost(text: string): string {
  return t('catalog.editor.ambiguousCost', {
    whole: text.replace(',', ''),
    decimal: text.endsWith('0') ? text.slice(0, -1) : `${text}0`,
  });
}

export const costSchema = z
  .string()
  .trim()
  .refine((text) => !AMBIGUOUS_COST.test(text), {
    error: ({ input }) => describeAmbiguousCost(String(input)),
  })
  .transform(normalizeCost)
  .pipe(zUnitCost);
