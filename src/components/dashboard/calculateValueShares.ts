import Big from 'big.js';

import type { LocationTotals } from '@/services/api/generated';

const MAX_SHARE_COUNT = 5;

export interface ValueShare {
  /** Undefined for the share that combines the smallest locations. */
  locationName?: string;
  locationCount: number;
  fraction: number;
}

const sumValues = (locations: LocationTotals[]) =>
  locations.reduce((sum, { totals }) => sum.plus(totals.value), new Big(0));

/** The shares of the locations that hold any value, largest first, in at most five items. */
export function calculateValueShares(locations: LocationTotals[]): ValueShare[] {
  const sorted = locations
    .filter(({ totals }) => new Big(totals.value).gt(0))
    .sort((a, b) => new Big(b.totals.value).cmp(a.totals.value));
  const totalValue = sumValues(sorted);
  const namedCount = sorted.length > MAX_SHARE_COUNT ? MAX_SHARE_COUNT - 1 : sorted.length;
  const buildShare = (group: LocationTotals[], locationName?: string) => ({
    locationName,
    locationCount: group.length,
    fraction: sumValues(group).div(totalValue).toNumber(),
  });

  const shares = sorted
    .slice(0, namedCount)
    .map((location) => buildShare([location], location.locationName));
  return namedCount < sorted.length ? [...shares, buildShare(sorted.slice(namedCount))] : shares;
}
