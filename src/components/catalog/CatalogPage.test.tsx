import { screen, waitFor, within } from '@testing-library/react-native';

import { buildCategory, buildMe, buildStockLevel, createFakeApi } from '@dev/fake-api';
import { buildProduct, buildVariantStockLevel } from '@dev/fake-api/catalogBuilders';
import { renderApp } from '@dev/testing/renderApp';

const buildStaff = (member = {}) =>
  buildMe({ role: 'staff', ...member }, [
    'createProduct',
    'updateProduct',
    'setProductArchived',
    'createCategory',
    'createImport',
  ]);

function buildRows() {
  const category = buildCategory({ name: 'Infection control' });
  const gloves = buildProduct({ categoryId: category.id });
  const bibs = buildProduct({ name: 'Patient bibs' }, [{ sku: 'BIB-500', unitCost: '0.068' }]);
  return { categories: [category], products: [gloves, bibs] };
}

function renderDetail(product = buildProduct(), rows = {}) {
  return renderApp(`/catalog?productId=${product.id}`, { rows: { products: [product], ...rows } });
}

describe('list', () => {
  it('groups products by category', async () => {
    renderApp('/catalog', { rows: buildRows() });

    expect(await screen.findByRole('heading', { name: 'Infection control' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'No category' })).toBeOnTheScreen();
  });

  it('shows a unit cost with all of its decimals', async () => {
    renderApp('/catalog', { rows: buildRows() });

    expect(await screen.findByText('$0.068')).toBeOnTheScreen();
  });

  it('keeps the previous rows while a search loads', async () => {
    const { user, api } = renderApp('/catalog', { rows: buildRows() });
    await screen.findByText('Nitrile gloves');
    api.suspendResponses('listProducts');

    await user.paste(screen.getByRole('searchbox'), 'BIB');

    await waitFor(() => expect(api.getRequests('listProducts').at(-1)?.query.search).toBe('BIB'));
    expect(screen.getByText('Nitrile gloves')).toBeOnTheScreen();
  });

  it('filters by category', async () => {
    const { user } = renderApp('/catalog', { rows: buildRows() });
    await screen.findByText('Patient bibs');

    await user.press(screen.getByRole('button', { name: 'Category: All categories' }));
    await user.press(await screen.findByRole('radio', { name: 'Infection control' }));

    await waitFor(() => expect(screen.queryByText('Patient bibs')).toBeNull());
    expect(screen.getByText('Nitrile gloves')).toBeOnTheScreen();
  });

  it.each([
    ['MSK-L3', 'SKU'],
    ['Face masks', 'Product name'],
  ])('copies the unmatched search %p into the %s field', async (search, label) => {
    const { user } = renderApp('/catalog', { rows: buildRows() });

    await user.paste(await screen.findByRole('searchbox'), search);
    await user.press(await screen.findByRole('button', { name: 'Create product' }));

    expect(await screen.findByLabelText(label)).toHaveDisplayValue(search);
  });

  it('repeats an unmatched search among archived products', async () => {
    const products = [buildProduct({ archived: true })];
    const { user } = renderApp('/catalog', { rows: { products } });

    await user.paste(await screen.findByRole('searchbox'), 'GLV');
    await user.press(await screen.findByRole('button', { name: 'Search archived products' }));

    expect(await screen.findByText('Nitrile gloves')).toBeOnTheScreen();
  });

  it('offers staff no write actions', async () => {
    const { user } = renderApp('/catalog', { rows: { me: buildStaff() } });

    await user.paste(await screen.findByRole('searchbox'), 'MSK-L3');

    expect(await screen.findByText('No match')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /Create product|New product|Import|Categories/ }),
    ).toBeNull();
  });

  it('prompts for the first product', async () => {
    renderApp('/catalog');

    expect(await screen.findByText('Add your first product')).toBeOnTheScreen();
  });

  it('loads on Retry after a failure', async () => {
    const api = createFakeApi(buildRows());
    api.failNextRequest('listProducts', 'unreachable');
    const { user } = renderApp('/catalog', { api });

    await user.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Nitrile gloves')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  it('sums the stock of active variants', async () => {
    const stockLevels = [buildVariantStockLevel({ onHand: 7 })];
    renderDetail(
      buildProduct({}, [{ stockLevels }, { stockLevels }, { stockLevels, archived: true }]),
    );

    expect(await screen.findByLabelText('On hand: 14')).toBeOnTheScreen();
  });

  it('opens the detail of a stock level', async () => {
    const product = buildProduct();
    const level = buildStockLevel({ id: product.variants[0]?.stockLevels?.[0]?.id });
    const { user } = renderDetail(product, { stockLevels: [level] });

    await user.press(await screen.findByRole('button', { name: /Threshold 10/ }));

    expect(await screen.findByRole('button', { name: 'Use 1' })).toBeOnTheScreen();
  });

  it('returns to the product from a stock detail', async () => {
    const { user } = renderDetail();
    await user.press(await screen.findByRole('button', { name: /Threshold 10/ }));

    await user.press(await screen.findByRole('button', { name: 'Back' }));

    expect(await screen.findByRole('button', { name: 'Edit product' })).toBeOnTheScreen();
  });

  it('has no link when Inventory is not granted', async () => {
    renderDetail(buildProduct(), { me: buildStaff({ screens: ['catalog'] }) });

    expect(await screen.findByText('Threshold 10')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Threshold 10/ })).toBeNull();
  });

  it('archives after a confirmation', async () => {
    const { user, api } = renderDetail();

    await user.press(await screen.findByRole('button', { name: 'Archive' }));
    expect(api.getRequests('setProductArchived')).toHaveLength(0);
    const dialog = screen.getAllByLabelText('Archive Nitrile gloves?').at(-1)!;
    await user.press(within(dialog).getByRole('button', { name: 'Archive' }));

    expect(await screen.findByRole('button', { name: 'Restore Nitrile gloves' })).toBeOnTheScreen();
  });

  it('restores an archived product', async () => {
    const { user } = renderDetail(buildProduct({ archived: true }));

    await user.press(await screen.findByRole('button', { name: 'Restore Nitrile gloves' }));

    expect(await screen.findByRole('button', { name: 'Archive' })).toBeOnTheScreen();
  });
});
