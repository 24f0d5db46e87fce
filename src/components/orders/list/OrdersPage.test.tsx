import { screen } from '@testing-library/react-native';

import { buildLocation, createFakeApi } from '@dev/fake-api';
import { buildOrder } from '@dev/fake-api/orderBuilders';
import { renderApp } from '@dev/testing/renderApp';

const submitted = buildOrder({
  status: 'submitted',
  version: 2,
  allowedActions: ['approve'],
  nextAction: 'approve',
});
const overdue = buildOrder({
  refNo: 'PO-000002',
  status: 'partially_received',
  isOverdue: true,
  receivedTotal: '101.50',
  outstandingTotal: '43.50',
});
const closed = buildOrder({ refNo: 'PO-000003', status: 'reconciled' });
const rows = { orders: [submitted, overdue, closed] };

const listRefNos = async () =>
  (await screen.findAllByText(/^PO-\d+$/)).map((text) => text.props.children);

it.each([
  ['/orders', ['PO-000001', 'PO-000002']],
  ['/orders?status=submitted,reconciled', ['PO-000001', 'PO-000003']],
  ['/orders?overdue=true', ['PO-000002']],
])('lists the orders of %s', async (path, expectedRefNos) => {
  renderApp(path, { rows });

  expect(await listRefNos()).toEqual(expectedRefNos);
});

it('shows what was ordered, what arrived and what is outstanding', async () => {
  renderApp('/orders', { rows: { orders: [overdue] } });

  expect(await screen.findByLabelText('Ordered: $145.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Received: $101.50')).toBeOnTheScreen();
  expect(screen.getByLabelText('Outstanding: $43.50')).toBeOnTheScreen();
});

it('finds a closed order by its reference number', async () => {
  const { user } = renderApp('/orders', { rows });

  await user.type(await screen.findByRole('searchbox'), '000003');

  expect(await screen.findByText('PO-000003')).toBeOnTheScreen();
});

it('opens a submitted order for review instead of approving it from the row', async () => {
  const { user, getPathname } = renderApp('/orders', { rows });

  await user.press(await screen.findByRole('button', { name: 'Review PO-000001' }));

  expect(getPathname()).toBe(`/orders/${submitted.id}`);
});

it('filters by location on a phone', async () => {
  const riverside = buildLocation({ name: 'Riverside' });
  const locations = [buildLocation(), riverside];
  const { user, api } = renderApp('/orders', { rows: { ...rows, locations }, size: 'phone' });

  await user.press(await screen.findByRole('button', { name: 'Location: All locations' }));
  await user.press(await screen.findByRole('radio', { name: 'Riverside' }));

  expect(api.getRequests('listPurchaseOrders').at(-1)?.query.locationId).toBe(riverside.id);
});

it('loads the list again on Retry', async () => {
  const api = createFakeApi(rows);
  api.failNextRequest('listPurchaseOrders', 'timeout');
  const { user } = renderApp('/orders', { api });

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('PO-000001')).toBeOnTheScreen();
});
