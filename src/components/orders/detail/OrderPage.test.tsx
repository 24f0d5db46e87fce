import { screen, waitFor } from '@testing-library/react-native';

import type { PurchaseOrder } from '@/services/api/generated';
import { buildOrder } from '@dev/fake-api/orderBuilders';
import { renderApp } from '@dev/testing/renderApp';

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

function renderOrder(overrides: Partial<PurchaseOrder>) {
  const order = buildOrder({ version: 3, ...overrides });
  return { order, ...renderApp(`/orders/${order.id}`, { rows: { orders: [order] } }) };
}

it('offers only the allowed actions', async () => {
  renderOrder({ status: 'submitted', allowedActions: ['cancel', 'copy'] });

  expect(await findButton('Cancel order')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

it('disables Submit while offline and says why', async () => {
  const { setOnline } = renderOrder({ allowedActions: ['submit'], nextAction: 'submit' });
  await findButton('Submit');

  await setOnline(false);

  expect(await findButton('Submit')).toBeDisabled();
  expect(screen.getAllByText(/Reconnect to make changes/)).not.toHaveLength(0);
});

it('approves with the version that is shown', async () => {
  const { user, api } = renderOrder({
    status: 'submitted',
    version: 2,
    allowedActions: ['approve'],
  });

  await user.press(await findButton('Approve'));

  expect(await screen.findByText('PO-000001 approved')).toBeOnTheScreen();
  expect(api.getRequests('approvePurchaseOrder')[0]?.body).toEqual({ version: 2 });
});

it('does not reject without a reason', async () => {
  const { user, api } = renderOrder({ status: 'submitted', allowedActions: ['reject'] });

  await user.press(await findButton('Reject'));
  await user.press(await findButton('Reject PO-000001'));

  expect(await screen.findByText('Required')).toBeOnTheScreen();
  expect(api.getRequests('rejectPurchaseOrder')).toEqual([]);
});

it('rejects with the reason and the version', async () => {
  const { user, api } = renderOrder({ status: 'submitted', allowedActions: ['reject'] });

  await user.press(await findButton('Reject'));
  await user.paste(screen.getByLabelText('Reason'), 'Too many');
  await user.press(await findButton('Reject PO-000001'));

  expect(await screen.findByText('PO-000001 rejected')).toBeOnTheScreen();
  expect(api.getRequests('rejectPurchaseOrder')[0]?.body).toEqual({
    reason: 'Too many',
    version: 3,
  });
});

it('asks before cancelling', async () => {
  const { user, api } = renderOrder({ allowedActions: ['cancel'] });

  await user.press(await findButton('Cancel order'));
  await user.press(await findButton('Keep order'));

  expect(api.getRequests('cancelPurchaseOrder')).toEqual([]);
});

it.each([
  ['orders@northline.example', 'Email and mark sent', true],
  ['', 'Mark sent', false],
])('marks an order for "%s" with "%s"', async (vendorEmail, buttonName, emailToVendor) => {
  const { user, api } = renderOrder({ status: 'approved', allowedActions: ['send'], vendorEmail });

  await user.press(await findButton('Mark sent'));
  await user.press(screen.getAllByRole('button', { name: buttonName }).at(-1)!);

  await waitFor(() =>
    expect(api.getRequests('sendPurchaseOrder')[0]?.body).toEqual({ emailToVendor, version: 3 }),
  );
});

it('changes the expected date', async () => {
  const { user, api } = renderOrder({ status: 'sent', allowedActions: ['reschedule'] });
  jest.setSystemTime(new Date('2027-01-12T03:00:00Z'));

  await user.press(await findButton('Change date'));
  await user.press(await findButton('Tomorrow'));
  await user.press(await findButton('Expect on Jan 12'));

  await screen.findByText('Expected date of PO-000001 saved');
  expect(api.rows.orders[0]?.expectedDate).toBe('2027-01-12');
});

it('opens a copy in the editor', async () => {
  const { user } = renderOrder({ status: 'rejected', allowedActions: ['copy'] });

  await user.press(await findButton('Copy to new draft'));

  expect(await screen.findByRole('heading', { name: 'Edit PO-000002' })).toBeOnTheScreen();
});

it('says who changed the order after a conflict', async () => {
  const { user, api, order } = renderOrder({ status: 'submitted', allowedActions: ['approve'] });
  const approveButton = await findButton('Approve');
  const timeline = [{ action: 'cancelled', memberName: 'Lee Chen', at: order.createdAt }];
  api.rows.orders = [{ ...order, status: 'cancelled', allowedActions: [], timeline }];
  api.failNextRequest('approvePurchaseOrder', { status: 409, code: 'wrong_status', message: '' });

  await user.press(approveButton);

  expect(await screen.findByText('Lee Chen has just cancelled PO-000001.')).toBeOnTheScreen();
});

it('hands the PDF link to the system', async () => {
  const { user, device, order } = renderOrder({});

  await user.press(await findButton('PDF'));

  await waitFor(() =>
    expect(device.openUrl).toHaveBeenCalledWith(`http://api.test/downloads/${order.id}`),
  );
});
