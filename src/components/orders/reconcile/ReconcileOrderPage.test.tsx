import { screen } from '@testing-library/react-native';

import { buildMe } from '@dev/fake-api';
import { buildOrder, buildOrderLine } from '@dev/fake-api/orderBuilders';
import { renderApp } from '@dev/testing/renderApp';

const line = buildOrderLine({ qtyReceived: 7, receivedTotal: '101.50', onHand: 13 });
const order = buildOrder({
  status: 'partially_received',
  allowedActions: ['reconcile'],
  lines: [line],
});
const path = `/orders/${order.id}/reconcile`;

const findButton = (name: string) => screen.findByRole('button', { name });

async function renderCorrectedToSix() {
  const app = renderApp(path, { rows: { orders: [order] }, size: 'tablet' });
  await app.user.press(await findButton('Decrease Received quantity of Nitrile gloves, M'));
  return app;
}

it('previews the variance, the stock and the difference', async () => {
  await renderCorrectedToSix();

  expect(screen.getByText('4 short')).toBeOnTheScreen();
  expect(screen.getByText(/received 7 → 6, so on hand goes from 13 to 12/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Difference: −$58.00')).toBeOnTheScreen();
});

it('requires a note for a corrected quantity', async () => {
  const { user } = await renderCorrectedToSix();

  await user.press(await findButton('Close order'));

  expect(await screen.findByText(/^Add a note that says why/)).toBeOnTheScreen();
});

it('no longer asks for a note once the correction is undone', async () => {
  const { user } = await renderCorrectedToSix();
  await user.press(await findButton('Close order'));

  await user.press(await findButton('Increase Received quantity of Nitrile gloves, M'));

  expect(screen.queryByText(/^Check the line/)).toBeNull();
});

it('sends the findings and the reorder after a confirmation', async () => {
  const { user, api } = await renderCorrectedToSix();

  await user.press(await findButton('Flag Nitrile gloves, M'));
  await user.paste(screen.getByLabelText('Note on Nitrile gloves, M'), 'Carton held 6');
  await user.press(screen.getByRole('switch'));
  await user.press(await findButton('Close order'));
  await user.press(await findButton('Close PO-000001'));

  await screen.findByText('PO-000001 closed');
  expect(api.getRequests('reconcilePurchaseOrder')[0]?.body).toEqual({
    lines: [{ lineId: line.id, qtyReceived: 6, flagged: true, flagNote: 'Carton held 6' }],
    reorderShortfall: true,
    version: 1,
  });
});

it('is closed to a member who is not an admin', async () => {
  const me = buildMe({ role: 'staff' }, ['reconcilePurchaseOrder']);
  renderApp(path, { rows: { me, orders: [{ ...order, allowedActions: [] }] } });

  expect(await screen.findByText("You don't have access")).toBeOnTheScreen();
});
