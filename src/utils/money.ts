import Big from 'big.js';
import i18next from 'i18next';

export interface Currency {
  /** ISO 4217 code. */
  currency: string;
  /** The number of decimals in the minor unit. */
  currencyDigits: number;
}

const UNIT_COST_MAX_DECIMALS = 4;

// Constructing a NumberFormat is slow on Hermes, and lists format many amounts.
const zeroAmounts = new Map<string, string>();

/** Zero with the currency's symbol, such as "$0". */
function getZeroAmount(currency: string): string {
  const zeroAmount =
    zeroAmounts.get(currency) ??
    new Intl.NumberFormat(i18next.language, {
      style: 'currency',
      currency,
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    }).format(0);
  zeroAmounts.set(currency, zeroAmount);
  return zeroAmount;
}

// Hermes converts NumberFormat's argument to a float, so Intl supplies only the symbol.
function formatDecimal(amount: Big, currency: string, decimalCount: number): string {
  const rounded = amount.round(decimalCount, Big.roundHalfUp);
  const digits = rounded
    .abs()
    .toFixed(decimalCount)
    .replace(/^\d+/, (integerPart) => integerPart.replace(/\B(?=(\d{3})+$)/g, ','));
  return (rounded.lt(0) ? '−' : '') + getZeroAmount(currency).replace('0', digits);
}

/** Formats a decimal string in the currency's minor unit: "1234.5" → "$1,234.50". */
export function formatMoney(amount: string, { currency, currencyDigits }: Currency): string {
  return formatDecimal(new Big(amount), currency, currencyDigits);
}

/** Like formatMoney, but keeps up to four decimals when the cost has them: "$0.068". */
export function formatUnitCost(amount: string, { currency, currencyDigits }: Currency): string {
  const cost = new Big(amount).round(UNIT_COST_MAX_DECIMALS, Big.roundHalfUp);
  const givenDecimalCount = cost.toFixed().split('.')[1]?.length ?? 0;
  return formatDecimal(cost, currency, Math.max(givenDecimalCount, currencyDigits));
}
