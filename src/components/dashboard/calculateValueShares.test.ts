import { calculateValueShares } from './calculateValueShares';

function buildLocations(values: string[]) {
  return values.map((value, index) => ({
    locationId: `${index}`,
    locationName: `Clinic ${index}`,
    totals: { value, itemCount: 1, unitCount: 1, lowStockCount: 0, outOfStockCount: 0 },
  }));
}

it('sorts by numeric value, largest first', () => {
  expect(calculateValueShares(buildLocations(['25.00', '100.00']))).toMatchObject([
    { locationName: 'Clinic 1', fraction: 0.8 },
    { locationName: 'Clinic 0', fraction: 0.2 },
  ]);
});

it('returns no share when nothing has value', () => {
  expect(calculateValueShares(buildLocations(['0.00', '0.00']))).toEqual([]);
});

it('combines the smallest of more than five locations', () => {
  const shares = calculateValueShares(buildLocations(['30', '30', '20', '10', '6', '4']));

  expect(shares.slice(4)).toEqual([{ locationName: undefined, locationCount: 2, fraction: 0.1 }]);
});
