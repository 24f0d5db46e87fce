import { screen } from '@testing-library/react-native';

import { buildLocation, buildMe, type FakeRows } from '@dev/fake-api';
import { buildVariantOption } from '@dev/fake-api/orderBuilders';
import { renderApp } from '@dev/testing/renderApp';

const downtown = buildLocation();
const riverside = buildLocation({ name: 'Riverside' });
const gloves = buildVariantOption({}, { onHand: 12 });
const route = { fromLocationId: downtown.id, toLocationId: riverside.id };
const getPrefill = (quantity: number) => ({
  ...route,
  variantId: gloves.variant.id,
  quantity: String(quantity),
});

function renderEditor(params: Record<string, string> = {}, rows: Partial<FakeRows> = {}) {
  const app = renderApp(`/transfers/new?${new URLSearchParams(params)}`, {
    rows: { locations: [downtown, riverside], variantOptions: [gloves], ...rows },
  });
  const pressButton = async (name: string) =>
    app.user.press(await screen.findByRole('button', { name }));
  return { ...app, pressButton };
}

it('requests the picked item and opens the transfer', async () => {
  const { api, user, pressButton } = renderEditor(route);
  await pressButton('Add items');
  await user.press(await screen.findByRole('checkbox', { name: 'Nitrile gloves, M' }));
  await pressButton('Done');

  await pressButton('Request');

  expect(await screen.findByRole('heading', { name: 'TR-000001' })).toBeOnTheScreen();
  expect(api.getRequests('createTransfer')[0]?.body).toEqual({
    ...route,
    note: '',
    lines: [{ variantId: gloves.variant.id, quantity: 1 }],
  });
});

it.each([
  [12, 'Downtown has 12 boxes'],
  [13, 'Downtown has only 12 boxes'],
])(
  'compares a prefilled quantity of %i with what the source has',
  async (quantity, expectedText) => {
    renderEditor(getPrefill(quantity));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('loads what the new source has after a swap', async () => {
  const { api, pressButton } = renderEditor(getPrefill(5));
  await screen.findByText('Downtown has 12 boxes');
  api.rows.variantOptions = [{ ...gloves, onHand: 0 }];

  await pressButton('Swap locations');

  expect(await screen.findByText('Riverside has none')).toBeOnTheScreen();
});

it('marks the missing locations and items', async () => {
  const { pressButton } = renderEditor();

  await pressButton('Request');

  expect(await screen.findAllByText('Choose a location')).toHaveLength(2);
  expect(screen.getByText('Add at least one item')).toBeOnTheScreen();
});

it("defaults to the member's only location as the destination", async () => {
  renderEditor({}, { locations: [downtown, { ...riverside, isAssigned: false }] });

  expect(await screen.findByRole('button', { name: 'To: Downtown' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'From: Riverside' })).toBeOnTheScreen();
});

it('sends now after a confirmation', async () => {
  const { pressButton } = renderEditor(getPrefill(5));

  await pressButton('Send now');
  await pressButton('Send 5 units');

  expect(await screen.findByText('TR-000001 is on its way to Riverside')).toBeOnTheScreen();
});

it.each([
  ['it is not allowed', { me: buildMe({ role: 'staff' }, ['sendTransferNow']) }],
  [
    "the source is not the member's own",
    { locations: [{ ...downtown, isAssigned: false }, riverside] },
  ],
])('does not offer Send now when %s', async (_condition, rows) => {
  renderEditor(route, rows);

  await screen.findByRole('button', { name: 'Request' });

  expect(screen.queryByRole('button', { name: 'Send now' })).toBeNull();
});

it("shows a server's line error on the line and in the footer", async () => {
  const { api, pressButton } = renderEditor(getPrefill(5));
  const message = 'This item is archived.';
  api.failNextRequest('createTransfer', {
    status: 422,
    message,
    details: { fields: { 'lines.0.variantId': message } },
  });

  await pressButton('Request');

  expect(await screen.findAllByText(message)).toHaveLength(2);
});

it('asks before discarding changes', async () => {
  const { pressButton } = renderEditor(getPrefill(5));
  await pressButton('Increase Quantity of Nitrile gloves, M');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('disables Request while offline', async () => {
  const { setOnline } = renderEditor(getPrefill(5));
  await screen.findByRole('button', { name: 'Request' });

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Request' })).toBeDisabled();
});
