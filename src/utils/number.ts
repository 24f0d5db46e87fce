import i18next from 'i18next';

const MINUS_SIGN = '−';

/** Formats a count with digit grouping: 198656 → "198,656". */
export function formatNumber(value: number): string {
  return value.toLocaleString(i18next.language).replace('-', MINUS_SIGN);
}

/** Formats a change with its sign: "+3", "−3", "0". */
export function formatSignedNumber(value: number): string {
  return value > 0 ? `+${formatNumber(value)}` : formatNumber(value);
}
