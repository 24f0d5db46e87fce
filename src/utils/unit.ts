import { t } from 'i18next';
import pluralize from 'pluralize';

import { formatNumber } from './number';

const INVARIANT_UNITS = new Set(['each', 'dozen', 'gross', 'pcs', 'pkg', 'doz', 'gal', 'lbs']);
const ABBREVIATION_MAX_LENGTH = 2;

function inflectNoun(noun: string, count: number): string {
  const isInvariant =
    noun.length <= ABBREVIATION_MAX_LENGTH || INVARIANT_UNITS.has(noun.toLowerCase());
  return isInvariant ? noun : pluralize(noun, Math.abs(count));
}

/** Inflects a free-text unit: "box" → "boxes", "box of 50" → "boxes of 50", "each" → "each". */
export function formatUnit(count: number, unit: string): string {
  // The counted noun ends the unit, or precedes "of" or a parenthesis. "BX/100" has none.
  const [, modifiers = '', noun, suffix = ''] =
    /^((?:[a-z]+ )*?)([a-z]+)( of .*| ?\(.*)?$/i.exec(unit.trim()) ?? [];
  return noun ? modifiers + inflectNoun(noun, count) + suffix : unit.trim();
}

/** "3 boxes". A unit that starts with a digit gets a separator: "3 × 100 pack". */
export function formatQuantity(count: number, unit: string): string {
  const values = { quantity: formatNumber(count), unit: formatUnit(count, unit) };
  return /^\d/.test(values.unit)
    ? t('formats.quantityOfPack', values)
    : t('formats.quantity', values).trim();
}
