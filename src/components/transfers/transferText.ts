import { t } from 'i18next';

import type { TransferHeader } from '@/services/api/generated';
import { formatQuantity } from '@/utils/unit';

export function formatRoute({ fromLocationName, toLocationName }: TransferHeader): string {
  return t('transfers.route', { from: fromLocationName, to: toLocationName });
}

interface Availability {
  location: string;
  available: number;
  quantity: number;
  unit: string;
}

/** Says what the source has, as a warning when `quantity` exceeds it. */
export function describeAvailability({ location, available, quantity, unit }: Availability) {
  const isWarning = quantity > available;
  const values = { location, quantity: formatQuantity(available, unit) };
  if (available === 0) return { isWarning, text: t('transfers.line.none', values) };
  return { isWarning, text: t(`transfers.line.${isWarning ? 'short' : 'available'}`, values) };
}
