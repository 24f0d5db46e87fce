import { screen } from '@testing-library/react-native';

import {
  buildLocation,
  buildMe,
  buildStockLevel,
  createFakeApi,
  DEFAULT_LOCATION_ID,
} from '@dev/fake-api';
import { buildActivityEntry } from '@dev/fake-api/dashboardBuilders';
import { renderApp } from '@dev/testing/renderApp';

const riverside = buildLocation({ name: 'Riverside' });
const rows = {
  locations: [buildLocation(), riverside],
  stockLevels: [buildStockLevel()],
  activityEntries: [buildActivityEntry()],
};

describe('with stock', () => {
  it.each([
    [/^Stock value: \$11,902.40/, '/inventory', {}],
    ['Low stock: 7. 2 out of stock', '/inventory', { lowStock: 'true' }],
    [/^Open orders/, '/orders', { status: 'open' }],
    [/^Pending transfers/, '/transfers', {}],
    ['See all', '/activity', {}],
  ])('opens the list behind %s', async (name, expectedPath, expectedParams) => {
    const { user, getPathname, getSearchParams } = renderApp('/dashboard', { rows });

    await user.press(await screen.findByRole('button', { name }));

    expect(getPathname()).toBe(expectedPath);
    expect(getSearchParams()).toEqual(expectedParams);
  });

  it.each(['phone', 'tablet'] as const)(
    'opens the inventory of a location on a %s',
    async (size) => {
      const { user, api } = renderApp('/dashboard', { rows, size });

      await user.press(await screen.findByRole('button', { name: 'Downtown' }));

      expect(api.getRequests('listStockLevels').at(-1)?.query.locationId).toBe(DEFAULT_LOCATION_ID);
    },
  );

  it('loads the figures of the selected location', async () => {
    const { user, api } = renderApp('/dashboard', { rows });

    await user.press(await screen.findByRole('button', { name: 'Location: All locations' }));
    await user.press(await screen.findByRole('radio', { name: 'Riverside' }));

    expect(api.getRequests('getDashboard').at(-1)?.query).toEqual({ locationId: riverside.id });
  });

  it('lists recent activity as sentences', async () => {
    renderApp('/dashboard', { rows });

    expect(await screen.findByText('Used 3 × Nitrile gloves, M')).toBeOnTheScreen();
  });

  it('links to no screen that is not granted', async () => {
    renderApp('/dashboard', {
      rows: { ...rows, me: buildMe({ role: 'staff', screens: ['dashboard'] }) },
    });

    expect(await screen.findByText('$11,902.40')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /stock|orders|transfers|See all|units/i }),
    ).toBeNull();
  });
});

describe('without products', () => {
  it.each([
    ['Add a product', '/catalog/new'],
    ['Import a spreadsheet', '/catalog/import'],
  ])('offers %s', async (name, expectedPath) => {
    const { user, getPathname } = renderApp('/dashboard');

    await user.press(await screen.findByRole('button', { name }));

    expect(getPathname()).toBe(expectedPath);
  });

  it('offers no action to a member who cannot add products', async () => {
    renderApp('/dashboard', {
      rows: { me: buildMe({ role: 'staff' }, ['createProduct', 'createImport']) },
    });

    expect(await screen.findByRole('heading', { name: 'No products yet' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add a product' })).toBeNull();
  });
});

describe('loading', () => {
  it('shows a skeleton until the response arrives', async () => {
    const api = createFakeApi(rows);
    api.suspendResponses('getDashboard');
    renderApp('/dashboard', { api });

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it.each([
    ['timeout', 'This is taking too long'],
    ['unreachable', "Can't reach server"],
    [{ status: 500, message: 'Internal error' }, 'Something went wrong'],
    [{ status: 403, message: 'Forbidden' }, "You don't have access"],
  ] as const)('explains the failure %j', async (failure, expectedTitle) => {
    const api = createFakeApi(rows);
    api.failNextRequest('getDashboard', failure);
    renderApp('/dashboard', { api });

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('loads again on Retry', async () => {
    const api = createFakeApi(rows);
    api.failNextRequest('getDashboard', 'timeout');
    const { user } = renderApp('/dashboard', { api });

    await user.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('$11,902.40')).toBeOnTheScreen();
  });

  it('keeps the figures under an offline strip when the connection drops', async () => {
    const { setOnline } = renderApp('/dashboard', { rows });
    await screen.findByText('$11,902.40');

    await setOnline(false);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('$11,902.40')).toBeOnTheScreen();
  });
});
