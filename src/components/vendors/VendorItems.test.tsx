import { screen, within } from '@testing-library/react-native';

import { buildVariantOption } from '@dev/fake-api/orderBuilders';
import { buildVendor, buildVendorCatalogEntry } from '@dev/fake-api/vendorBuilders';
import { renderApp } from '@dev/testing/renderApp';

const vendor = buildVendor();

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });
const renderItems = (rows = {}) =>
  renderApp(`/vendors?vendorId=${vendor.id}`, {
    rows: { vendors: [vendor], vendorCatalog: [buildVendorCatalogEntry(vendor.id)], ...rows },
  });

async function renderPriceSheet() {
  const app = renderItems();
  await app.user.press(await findButton(/Nitrile gloves/));
  await screen.findByLabelText('Pack price');
  return app;
}

it('shows the pack price, the last price paid and the increase', async () => {
  const entry = buildVendorCatalogEntry(vendor.id, { priceIncreasePercent: '3.6' });
  const lastPrice = { unitCost: '14.00', vendorName: 'Bolt', receivedAt: '2026-03-02T15:00:00Z' };
  renderItems({ vendorCatalog: [{ ...entry, lastPrice }] });

  const row = within(await findButton(/Nitrile gloves/));

  expect(row.getByText('Case of 10 at $145.00 = $14.50 a box')).toBeOnTheScreen();
  expect(row.getByText(/^Last paid \$14\.00 to Bolt on Mar 2/)).toBeOnTheScreen();
  expect(row.getByText('Up 3.6%')).toBeOnTheScreen();
});

it('adds a price for a picked item', async () => {
  const { user } = renderItems({
    vendorCatalog: [],
    variantOptions: [buildVariantOption({ unit: 'each' })],
  });
  await user.press(await findButton('Add price'));
  await user.press(await findButton(/Nitrile gloves/));
  await user.paste(await screen.findByLabelText('Pack size'), '500');
  await user.paste(screen.getByLabelText('Pack price'), '34');

  await user.press(screen.getAllByRole('button', { name: 'Add price' }).at(-1)!);

  expect(await findButton(/Case of 500 at \$34\.00 = \$0\.068 each/)).toBeOnTheScreen();
});

it('shows the price per unit before saving', async () => {
  const { user } = await renderPriceSheet();

  await user.paste(screen.getByLabelText('Pack price'), '152,5');

  expect(await screen.findByText('Case of 10 at $152.50 = $15.25 a box')).toBeOnTheScreen();
});

it('refuses a price that is not a number', async () => {
  const { user, api } = await renderPriceSheet();
  await user.paste(screen.getByLabelText('Pack price'), 'call');

  await user.press(await findButton('Save changes'));

  expect(await screen.findByText(/Enter a cost like 12.50/)).toBeOnTheScreen();
  expect(api.getRequests('updateVendorItem')).toEqual([]);
});

it('removes a price after a confirmation', async () => {
  const { user } = await renderPriceSheet();
  await user.press(await findButton('Remove price'));

  await user.press(await findButton('Remove'));

  expect(await screen.findByText('No prices yet')).toBeOnTheScreen();
});

it('disables saving while offline', async () => {
  const { setOnline } = await renderPriceSheet();

  await setOnline(false);

  expect(await findButton('Save changes')).toBeDisabled();
});

it('loads the items after the first page on request', async () => {
  const vendorCatalog = Array.from({ length: 26 }, (_, index) =>
    buildVendorCatalogEntry(vendor.id, { itemNumber: `N${index + 1}` }),
  );
  const { user } = renderItems({ vendorCatalog });

  await user.press(await screen.findByText('Show more'));

  expect(await screen.findByText(/N26/)).toBeOnTheScreen();
});
