import { screen, waitFor } from '@testing-library/react-native';

import {
  buildCategory,
  buildLocation,
  buildMe,
  buildStockLevel,
  createFakeApi,
} from '@dev/fake-api';
import { renderApp } from '@dev/testing/renderApp';

import * as stockStatus from './StockStatus';

const gloves = buildStockLevel({ onHand: 9, isLow: true });
const masks = buildStockLevel({
  productName: 'Face masks',
  variantName: '',
  sku: 'MSK-L3',
  onHand: 32,
});
const rows = { stockLevels: [gloves, masks] };

const findRow = (name: RegExp) => screen.findByRole('button', { name });
const waitForRowRemoval = (name: RegExp) =>
  waitFor(() => expect(screen.queryByRole('button', { name })).toBeNull());

it('counts the items and the low ones in the header', async () => {
  renderApp('/inventory', { rows });

  expect(await screen.findByText('2 items · 1 low')).toBeOnTheScreen();
});

it.each([
  ['Low', { onHand: 9, isLow: true }],
  ['Out', { onHand: 0, isLow: true }],
  ['Archived', { archived: true }],
])('marks a row as %s', async (badge, fields) => {
  renderApp('/inventory', { rows: { stockLevels: [buildStockLevel(fields)] } });

  expect(await findRow(/^Nitrile gloves/)).toHaveTextContent(badge, { exact: false });
});

it('names the location of each row when all locations are selected', async () => {
  const locations = [buildLocation(), buildLocation({ name: 'Riverside' })];
  renderApp('/inventory', { rows: { ...rows, locations } });

  expect(await screen.findByText('Downtown · MSK-L3')).toBeOnTheScreen();
});

it('keeps the rows on screen while a search loads', async () => {
  const { user, api } = renderApp('/inventory', { rows });
  await findRow(/^Nitrile gloves/);
  api.suspendResponses('listStockLevels');

  await user.type(screen.getByLabelText('Search name or SKU'), 'MSK');
  await waitFor(() => expect(api.getRequests('listStockLevels').at(-1)?.query.search).toBe('MSK'));

  expect(await findRow(/^Nitrile gloves/)).toBeOnTheScreen();
});

it('applies the low-stock filter from the route', async () => {
  renderApp('/inventory?lowStock=true', { rows });

  await findRow(/^Nitrile gloves/);

  expect(screen.queryByText('Face masks')).toBeNull();
});

it('filters by category', async () => {
  const category = buildCategory();
  const stockLevels = [{ ...gloves, categoryId: category.id }, masks];
  const { user } = renderApp('/inventory', { rows: { stockLevels, categories: [category] } });

  await user.press(await screen.findByRole('button', { name: 'Category: All categories' }));
  await user.press(screen.getByRole('radio', { name: 'Gloves' }));

  await waitForRowRemoval(/^Face masks/);
  expect(await findRow(/^Nitrile gloves/)).toBeOnTheScreen();
});

it('clears filters that match nothing', async () => {
  const { user } = renderApp('/inventory?outOfStock=true', { rows });

  await user.press(await screen.findByRole('button', { name: 'Clear filters' }));

  expect(await findRow(/^Face masks/)).toBeOnTheScreen();
});

it('does not ask for the first product while cleared filters load', async () => {
  const { user, api } = renderApp('/inventory?outOfStock=true', { rows });
  const clearButton = await screen.findByRole('button', { name: 'Clear filters' });
  api.suspendResponses('listStockLevels');

  await user.press(clearButton);

  expect(screen.queryByText('Add your first product')).toBeNull();
});

it('explains that a status filter depends on thresholds', async () => {
  renderApp('/inventory?outOfStock=true', { rows });

  expect(await screen.findByText(/only when it has a threshold/)).toBeOnTheScreen();
});

it.each([
  ['BUR-330', 'sku'],
  ['Carbide bur', 'name'],
])('offers Create product with the unknown "%s" as its %s', async (search, field) => {
  const { user, getPathname, getSearchParams } = renderApp('/inventory', { rows });

  await user.type(await screen.findByLabelText('Search name or SKU'), search);
  await user.press(await screen.findByRole('button', { name: 'Create product' }));

  expect(getPathname()).toBe('/catalog/new');
  expect(getSearchParams()).toMatchObject({ [field]: search });
});

it('hides Create product from a member who may not create one', async () => {
  const me = buildMe({ role: 'staff' }, ['createProduct']);
  const { user } = renderApp('/inventory', { rows: { ...rows, me } });

  await user.type(await screen.findByLabelText('Search name or SKU'), 'BUR-330');
  await screen.findByText('No match');

  expect(screen.queryByRole('button', { name: 'Create product' })).toBeNull();
});

it('asks for the first product when there is no stock', async () => {
  renderApp('/inventory');

  expect(await screen.findByText('Add your first product')).toBeOnTheScreen();
});

it('loads the list on Retry after a failure', async () => {
  const api = createFakeApi(rows);
  api.failNextRequest('listStockLevels', 'unreachable');
  const { user } = renderApp('/inventory', { api });

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await findRow(/^Face masks/)).toBeOnTheScreen();
});

it('shows the detail from the list before the server answers', async () => {
  const { user, api } = renderApp('/inventory', { rows });
  api.suspendResponses('getStockLevel');

  await user.press(await findRow(/^Face masks/));

  expect(await screen.findByLabelText('On hand: 32')).toBeOnTheScreen();
});

it('closes the detail when the location changes', async () => {
  const locations = [buildLocation(), buildLocation({ name: 'Riverside' })];
  const { user } = renderApp('/inventory', { rows: { ...rows, locations }, size: 'tablet' });
  await user.press(await findRow(/^Face masks/));
  await screen.findByLabelText('On hand: 32');

  await user.press(screen.getByRole('button', { name: 'Location: All locations' }));
  await user.press(screen.getByRole('radio', { name: 'Riverside' }));

  await screen.findByText('Nothing is stocked here');
  expect(screen.queryByLabelText('On hand: 32')).toBeNull();
});

it("updates the row from the write's response", async () => {
  const { user, api } = renderApp('/inventory', { rows, size: 'tablet' });
  await user.press(await findRow(/^Face masks/));
  api.suspendResponses('listStockLevels');

  await user.press(await screen.findByRole('button', { name: 'Use 1' }));

  expect(await findRow(/^Face masks.*31 boxes on hand/)).toBeOnTheScreen();
});

it('renders no other row when one stock level changes', async () => {
  const { user } = renderApp('/inventory', { rows, size: 'tablet' });
  await user.press(await findRow(/^Face masks/));
  await screen.findByText(/No changes yet/);
  // Every render of a row calls getStockStatus.
  const getStockStatus = jest.spyOn(stockStatus, 'getStockStatus');

  await user.press(screen.getByRole('button', { name: 'Use 1' }));
  await screen.findByText('31 left');

  const renderedIds = getStockStatus.mock.calls.map(([level]) => level.id);
  getStockStatus.mockRestore();
  expect(new Set(renderedIds)).toEqual(new Set([masks.id]));
});
