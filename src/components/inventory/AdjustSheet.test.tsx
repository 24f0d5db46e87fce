import { fireEvent, screen } from '@testing-library/react-native';

import { buildStockLevel } from '@dev/fake-api';
import { renderApp } from '@dev/testing/renderApp';

const level = buildStockLevel({ onHand: 12, reorderThreshold: 10, version: 4 });

async function renderSheet() {
  const app = renderApp(`/inventory?stockId=${encodeURIComponent(level.id)}`, {
    rows: { stockLevels: [level] },
  });
  const pressButton = async (name: string) =>
    app.user.press(await screen.findByRole('button', { name }));
  await pressButton('Adjust');
  return {
    ...app,
    pressButton,
    chooseOption: (name: string) => app.user.press(screen.getByRole('radio', { name })),
    enterQuantity: (text: string) => fireEvent.changeText(screen.getByLabelText('Quantity'), text),
    getSentBodies: () => app.api.getRequests('adjustStock').map(({ body }) => body),
  };
}

it('previews the result and its status', async () => {
  const { enterQuantity } = await renderSheet();

  enterQuantity('3');

  expect(await screen.findByText('12 → 9')).toBeOnTheScreen();
  expect(screen.getByText('Will be low')).toBeOnTheScreen();
});

it('removes stock for the chosen reason', async () => {
  const { enterQuantity, chooseOption, pressButton, getSentBodies } = await renderSheet();

  enterQuantity('3');
  await chooseOption('Damaged');
  await pressButton('Remove 3 boxes');

  expect(await screen.findByLabelText('On hand: 9')).toBeOnTheScreen();
  expect(getSentBodies()).toEqual([{ quantity: -3, reason: 'damaged', version: 4 }]);
});

it('offers only the reasons that can add stock', async () => {
  const { chooseOption } = await renderSheet();

  await chooseOption('Add');

  expect(screen.getByRole('radio', { name: 'Count correction' })).toBeChecked();
  expect(screen.queryByRole('radio', { name: 'Used' })).toBeNull();
});

it('sends a count as its difference from the quantity on hand', async () => {
  const { enterQuantity, chooseOption, pressButton, getSentBodies } = await renderSheet();

  await chooseOption('Set count');
  enterQuantity('20');
  await pressButton('Set count to 20 boxes');

  await screen.findByLabelText('On hand: 20');
  expect(getSentBodies()).toEqual([{ quantity: 8, reason: 'count_correction', version: 4 }]);
});

it('does not save a count that changes nothing', async () => {
  const { chooseOption } = await renderSheet();

  await chooseOption('Set count');

  expect(screen.getByRole('button', { name: 'No change to save' })).toBeDisabled();
});

it('requires a note for Other', async () => {
  const { chooseOption, pressButton, getSentBodies } = await renderSheet();

  await chooseOption('Other');
  await pressButton('Remove 1 box');

  expect(await screen.findByText('Add a note that says what happened')).toBeOnTheScreen();
  expect(getSentBodies()).toEqual([]);
});

it("shows the server's refusal and keeps the input", async () => {
  const { api, enterQuantity, pressButton } = await renderSheet();
  api.failNextRequest('adjustStock', { status: 422, message: 'Only 12 available' });

  enterQuantity('15');
  await pressButton('Remove 15 boxes');

  expect(await screen.findByText('Only 12 available')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('15');
});

it('applies a count to the current row after a version conflict', async () => {
  const { api, enterQuantity, chooseOption, pressButton, getSentBodies } = await renderSheet();
  const current = { ...level, onHand: 8, version: 7 };
  api.rows.stockLevels = [current];
  api.failNextRequest('adjustStock', { status: 409, message: 'Changed', details: { current } });
  await chooseOption('Set count');
  enterQuantity('5');
  await pressButton('Set count to 5 boxes');
  await screen.findByText(/On hand went from 12 to 8/);

  await pressButton('Set count to 5 boxes');

  await screen.findByLabelText('On hand: 5');
  expect(getSentBodies()[1]).toMatchObject({ quantity: -3, version: 7 });
});

it('asks before discarding the input', async () => {
  const { pressButton } = await renderSheet();

  await pressButton('Increase Quantity');
  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('disables saving when the connection drops', async () => {
  const { setOnline } = await renderSheet();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Remove 1 box' })).toBeDisabled();
});
