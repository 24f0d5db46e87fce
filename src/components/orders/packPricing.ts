import Big from 'big.js';

import type { LastPrice } from '@/services/api/generated';

const UNIT_COST_DECIMALS = 4;

export interface Pack {
  packSize: number;
  packPrice: string;
}

/** The price of `quantity` stock units, rounded per line as the server does. */
export function calculateLineValue(pack: Pack, quantity: number, currencyDigits: number): Big {
  return new Big(pack.packPrice)
    .times(quantity)
    .div(pack.packSize)
    .round(currencyDigits, Big.roundHalfUp);
}

export const calculateUnitCost = ({ packPrice, packSize }: Pack): Big =>
  new Big(packPrice).div(packSize).round(UNIT_COST_DECIMALS, Big.roundHalfUp);

/** The percentage by which a stock unit costs more than last time; undefined unless it does. */
export function calculatePriceIncrease(pack: Pack, lastPrice: LastPrice): string | undefined {
  const lastUnitCost = new Big(lastPrice.unitCost);
  if (lastUnitCost.eq(0)) return undefined;
  const percent = calculateUnitCost(pack)
    .minus(lastUnitCost)
    .times(100)
    .div(lastUnitCost)
    .round(1, Big.roundHalfUp);
  return percent.gt(0) ? percent.toFixed() : undefined;
}

export const sumAmounts = (amounts: Big[]): Big =>
  amounts.reduce((sum, amount) => sum.plus(amount), new Big(0));

export const splitIntoPacks = (quantity: number, packSize: number) => ({
  packCount: Math.floor(quantity / packSize),
  looseCount: quantity % packSize,
});
