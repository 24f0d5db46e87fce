import { t } from 'i18next';

import type { ApiError } from '@/services/api/ApiError';

/**
 * Passes an `insufficient_stock` message to `setLineError` for each line of the variant that is
 * short, and returns a summary for the form's footer. Returns undefined for any other error.
 */
export function showShortage(
  error: ApiError,
  lines: { variantId: string }[],
  setLineError: (index: number, message: string) => void,
): string | undefined {
  if (error.code !== 'insufficient_stock') return undefined;
  lines.forEach(({ variantId }, index) => {
    if (variantId === error.details.variantId) setLineError(index, error.message);
  });
  return t('transfers.insufficient', { name: String(error.details.itemName) });
}
