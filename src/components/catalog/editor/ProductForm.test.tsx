import { screen, waitFor } from '@testing-library/react-native';

import { buildLocation, buildMe, DEFAULT_LOCATION_ID } from '@dev/fake-api';
import { buildProduct } from '@dev/fake-api/catalogBuilders';
import { buildVendor } from '@dev/fake-api/vendorBuilders';
import { renderApp } from '@dev/testing/renderApp';

const riverside = buildLocation({ name: 'Riverside' });
const getButton = (name: string) => screen.getByRole('button', { name });

async function renderFilledForm(rows = {}) {
  const app = renderApp('/catalog/new', { rows });
  await app.user.paste(await screen.findByLabelText('Product name'), 'Face masks');
  await app.user.paste(screen.getByLabelText('SKU'), 'MSK-L3');
  await app.user.paste(screen.getByLabelText('Unit cost'), '8,40');

  async function submitAndGetBody() {
    await app.user.press(getButton('Add product'));
    await waitFor(() => expect(app.api.getRequests('createProduct')).toHaveLength(1));
    return app.api.getRequests('createProduct')[0]?.body;
  }
  return { ...app, submitAndGetBody };
}

async function renderEditor(product = buildProduct(), rows = {}) {
  const app = renderApp(`/catalog/edit?id=${product.id}`, {
    rows: { products: [product], ...rows },
  });
  await screen.findByLabelText('Product name');

  async function submitAndGetBody() {
    await app.user.press(getButton('Save changes'));
    await waitFor(() => expect(app.getPathname()).toBe('/catalog'));
    return app.api.getRequests('updateProduct').at(-1)?.body;
  }
  return { ...app, submitAndGetBody };
}

