import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { Member } from '@/services/api/generated';
import { buildLocation, buildMe, buildStockLevel, DEFAULT_LOCATION_ID } from '@dev/fake-api';
import { renderApp } from '@dev/testing/renderApp';

async function renderInventory() {
  const me = buildMe({ role: 'staff', screens: ['inventory', 'alerts'], homeScreen: 'inventory' });
  const app = renderApp('/inventory', {
    rows: { me, stockLevels: [buildStockLevel()] },
    selectedLocationId: DEFAULT_LOCATION_ID,
  });
  await screen.findByText(/Nitrile gloves/);
  return { ...app, changeMember: (changes: Partial<Member>) => Object.assign(me.member!, changes) };
}

const returnToForeground = () =>
  act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });

it('shows a new screen after a navigation', async () => {
  const { changeMember, user } = await renderInventory();
  changeMember({ screens: ['inventory', 'alerts', 'catalog'] });

  await user.press(screen.getByRole('tab', { name: 'Menu' }));

  expect(await screen.findByRole('tab', { name: 'Catalog' })).toBeOnTheScreen();
});

it('withdraws the open screen on return to the foreground', async () => {
  const { changeMember } = await renderInventory();
  changeMember({ screens: ['alerts'] });

  await returnToForeground();

  expect(await screen.findByText("You don't have access")).toBeOnTheScreen();
});

it('removes a tab after a 403', async () => {
  const { changeMember, user, api } = await renderInventory();
  changeMember({ screens: ['alerts'] });
  api.failNextRequest('listStockLevels', { status: 403, message: 'Forbidden' });

  await user.paste(screen.getByRole('searchbox'), 'gloves');

  await waitFor(() => expect(screen.queryByRole('tab', { name: 'Inventory' })).toBeNull());
});

it('erases the stock of a lost location before the list reloads', async () => {
  const { changeMember, api } = await renderInventory();
  changeMember({ locationIds: [buildLocation({ name: 'Uptown' }).id] });
  api.suspendResponses('listStockLevels');

  await returnToForeground();

  await waitFor(() => expect(screen.queryByText(/Nitrile gloves/)).toBeNull());
});

it('stops filtering by a lost location', async () => {
  const { changeMember, api } = await renderInventory();
  changeMember({ locationIds: [buildLocation({ name: 'Uptown' }).id] });

  await returnToForeground();

  await waitFor(() =>
    expect(api.getRequests('listStockLevels').at(-1)?.query.locationId).toBeUndefined(),
  );
});
