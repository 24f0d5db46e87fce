import { act, screen } from '@testing-library/react-native';

import { buildLocation, buildMe, buildStockLevel, type FakeRows } from '@dev/fake-api';
import { buildStockMovement } from '@dev/fake-api/stockBuilders';
import { renderApp } from '@dev/testing/renderApp';

const level = buildStockLevel({ onHand: 12, reorderThreshold: 10, version: 4 });

async function renderDetail(rows: Partial<FakeRows> = {}) {
  const app = renderApp(`/inventory?stockId=${encodeURIComponent(level.id)}`, {
    rows: { stockLevels: [level], ...rows },
  });
  await screen.findByRole('heading', { name: 'History' });
  const pressButton = async (name: string) =>
    app.user.press(await screen.findByRole('button', { name }));
  const getSentVersions = () => app.api.getRequests('adjustStock').map(({ body }) => body.version);
  return { ...app, pressButton, getSentVersions };
}

describe('Use 1', () => {
  it('records one used unit with haptic feedback', async () => {
    const { api, device, pressButton } = await renderDetail();

    await pressButton('Use 1');

    expect(await screen.findByText('Used 1 × Nitrile gloves, M. 11 left.')).toBeOnTheScreen();
    expect(api.getRequests('adjustStock')[0]?.body).toEqual({
      quantity: -1,
      reason: 'used',
      version: 4,
    });
    expect(device.haptics.notifySuccess).toHaveBeenCalledTimes(1);
  });

  it('is reversed by Undo in the toast', async () => {
    const { pressButton } = await renderDetail();

    await pressButton('Use 1');
    await pressButton('Undo');

    expect(await screen.findByText('Undo of “Used”')).toBeOnTheScreen();
    expect(screen.getByLabelText('On hand: 12')).toBeOnTheScreen();
  });

  it('sends quick taps in order, each with the latest version', async () => {
    const { api, pressButton, getSentVersions } = await renderDetail();
    const resumeResponses = api.suspendResponses('adjustStock');

    await pressButton('Use 1');
    await pressButton('Use 1');
    await pressButton('Use 1');
    await act(async () => resumeResponses());

    expect(await screen.findByLabelText('On hand: 9')).toBeOnTheScreen();
    expect(getSentVersions()).toEqual([4, 5, 6]);
  });

  it('resends every queued tap on Retry after a timeout', async () => {
    const { api, pressButton, getSentVersions } = await renderDetail();
    const resumeResponses = api.suspendResponses('adjustStock');
    api.failNextRequest('adjustStock', 'timeout');
    await pressButton('Use 1');
    await pressButton('Use 1');
    await act(async () => resumeResponses());
    await screen.findByText(/Couldn't confirm 2 boxes used/);

    await pressButton('Retry');

    expect(await screen.findByLabelText('On hand: 10')).toBeOnTheScreen();
    expect(getSentVersions()).toEqual([4, 4, 5]);
  });

  it("retries a version conflict with the server's current row", async () => {
    const { api, pressButton, getSentVersions } = await renderDetail();
    const current = { ...level, onHand: 8, version: 7 };
    api.rows.stockLevels = [current];
    api.failNextRequest('adjustStock', { status: 409, message: 'Changed', details: { current } });
    await pressButton('Use 1');
    await screen.findByText(/1 box not recorded.*8 on hand now/);

    await pressButton('Retry');

    expect(await screen.findByLabelText('On hand: 7')).toBeOnTheScreen();
    expect(getSentVersions()).toEqual([4, 7]);
  });

  it('is disabled when nothing is on hand', async () => {
    await renderDetail({ stockLevels: [{ ...level, onHand: 0 }] });

    expect(screen.getByRole('button', { name: 'Use 1' })).toBeDisabled();
  });
});

describe('Edit threshold', () => {
  it('saves the new threshold', async () => {
    const { pressButton } = await renderDetail();

    await pressButton('Edit threshold');
    await pressButton('Increase Threshold');
    await pressButton('Set threshold to 11');

    expect(await screen.findByLabelText('Threshold: 11')).toBeOnTheScreen();
  });

  it('is hidden from a member who may not set thresholds', async () => {
    await renderDetail({ me: buildMe({ role: 'staff' }, ['setStockThreshold']) });

    expect(screen.queryByRole('button', { name: 'Edit threshold' })).toBeNull();
  });
});

describe('history', () => {
  it('offers Undo only where the server allows it', async () => {
    const movements = [
      buildStockMovement({ quantity: -2, allowedActions: ['undo'] }),
      buildStockMovement(),
    ];
    await renderDetail({ stockMovements: { [level.id]: movements } });

    expect(screen.getByRole('button', { name: /^Undo/ })).toHaveAccessibleName('Undo Used −2');
  });

  it('shows why an undo was refused', async () => {
    const movements = [buildStockMovement({ allowedActions: ['undo'] })];
    const { api, pressButton } = await renderDetail({ stockMovements: { [level.id]: movements } });
    api.failNextRequest('undoStockMovement', { status: 409, message: 'It is too late.' });

    await pressButton('Undo Used −3');

    expect(await screen.findByText("Couldn't undo. It is too late.")).toBeOnTheScreen();
  });

  it('loads earlier changes on request', async () => {
    const firstPage = Array.from({ length: 10 }, () => buildStockMovement());
    const movements = [...firstPage, buildStockMovement({ reason: 'opening_balance' })];
    const { pressButton } = await renderDetail({ stockMovements: { [level.id]: movements } });

    await pressButton('Show earlier changes');

    expect(await screen.findByText('Opening balance')).toBeOnTheScreen();
  });
});

it('opens the same item at another location', async () => {
  const riverside = buildLocation({ name: 'Riverside' });
  const otherLevel = buildStockLevel({
    variantId: level.variantId,
    locationId: riverside.id,
    locationName: riverside.name,
    onHand: 64,
  });
  const { pressButton } = await renderDetail({ stockLevels: [level, otherLevel] });

  await pressButton('Riverside: 64 boxes');

  expect(await screen.findByLabelText('On hand: 64')).toBeOnTheScreen();
});

it('disables every write while offline and says why', async () => {
  const { setOnline } = await renderDetail();

  await setOnline(false);

  expect(screen.getByText("You're offline. Connect to record changes.")).toBeOnTheScreen();
  for (const name of ['Use 1', 'Adjust', 'Edit threshold']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});
