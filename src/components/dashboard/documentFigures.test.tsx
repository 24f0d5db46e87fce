import { screen } from '@testing-library/react-native';

import type { Dashboard } from '@/services/api/generated';
import { buildMe, createFakeApi } from '@dev/fake-api';
import { buildDashboard } from '@dev/fake-api/dashboardBuilders';
import { renderApp } from '@dev/testing/renderApp';

const busyDashboard = buildDashboard({
  orders: {
    openCount: 6,
    overdueCount: 1,
    statusCounts: [
      { status: 'submitted', count: 3 },
      { status: 'sent', count: 2 },
      { status: 'partially_received', count: 1 },
    ],
    tasks: [{ action: 'receive', count: 3, statuses: ['sent', 'partially_received'] }],
  },
  transfers: {
    pendingCount: 2,
    statusCounts: [
      { status: 'requested', count: 1 },
      { status: 'in_transit', count: 1 },
    ],
    tasks: [{ action: 'approve', count: 1, status: 'requested' }],
    inTransitUnitCount: 5,
    inTransitValue: '72.50',
  },
});

function renderDashboard(dashboard: Dashboard, me = buildMe()) {
  const api = createFakeApi({ me });
  api.setHandler('getDashboard', () => dashboard);
  return renderApp('/dashboard', { api });
}

it.each([
  'Stock value: $11,902.40. 2,304 units. +$72.50 in transit',
  'Open orders: 6. 3 to approve, 2 sent, 1 partial. 1 overdue',
  'Pending transfers: 2. 1 to approve, 1 in transit',
])('shows the tile %s', async (name) => {
  renderDashboard(busyDashboard);

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it.each([
  ['1 order is overdue', '/orders', { overdue: 'true' }],
  ['3 orders to receive', '/orders', { status: 'sent,partially_received' }],
  ['1 transfer to approve', '/transfers', { status: 'requested' }],
  ['In transit', '/transfers', { status: 'in_transit' }],
])('opens the list behind "%s"', async (name, expectedPath, expectedParams) => {
  const { user, getPathname, getSearchParams } = renderDashboard(busyDashboard);

  await user.press(await screen.findByRole('button', { name }));

  expect(getPathname()).toBe(expectedPath);
  expect(getSearchParams()).toEqual(expectedParams);
});

it('totals the stock in transit under the locations', async () => {
  renderDashboard(busyDashboard);

  expect(await screen.findByText('5 units · $72.50')).toBeOnTheScreen();
});

it('lists the stock by location before the tasks', async () => {
  renderDashboard(busyDashboard);

  const [firstTitle] = await screen.findAllByText(/^(Stock by location|Waiting for you)$/);

  expect(firstTitle).toHaveTextContent('Stock by location');
});

it('shows neither tasks nor transit when there are none', async () => {
  renderDashboard(buildDashboard());

  await screen.findByText('Stock by location');

  expect(screen.queryByText('Waiting for you')).toBeNull();
  expect(screen.queryByText(/in transit/i)).toBeNull();
});

it('does not list overdue orders as a task without the Purchase orders screen', async () => {
  renderDashboard(busyDashboard, buildMe({ screens: ['dashboard', 'transfers'] }));

  await screen.findByText('1 transfer to approve');

  expect(screen.queryByText('1 order is overdue')).toBeNull();
});
