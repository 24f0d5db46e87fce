import { screen } from '@testing-library/react-native';

import type { StockMovement } from '@/services/api/generated';
import {
  buildLocation,
  buildMe,
  buildStockLevel,
  createFakeApi,
  type FakeRows,
} from '@dev/fake-api';
import { buildOrder } from '@dev/fake-api/orderBuilders';
import { buildStockMovement } from '@dev/fake-api/stockBuilders';
import { renderApp } from '@dev/testing/renderApp';

const level = buildStockLevel({ onHand: 9, reorderThreshold: 10, isLow: true });
const detailPath = `/inventory?stockId=${encodeURIComponent(level.id)}`;
const inventoryOnlyMember = buildMe({ role: 'staff', screens: ['inventory'] }, ['addToDraftOrder']);

const renderDetail = (rows: Partial<FakeRows> = {}) =>
  renderApp(detailPath, { rows: { stockLevels: [level], ...rows } });

it('shows what is on order and in transit', async () => {
  const api = createFakeApi({ stockLevels: [level] });
  api.setHandler('getIncomingStock', () => ({ onOrder: 20, inTransit: 5 }));
  renderApp(detailPath, { api });

  expect(await screen.findByLabelText('On order: 20')).toBeOnTheScreen();
  expect(screen.getByLabelText('In transit: 5')).toBeOnTheScreen();
});

it('adds the item to a draft for its location', async () => {
  const { api, user } = renderDetail();
  api.setHandler('addToDraftOrder', () => buildOrder());

  await user.press(await screen.findByRole('button', { name: 'Add to PO draft' }));

  expect(api.getRequests('addToDraftOrder')[0]?.body).toEqual({
    variantId: level.variantId,
    locationId: level.locationId,
  });
});

describe('Request', () => {
  const riverside = buildLocation({ name: 'Riverside' });
  const buildLevels = (onHand: number) => [
    level,
    buildStockLevel({
      variantId: level.variantId,
      locationId: riverside.id,
      locationName: 'Riverside',
      onHand,
    }),
  ];

  it.each([
    [64, '11'],
    [4, '4'],
  ])('from a source with %i starts a transfer of %s', async (onHand, expectedQuantity) => {
    const { user, getPathname, getSearchParams } = renderDetail({
      stockLevels: buildLevels(onHand),
    });

    await user.press(await screen.findByRole('button', { name: /^Request.*from Riverside/ }));

    expect(getPathname()).toBe('/transfers/new');
    expect(getSearchParams()).toMatchObject({
      fromLocationId: riverside.id,
      toLocationId: level.locationId,
      variantId: level.variantId,
      quantity: expectedQuantity,
    });
  });

  it('leaves out what is on order and in transit', async () => {
    const api = createFakeApi({ stockLevels: buildLevels(64) });
    api.setHandler('getIncomingStock', () => ({ onOrder: 2, inTransit: 4 }));
    renderApp(detailPath, { api });

    expect(
      await screen.findByRole('button', { name: 'Request 5 from Riverside' }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['the source has none', { stockLevels: buildLevels(0) }],
    ['Transfers is not granted', { stockLevels: buildLevels(64), me: inventoryOnlyMember }],
  ])('is not offered when %s', async (_condition, rows) => {
    renderDetail(rows);

    await screen.findByText('At other locations');

    expect(screen.queryByRole('button', { name: /^Request/ })).toBeNull();
  });
});

describe('a history row', () => {
  const sourceId = buildOrder().id;
  const renderMovement = (movement: Partial<StockMovement>, me = buildMe()) =>
    renderDetail({
      me,
      stockMovements: { [level.id]: [buildStockMovement({ sourceId, ...movement })] },
    });

  it.each([
    ['Received on PO-000001', 'receipt', 'receipt'],
    ['Corrected on PO-000001', 'reconciliation', 'reconcile'],
  ] as const)('"%s" opens its order', async (name, reason, sourceType) => {
    const { user, getPathname } = renderMovement({ reason, sourceType, sourceLabel: 'PO-000001' });

    await user.press(await screen.findByRole('button', { name }));

    expect(getPathname()).toBe(`/orders/${sourceId}`);
  });

  it.each([
    ['Sent on TR-000001', 'transfer_out'],
    ['Arrived on TR-000001', 'transfer_in'],
    ['Lost in transit on TR-000001', 'transfer_loss'],
  ] as const)('"%s" opens its transfer', async (name, reason) => {
    const { user, getPathname, getSearchParams } = renderMovement({
      reason,
      sourceType: 'transfer',
      sourceLabel: 'TR-000001',
    });

    await user.press(await screen.findByRole('button', { name }));

    expect(getPathname()).toBe('/transfers');
    expect(getSearchParams()).toEqual({ transferId: sourceId });
  });

  it.each([
    ['Received on X-1', 'receipt', 'receipt'],
    ['Sent on X-1', 'transfer_out', 'transfer'],
  ] as const)(
    '"%s" is not a link when its screen is not granted',
    async (name, reason, sourceType) => {
      renderMovement({ reason, sourceType, sourceLabel: 'X-1' }, inventoryOnlyMember);

      await screen.findByText(name);

      expect(screen.queryByRole('button', { name })).toBeNull();
    },
  );
});