describe('new product', () => {
  it('sends opening stock for the checked locations only', async () => {
    const { user, submitAndGetBody } = await renderFilledForm({
      locations: [riverside, buildLocation()],
    });
    await user.paste(screen.getByLabelText('On hand at Downtown'), '12');
    await user.press(screen.getByRole('checkbox', { name: 'Riverside' }));

    expect(await submitAndGetBody()).toEqual({
      name: 'Face masks',
      unit: 'each',
      categoryId: null,
      defaultVendorId: null,
      variants: [
        {
          name: '',
          sku: 'MSK-L3',
          unitCost: '8.40',
          stockLevels: [
            { locationId: DEFAULT_LOCATION_ID, openingQuantity: 12, reorderThreshold: 0 },
          ],
        },
      ],
    });
  });

  it('opens the product after saving', async () => {
    const { submitAndGetBody } = await renderFilledForm();

    await submitAndGetBody();

    expect(await screen.findByRole('heading', { name: 'Face masks' })).toBeOnTheScreen();
  });

  it('requires a name, a SKU and a cost', async () => {
    const { user } = renderApp('/catalog/new');

    await user.press(await screen.findByRole('button', { name: 'Add product' }));

    expect(await screen.findAllByText('Required')).toHaveLength(3);
  });

  it("gives a new variant the previous one's cost", async () => {
    const { user } = await renderFilledForm();

    await user.press(getButton('Add a variant'));

    expect(screen.getAllByLabelText('Unit cost')[1]).toHaveDisplayValue('8,40');
  });

  it("keeps the remaining variant's input when the first is removed", async () => {
    const { user, submitAndGetBody } = await renderFilledForm();
    await user.press(getButton('Add a variant'));
    await user.paste(screen.getAllByLabelText('Variant name')[1]!, 'Level 2');
    await user.paste(screen.getAllByLabelText('SKU')[1]!, 'MSK-L2');
    await user.paste(screen.getAllByLabelText('On hand at Downtown')[1]!, '5');

    await user.press(getButton('Remove variant 1'));

    expect(screen.getByLabelText('Variant name')).toHaveDisplayValue('Level 2');
    expect((await submitAndGetBody())?.variants).toMatchObject([
      { name: 'Level 2', sku: 'MSK-L2', stockLevels: [{ openingQuantity: 5 }] },
    ]);
  });

  it('selects a category that is created in place', async () => {
    const { user, api, submitAndGetBody } = await renderFilledForm();

    await user.press(getButton('New category'));
    await user.paste(screen.getByLabelText('Category name'), 'Masks');
    await user.press(getButton('Add category'));
    await screen.findByRole('button', { name: 'Category: Masks' });

    expect((await submitAndGetBody())?.categoryId).toBe(api.rows.categories[0]?.id);
  });

  it('warns about a taken SKU before saving', async () => {
    await renderFilledForm({ products: [buildProduct({}, [{ name: 'M', sku: 'MSK-L3' }])] });

    expect(await screen.findByText('Nitrile gloves, M already has this SKU.')).toBeOnTheScreen();
  });

  it.each(['variants.0.sku', 'variants.0.stockLevels.0.locationId'])(
    'shows the server error for %s',
    async (path) => {
      const { api, submitAndGetBody } = await renderFilledForm();
      const details = { fields: { [path]: 'Field message' } };
      api.failNextRequest('createProduct', { status: 422, message: 'Refused', details });

      await submitAndGetBody();

      expect(await screen.findByText('Field message')).toBeOnTheScreen();
    },
  );

  it('asks before discarding input', async () => {
    const { user } = await renderFilledForm();

    await user.press(getButton('Back'));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('disables saving while offline', async () => {
    const { setOnline } = await renderFilledForm();

    await setOnline(false);

    expect(await screen.findByText(/Reconnect to make changes/)).toBeOnTheScreen();
    expect(getButton('Add product')).toBeDisabled();
  });

  it('denies a member who may not create products', async () => {
    renderApp('/catalog/new', { rows: { me: buildMe({ role: 'staff' }, ['createProduct']) } });

    expect(await screen.findByText("You don't have access")).toBeOnTheScreen();
  });
});

describe('existing product', () => {
  it('sends only the newly stocked location', async () => {
    const { user, submitAndGetBody } = await renderEditor(buildProduct(), {
      locations: [buildLocation(), riverside],
    });

    await user.press(screen.getByRole('checkbox', { name: 'Riverside' }));
    await user.paste(screen.getByLabelText('Threshold at Riverside'), '4');

    expect((await submitAndGetBody())?.variants[0]?.stockLevels).toEqual([
      { locationId: riverside.id, openingQuantity: 0, reorderThreshold: 4 },
    ]);
  });

  it('keeps the default vendor', async () => {
    const defaultVendorId = '00000000-0000-4000-8000-000000000002';
    const { submitAndGetBody } = await renderEditor(buildProduct({ defaultVendorId }));

    expect((await submitAndGetBody())?.defaultVendorId).toBe(defaultVendorId);
  });

  it('sends the chosen default vendor', async () => {
    const vendor = buildVendor();
    const { user, submitAndGetBody } = await renderEditor(buildProduct(), { vendors: [vendor] });

    await user.press(getButton('Default vendor: None'));
    await user.press(await screen.findByRole('radio', { name: vendor.name }));

    expect((await submitAndGetBody())?.defaultVendorId).toBe(vendor.id);
  });

  it('names a default vendor that is archived', async () => {
    await renderEditor(
      buildProduct({ defaultVendorId: buildVendor().id, defaultVendorName: 'Closed Co' }),
    );

    expect(getButton('Default vendor: Closed Co')).toBeOnTheScreen();
  });

  it('omits a removed variant', async () => {
    const product = buildProduct({}, [{ sku: 'GLV-S' }, { sku: 'GLV-M' }]);
    const { user, submitAndGetBody } = await renderEditor(product);

    await user.press(getButton('Remove variant 1'));

    expect((await submitAndGetBody())?.variants).toMatchObject([{ id: product.variants[1]?.id }]);
  });

  it('restores an archived variant under its id', async () => {
    const product = buildProduct({}, [{ sku: 'GLV-S' }, { sku: 'GLV-M', archived: true }]);
    const { user, submitAndGetBody } = await renderEditor(product);

    await user.press(getButton('Restore GLV-M'));

    expect((await submitAndGetBody())?.variants[1]?.id).toBe(product.variants[1]?.id);
  });

  it('merges the stored changes into the input after a version conflict', async () => {
    const product = buildProduct();
    const { user, api, submitAndGetBody } = await renderEditor(product);
    await user.paste(screen.getByLabelText('Unit cost'), '15.25');
    api.rows.products = [{ ...product, name: 'Exam gloves', version: 2 }];
    api.failNextRequest('updateProduct', { status: 409, message: 'Changed' });

    await user.press(getButton('Save changes'));

    expect(await screen.findByText(/Someone else just changed/)).toBeOnTheScreen();
    expect(await submitAndGetBody()).toMatchObject({
      name: 'Exam gloves',
      version: 2,
      variants: [{ unitCost: '15.25' }],
    });
  });
});
