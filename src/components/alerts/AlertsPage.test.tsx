import { screen, waitFor } from '@testing-library/react-native';

import { buildLocation, buildMe, buildStockLevel } from '@dev/fake-api';
import { buildOrder } from '@dev/fake-api/orderBuilders';
import { buildAlert } from '@dev/fake-api/stockBuilders';
import { renderApp } from '@dev/testing/renderApp';

const level = buildStockLevel({ onHand: 9, isLow: true });
const rows = { stockLevels: [level], alerts: [buildAlert(level)] };

const findDismissButton = () =>
  screen.findByRole('button', { name: 'Dismiss alert for Nitrile gloves, M at Downtown' });

it('shows the quantity, threshold and status of a low item', async () => {
  renderApp('/alerts', { rows });

  expect(await screen.findByText('9 boxes on hand')).toBeOnTheScreen();
  expect(screen.getByText('Threshold 10')).toBeOnTheScreen();
  expect(screen.getByText('Low')).toBeOnTheScreen();
});

it("lists only the selected location's alerts", async () => {
  const riverside = buildLocation({ name: 'Riverside' });
  renderApp('/alerts', {
    rows: { ...rows, locations: [buildLocation(), riverside] },
    selectedLocationId: riverside.id,
  });

  expect(await screen.findByText('All clear')).toBeOnTheScreen();
});

it('removes a dismissed alert without waiting for a refresh', async () => {
  const { user, api } = renderApp('/alerts', { rows });
  const dismissButton = await findDismissButton();
  api.suspendResponses('listAlerts');

  await user.press(dismissButton);

  expect(await screen.findByText('All clear')).toBeOnTheScreen();
});

it('keeps the alert and shows the error when dismissing fails', async () => {
  const { user, api } = renderApp('/alerts', { rows });
  api.failNextRequest('dismissAlert', 'unreachable');

  await user.press(await findDismissButton());

  expect(await screen.findByText("Can't reach server")).toBeOnTheScreen();
  expect(screen.getByText('9 boxes on hand')).toBeOnTheScreen();
});

it('opens the stock detail', async () => {
  const { user } = renderApp('/alerts', { rows });

  await user.press(await screen.findByRole('button', { name: /^View stock/ }));

  expect(await screen.findByLabelText('On hand: 9')).toBeOnTheScreen();
});

it('returns to the alerts from the stock detail', async () => {
  const { user, getPathname } = renderApp('/alerts', { rows });
  await user.press(await screen.findByRole('button', { name: /^View stock/ }));

  await user.press(await screen.findByRole('button', { name: 'Back' }));

  expect(getPathname()).toBe('/alerts');
  expect(await findDismissButton()).toBeOnTheScreen();
});

it('does not link to the stock detail without the Inventory screen', async () => {
  const me = buildMe({ role: 'staff', screens: ['alerts'], homeScreen: 'alerts' });
  renderApp('/alerts', { rows: { ...rows, me } });

  await findDismissButton();

  expect(screen.queryByRole('button', { name: /^View stock/ })).toBeNull();
});

it("opens a draft order for the alert's item and location", async () => {
  const order = buildOrder({ allowedActions: ['edit'] });
  const { user, api, getPathname } = renderApp('/alerts', { rows: { ...rows, orders: [order] } });
  api.setHandler('addToDraftOrder', () => order);

  await user.press(await screen.findByRole('button', { name: /^Create PO/ }));

  await waitFor(() => expect(getPathname()).toBe(`/orders/${order.id}/edit`));
  expect(api.getRequests('addToDraftOrder')[0]?.body).toEqual({
    variantId: level.variantId,
    locationId: level.locationId,
  });
});

it('does not offer Create PO to a member who may not order', async () => {
  renderApp('/alerts', { rows: { ...rows, me: buildMe({ role: 'staff' }, ['addToDraftOrder']) } });

  await findDismissButton();

  expect(screen.queryByRole('button', { name: /^Create PO/ })).toBeNull();
});

it('disables Dismiss while offline and says why', async () => {
  const { setOnline } = renderApp('/alerts', { rows });
  await findDismissButton();

  await setOnline(false);

  expect(await findDismissButton()).toBeDisabled();
  expect(screen.getByText("You're offline. Connect to act on alerts.")).toBeOnTheScreen();
});
