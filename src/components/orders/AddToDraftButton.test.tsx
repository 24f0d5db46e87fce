import { screen } from '@testing-library/react-native';

import { buildLocation, buildMe, buildStockLevel } from '@dev/fake-api';
import { buildProduct } from '@dev/fake-api/catalogBuilders';
import { buildAlert } from '@dev/fake-api/stockBuilders';
import { buildVendor } from '@dev/fake-api/vendorBuilders';
import { renderApp } from '@dev/testing/renderApp';

const level = buildStockLevel({ onHand: 9, isLow: true });
const vendor = buildVendor();
const alertRows = { stockLevels: [level], alerts: [buildAlert(level)], vendors: [vendor] };

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

it('asks for the vendor when the server cannot tell, then opens the draft', async () => {
  const { user, api } = renderApp('/alerts', { rows: alertRows });
  api.failNextRequest('addToDraftOrder', { status: 422, code: 'vendor_required', message: '' });

  await user.press(await findButton(/^Create PO/));
  await user.press(await findButton(vendor.name));

  expect(await screen.findByRole('heading', { name: 'Edit PO-000001' })).toBeOnTheScreen();
  expect(api.getRequests('addToDraftOrder')[1]?.body).toEqual({
    variantId: level.variantId,
    locationId: level.locationId,
    vendorId: vendor.id,
  });
});

it('asks for the location when the member has several', async () => {
  const product = buildProduct();
  const riverside = buildLocation({ name: 'Riverside' });
  const { user, api } = renderApp(`/catalog?productId=${product.id}`, {
    rows: { products: [product], locations: [buildLocation(), riverside] },
  });

  await user.press(await findButton(/to PO draft/));
  await user.press(await screen.findByRole('radio', { name: 'Riverside' }));

  expect(await findButton('Open draft')).toBeOnTheScreen();
  expect(api.getRequests('addToDraftOrder')[0]?.body.locationId).toBe(riverside.id);
});

it('is hidden from a member who may not order', async () => {
  const me = buildMe({ role: 'staff' }, ['addToDraftOrder']);
  renderApp('/alerts', { rows: { ...alertRows, me } });

  await screen.findByText('9 boxes on hand');

  expect(screen.queryByRole('button', { name: /^Create PO/ })).toBeNull();
});
