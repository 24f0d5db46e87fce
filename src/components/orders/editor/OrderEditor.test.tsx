import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '@dev/fake-api';
import { buildOrder, buildOrderLine, buildVariantOption } from '@dev/fake-api/orderBuilders';
import { buildVendor } from '@dev/fake-api/vendorBuilders';
import { renderApp } from '@dev/testing/renderApp';

const vendor = buildVendor();
const otherVendor = buildVendor({ name: 'Harbor Medical' });
const gloves = buildVariantOption();
gloves.lastPrice = { unitCost: '10.00', vendorName: '', receivedAt: '2027-01-04T15:00:00Z' };
gloves.vendorItems = [
  {
    id: randomUUID(),
    vendorId: vendor.id,
    variantId: gloves.variant.id,
    itemNumber: 'NL-4410',
    packSize: 10,
    packPrice: '120.00',
    unitCost: '12.00',
  },
];
const draft = buildOrder({
  vendorId: vendor.id,
  allowedActions: ['edit', 'submit'],
  lines: [buildOrderLine({ variantId: gloves.variant.id, vendorItemNumber: 'NL-1' })],
});
const rows = { vendors: [vendor, otherVendor], variantOptions: [gloves], orders: [draft] };

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

async function renderNewOrderWithGloves() {
  const app = renderApp(`/orders/new?vendorId=${vendor.id}`, { rows });
  await app.user.press(await findButton('Add items'));
  await app.user.press(await screen.findByRole('checkbox', { name: 'Nitrile gloves, M' }));
  await app.user.press(await findButton('Done'));
  return app;
}

const renderDraft = (api = createFakeApi(rows)) => renderApp(`/orders/${draft.id}/edit`, { api });

it('takes packs and sends stock units', async () => {
  const { user, api } = await renderNewOrderWithGloves();

  await user.paste(screen.getByLabelText('Cases of Nitrile gloves, M'), '4');
  expect(screen.getByText('4 cases of 10 = 40 boxes')).toBeOnTheScreen();
  await user.press(await findButton('Save draft'));

  await screen.findByText('Draft PO-000002 saved');
  expect(api.getRequests('createPurchaseOrder')[0]?.body.lines).toEqual([
    {
      variantId: gloves.variant.id,
      qtyOrdered: 40,
      packSize: 10,
      packPrice: '120.00',
      vendorItemNumber: 'NL-4410',
    },
  ]);
});

it('shows the last price paid and the increase', async () => {
  await renderNewOrderWithGloves();

  expect(screen.getByText(/^Last paid \$10.00 \/ box/)).toBeOnTheScreen();
  expect(screen.getByText('Up 20%')).toBeOnTheScreen();
});

it('rounds up to whole packs when the pack size changes', async () => {
  const { user } = renderDraft();

  await user.press(await findButton(/^Change pack and price/));
  await user.paste(screen.getByLabelText('Pack size'), '4');
  await user.paste(screen.getByLabelText('Pack price'), '50,5');
  await user.press(await findButton('Apply'));

  expect(await screen.findByText('3 cases of 4 = 12 boxes')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total: $151.50')).toBeOnTheScreen();
});

it('shows the error of a quantity of zero on its line', async () => {
  const { user } = renderDraft();

  await user.clear(await screen.findByLabelText('Quantity of Nitrile gloves, M'));
  await user.press(await findButton('Submit'));

  expect(await screen.findByText('Enter 1 or more')).toBeOnTheScreen();
});

it("drops the previous vendor's item numbers", async () => {
  const { user, api } = renderDraft();

  await user.press(await findButton(`Vendor: ${vendor.name}`));
  await user.press(await screen.findByRole('radio', { name: 'Harbor Medical' }));
  await user.press(await findButton('Save draft'));

  await screen.findByText('Draft PO-000001 saved');
  expect(api.getRequests('updatePurchaseOrder')[0]?.body).toMatchObject({
    vendorId: otherVendor.id,
    lines: [{ vendorItemNumber: '' }],
  });
});

it('opens the saved draft when only submitting fails', async () => {
  const { user, api, getPathname } = await renderNewOrderWithGloves();
  api.failNextRequest('submitPurchaseOrder', 'unreachable');

  await user.press(await findButton('Submit'));

  expect(await screen.findByText(/is saved as a draft, but not submitted/)).toBeOnTheScreen();
  await waitFor(() => expect(getPathname()).toBe(`/orders/${api.rows.orders[0]?.id}`));
});

it('keeps the edits after a conflict and saves them over the newer version', async () => {
  const { user, api } = renderDraft();
  await user.paste(await screen.findByLabelText('Quantity of Nitrile gloves, M'), '7');
  api.rows.orders = [{ ...draft, version: 2 }];
  api.failNextRequest('updatePurchaseOrder', {
    status: 409,
    code: 'version_conflict',
    message: '',
  });

  await user.press(await findButton('Save draft'));
  await user.press(await findButton('Keep my version'));
  await user.press(await findButton('Save draft'));

  await screen.findByText('Draft PO-000001 saved');
  expect(api.getRequests('updatePurchaseOrder')[1]?.body).toMatchObject({
    version: 2,
    lines: [{ qtyOrdered: 7 }],
  });
});

it('asks before leaving with unsaved lines', async () => {
  const { user } = await renderNewOrderWithGloves();

  await user.press(await findButton('Back'));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('explains that a submitted order cannot be edited', async () => {
  renderDraft(createFakeApi({ orders: [{ ...draft, status: 'submitted', allowedActions: [] }] }));

  expect(await screen.findByText('PO-000001 can no longer be edited')).toBeOnTheScreen();
});
