import { screen, waitFor } from '@testing-library/react-native';

import { buildStockLevel } from '@dev/fake-api';
import { renderApp } from '@dev/testing/renderApp';

const level = buildStockLevel({ onHand: 9, isLow: true });
const rows = { stockLevels: [level] };

async function recordUse({ user }: ReturnType<typeof renderApp>) {
  await user.press(await screen.findByRole('button', { name: /^Nitrile gloves/ }));
  await user.press(await screen.findByRole('button', { name: 'Use 1' }));
  await screen.findByText('8 left');
}

async function recordUseAfterVisiting(path: string) {
  const app = renderApp(path, { rows, size: 'tablet' });
  await app.user.press(await screen.findByRole('tab', { name: 'Inventory' }));
  await recordUse(app);
  return app;
}

it.each([
  ['/inventory', 1],
  ['/inventory?lowStock=true', 2],
])('after a use at %s, has requested the list %i times', async (path, expectedCount) => {
  const app = renderApp(path, { rows, size: 'tablet' });

  await recordUse(app);

  expect(app.api.getRequests('listStockLevels')).toHaveLength(expectedCount);
});

it('restarts a list request that began before a use', async () => {
  const app = renderApp(`/inventory?stockId=${encodeURIComponent(level.id)}`, {
    rows,
    size: 'tablet',
  });
  const useButton = await screen.findByRole('button', { name: 'Use 1' });
  app.api.suspendResponses('listStockLevels');
  await app.setOnline(false);
  // Reconnecting refetches a list that has become stale.
  jest.setSystemTime(Date.now() + 60_000);
  await app.setOnline(true);

  await app.user.press(useButton);

  await waitFor(() => expect(app.api.getRequests('listStockLevels')).toHaveLength(3));
});

describe.each([
  ['Dashboard', '/dashboard', 'getDashboard'],
  ['Activity log', '/activity', 'listActivity'],
] as const)('%s', (tabName, path, operationId) => {
  it('does not refetch while it is hidden', async () => {
    const { api } = await recordUseAfterVisiting(path);

    expect(api.getRequests(operationId)).toHaveLength(1);
  });

  it('refetches when it is shown again after a write', async () => {
    const { api, user } = await recordUseAfterVisiting(path);

    await user.press(screen.getByRole('tab', { name: tabName }));

    await waitFor(() => expect(api.getRequests(operationId)).toHaveLength(2));
  });
});
