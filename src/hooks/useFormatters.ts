import { useMemo } from 'react';

import { useMember } from '@/context/SessionContext';
import { formatDate, formatElapsedTime, formatTime, formatTimestamp } from '@/utils/date';
import { formatMoney, formatUnitCost } from '@/utils/money';
import { formatNumber, formatSignedNumber } from '@/utils/number';
import { formatQuantity, formatUnit } from '@/utils/unit';

/** The formatting functions, bound to the organization's currency and time zone. */
export function useFormatters() {
  const { currency, currencyDigits, timeZone } = useMember().organization;

  return useMemo(
    () => ({
      formatNumber,
      formatSignedNumber,
      formatQuantity,
      formatUnit,
      formatMoney: (amount: string) => formatMoney(amount, { currency, currencyDigits }),
      formatUnitCost: (amount: string) => formatUnitCost(amount, { currency, currencyDigits }),
      formatDate: (timestamp: string) => formatDate(timestamp, timeZone),
      formatTime: (timestamp: string) => formatTime(timestamp, timeZone),
      formatTimestamp: (timestamp: string) => formatTimestamp(timestamp, timeZone),
      formatElapsedTime: (timestamp: string) => formatElapsedTime(timestamp, timeZone),
    }),
    [currency, currencyDigits, timeZone],
  );
}
