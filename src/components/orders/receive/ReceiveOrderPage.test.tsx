import { act, screen, waitFor } from '@testing-library/react-native';

import { buildOrder, buildOrderLine } from '@dev/fake-api/orderBuilders';
import { renderApp } from '@dev/testing/renderApp';

const line = buildOrderLine({ qtyOrdered: 40, qtyReceived: 3, packSize: 10, packPrice: '120' });
const order = buildOrder({
  status: 'partially_received',
  allowedActions: ['receive'],
  lines: [line],
});

const findButton = (name: string) => screen.findByRole('button', { name });
const findCasesInput = () => screen.findByLabelText('Cases of Nitrile gloves, M');
const renderReceiving = () =>
  renderApp(`/orders/${order.id}/receive`, { rows: { orders: [order] } });

it('is prefilled with what is outstanding, in packs and loose units', async () => {
  renderReceiving();

  expect(await findCasesInput()).toHaveDisplayValue('3');
  expect(screen.getByLabelText('Loose units of Nitrile gloves, M')).toHaveDisplayValue('7');
});

it('sends stock units with the packing slip number and the version', async () => {
  const { user, api } = renderReceiving();

  await user.paste(await findCasesInput(), '1');
  await user.paste(screen.getByLabelText('Packing slip number'), 'PS-1');
  await user.press(await findButton('Receive 17 boxes'));

  await screen.findByText('PO-000001 received in full');
  expect(api.getRequests('receivePurchaseOrder')[0]?.body).toEqual({
    lines: [{ lineId: line.id, quantity: 17 }],
    packingSlipNumber: 'PS-1',
    note: '',
    version: 1,
  });
});

it('asks before receiving more than was ordered', async () => {
  const { user, api } = renderReceiving();

  await user.paste(await findCasesInput(), '4');
  await user.press(await findButton('Receive 47 boxes'));

  expect(await screen.findByText(/Nitrile gloves, M: 10 boxes over/)).toBeOnTheScreen();
  expect(api.getRequests('receivePurchaseOrder')).toEqual([]);
});

it('cannot record an empty delivery', async () => {
  const { user } = renderReceiving();

  await user.clear(await findCasesInput());
  await user.clear(screen.getByLabelText('Loose units of Nitrile gloves, M'));

  expect(await findButton('Enter what arrived')).toBeDisabled();
});

it("loads what is still outstanding after someone else's delivery", async () => {
  const { user, api } = renderReceiving();
  const receiveButton = await findButton('Receive 37 boxes');
  api.rows.orders = [{ ...order, version: 2, lines: [{ ...line, qtyOutstanding: 20 }] }];
  api.failNextRequest('receivePurchaseOrder', {
    status: 409,
    code: 'version_conflict',
    message: '',
  });

  await user.press(receiveButton);
  await user.press(await findButton('Load latest'));

  expect(await findButton('Receive 20 boxes')).toBeEnabled();
});

it('keeps what was typed when only the expected date has changed', async () => {
  const { user, api } = renderReceiving();
  await user.paste(await findCasesInput(), '1');
  api.rows.orders = [{ ...order, version: 2, expectedDate: '2027-03-10' }];
  api.failNextRequest('receivePurchaseOrder', {
    status: 409,
    code: 'version_conflict',
    message: '',
  });

  await user.press(await findButton('Receive 17 boxes'));
  await user.press(await findButton('Load latest'));

  expect(await findButton('Receive 17 boxes')).toBeEnabled();
});

it('keeps what was typed while the order is refreshed', async () => {
  const { user, api, setOnline } = renderApp(`/orders/${order.id}`, { rows: { orders: [order] } });
  await user.press(await findButton('Receive'));
  await user.paste(await findCasesInput(), '1');
  api.suspendResponses('getPurchaseOrder');

  await setOnline(false);
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  await setOnline(true);

  await waitFor(() => expect(api.getRequests('getPurchaseOrder')).toHaveLength(2));
  expect(await findCasesInput()).toHaveDisplayValue('1');
});
