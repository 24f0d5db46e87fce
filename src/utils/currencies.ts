import { data as isoCurrencies } from 'currency-codes';

const FALLBACK_CURRENCY = 'USD';

// Codes that start with X are metals, funds and test codes, except for these regional currencies.
const REGIONAL_CURRENCIES = ['XAF', 'XCD', 'XOF', 'XPF'];
const FUND_CODES = ['BOV', 'CHE', 'CHW', 'CLF', 'COU', 'MXV', 'USN', 'UYI', 'UYW'];

const isTender = (code: string) =>
  code.startsWith('X') ? REGIONAL_CURRENCIES.includes(code) : !FUND_CODES.includes(code);

/** The ISO 4217 currencies that a business can trade in, by name. */
export const CURRENCIES = isoCurrencies
  .filter(({ code }) => isTender(code))
  .map(({ code, currency }) => ({ code, name: currency }))
  .sort((first, second) => first.name.localeCompare(second.name));

export function getDefaultCurrency(deviceCurrency: string | undefined): string {
  return CURRENCIES.find(({ code }) => code === deviceCurrency)?.code ?? FALLBACK_CURRENCY;
}
