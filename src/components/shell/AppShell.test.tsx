import { act, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildMe, createFakeApi } from '@dev/fake-api';
import { buildBadges } from '@dev/fake-api/dashboardBuilders';
import { renderApp } from '@dev/testing/renderApp';

const inventoryOnlyRows = {
  me: buildMe({ role: 'staff', screens: ['inventory'], homeScreen: 'inventory' }),
};

async function findTabNames() {
  const tabs = await screen.findAllByRole('tab');
  return tabs.map((tab) => tab.props['aria-label'] ?? tab.props.accessibilityLabel);
}

it.each(['tablet', 'rail'] as const)('lists only the granted screens at %s width', async (size) => {
  renderApp('/', { rows: inventoryOnlyRows, size });

  expect(await findTabNames()).toEqual(['Inventory']);
});

it('shows four screens and Menu on a phone', async () => {
  const me = buildMe({ screens: ['dashboard', 'alerts', 'inventory', 'catalog', 'activity'] });
  renderApp('/dashboard', { rows: { me } });

  expect(await findTabNames()).toEqual(['Dashboard', 'Inventory', 'Alerts', 'Catalog', 'Menu']);
});

it('opens a screen that has no tab from Menu', async () => {
  const { user, getPathname } = renderApp('/menu');

  await user.press(await screen.findByRole('button', { name: /Activity log/ }));

  expect(getPathname()).toBe('/activity');
  expect(screen.getByRole('tab', { name: 'Menu' })).toBeSelected();
});

it.each([
  ['tablet', '/inventory'],
  ['phone', '/menu'],
] as const)('opens Settings without a grant on a %s', async (size, path) => {
  const { user, getPathname } = renderApp(path, { rows: inventoryOnlyRows, size });

  await user.press(await screen.findByRole('button', { name: /account and settings/ }));

  expect(getPathname()).toBe('/settings');
});

it('shows the count of active alerts', async () => {
  const api = createFakeApi();
  api.setHandler('getBadges', () => buildBadges({ activeAlertCount: 7 }));
  renderApp('/dashboard', { api, size: 'tablet' });

  const alertsTab = await screen.findByRole('tab', { name: 'Alerts' });

  expect(await within(alertsTab).findByText('7')).toBeOnTheScreen();
});

it('refuses a deep link to a screen that is not granted, without requesting its data', async () => {
  const { api } = renderApp('/activity', { rows: inventoryOnlyRows });

  expect(await screen.findByRole('heading', { name: "You don't have access" })).toBeOnTheScreen();
  expect(api.getRequests('listActivity')).toEqual([]);
});

it('leads from a refused screen to the home screen', async () => {
  const { user, getPathname } = renderApp('/activity', { rows: inventoryOnlyRows });

  await user.press(await screen.findByRole('button', { name: 'Go to my home screen' }));

  expect(getPathname()).toBe('/inventory');
});

it('keeps the state of a page through a rotation', async () => {
  const { user } = renderApp('/activity');
  await user.press(await screen.findByRole('button', { name: 'Type: All types' }));
  await user.press(screen.getByRole('radio', { name: 'Imports' }));

  await act(async () =>
    Dimensions.set({ window: { width: 844, height: 390, scale: 2, fontScale: 1 } }),
  );

  expect(screen.queryByRole('tab', { name: 'Menu' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Type: Imports' })).toBeOnTheScreen();
});
