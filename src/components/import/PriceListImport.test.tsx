import { screen } from '@testing-library/react-native';

import { buildMe } from '@dev/fake-api';
import { buildImportPreview } from '@dev/fake-api/handlers/imports';
import { buildVendor } from '@dev/fake-api/vendorBuilders';
import { renderApp } from '@dev/testing/renderApp';

const pickedDocument = { name: 'prices.csv', sizeInBytes: 40, file: new Blob(['SKU,Price']) };
const vendor = buildVendor();
const price = {
  vendorName: vendor.name,
  itemNumber: '',
  packSize: 10,
  packPrice: '150.00',
  packPriceBefore: '145.00',
  unitCost: '15.00',
};

const findButton = (name: string) => screen.findByRole('button', { name });

async function renderReview(rows = {}) {
  const preview = buildImportPreview({
    kind: 'price_list',
    vendorId: vendor.id,
    rows: [
      {
        rowNumber: 2,
        effect: 'update',
        sku: 'GLV',
        productName: 'Gloves',
        variantName: '',
        unit: 'box',
        price,
      },
    ],
  });
  const app = renderApp(`/vendors/import?vendorId=${vendor.id}`, {
    pickedDocument,
    rows: { vendors: [vendor], imports: [preview], ...rows },
  });
  await app.user.press(await findButton('Choose a file'));
  await screen.findByRole('heading', { name: 'Columns' });
  return app;
}

it('uploads a price list for the vendor whose page it was opened from', async () => {
  const { api } = await renderReview();

  const formData = api.getRequests('createImport')[0]?.body as unknown as FormData;

  expect([formData.get('kind'), formData.get('vendorId')]).toEqual(['price_list', vendor.id]);
});

it('previews a changed price with the old one', async () => {
  await renderReview();

  expect(screen.getByText('Case of 10 at $150.00 = $15.00 a box')).toBeOnTheScreen();
  expect(screen.getByText('$145.00 → $150.00')).toBeOnTheScreen();
});

it('switches the kind of file', async () => {
  const { user } = await renderReview();

  await user.press(screen.getByRole('radio', { name: 'Products' }));

  expect(await findButton('Add 1 item')).toBeOnTheScreen();
});

it('offers no other kind without the Catalog screen', async () => {
  await renderReview({
    me: buildMe({ role: 'manager', screens: ['vendors'], homeScreen: 'vendors' }),
  });

  expect(screen.queryByRole('radio', { name: 'Products' })).toBeNull();
});

it('opens the vendor after the import', async () => {
  const { user } = await renderReview();
  await user.press(await findButton('Add 1 price'));

  await user.press(await findButton('View prices'));

  expect(await screen.findByRole('heading', { name: vendor.name })).toBeOnTheScreen();
});
