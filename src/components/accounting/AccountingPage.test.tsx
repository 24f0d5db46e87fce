import { screen } from '@testing-library/react-native';

import { createFakeApi } from '@dev/fake-api';
import {
  ACCOUNT_CODES,
  buildAccountingConnection,
  SIGNING_SECRET,
} from '@dev/fake-api/journalBuilders';
import { renderApp } from '@dev/testing/renderApp';

const PATH = '/settings/accounting';
const ENDPOINT = 'https://books.example/in';

const renderConnected = () =>
  renderApp(PATH, { rows: { accountingConnection: buildAccountingConnection() } });
const findButton = (name: string) => screen.findByRole('button', { name });
const findEndpointInput = () => screen.findByLabelText('Endpoint');
const getDialogButton = (name: string) => screen.getAllByRole('button', { name }).at(-1)!;

it('connects with the default account codes', async () => {
  const { user, api } = renderApp(PATH);
  await user.paste(await findEndpointInput(), ENDPOINT);

  await user.press(await findButton('Save and connect'));

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
  expect(api.getRequests('setAccountingConnection')).toMatchObject([
    { body: { endpoint: ENDPOINT, accountCodes: ACCOUNT_CODES } },
  ]);
});

it('requires every account code', async () => {
  const { user, api } = renderConnected();
  await user.clear(await screen.findByLabelText('Shrinkage'));

  await user.press(await findButton('Save changes'));

  expect(await screen.findByText('Required')).toBeOnTheScreen();
  expect(api.getRequests('setAccountingConnection')).toEqual([]);
});

it('keeps a refused endpoint and shows the reason beside it', async () => {
  const { user, api } = renderApp(PATH);
  const message = 'The address must start with https://';
  api.failNextRequest('setAccountingConnection', {
    status: 422,
    code: 'invalid_input',
    message,
    details: { fields: { endpoint: message } },
  });
  await user.paste(await findEndpointInput(), 'books.example');

  await user.press(await findButton('Save and connect'));

  expect(await screen.findByHintText(message)).toHaveDisplayValue('books.example');
});

it('hides the signing secret until it is revealed', async () => {
  const { user } = renderConnected();
  const showButton = await findButton('Show signing secret');
  expect(screen.queryByText(SIGNING_SECRET)).not.toBeOnTheScreen();

  await user.press(showButton);

  expect(screen.getByText(SIGNING_SECRET)).toHaveProp('selectable', true);
});

it('shows why a test failed', async () => {
  const { user, api } = renderConnected();
  api.setHandler('testAccountingConnection', () => ({ isSuccess: false, message: 'No answer.' }));

  await user.press(await findButton('Test connection'));

  expect(await screen.findByText('Test failed')).toBeOnTheScreen();
  expect(screen.getByText('No answer.')).toBeOnTheScreen();
});

it('does not test an endpoint that is not saved', async () => {
  const { user } = renderConnected();

  await user.paste(await findEndpointInput(), ENDPOINT);

  expect(await findButton('Test connection')).toBeDisabled();
});

it('drops the test result when another endpoint is saved', async () => {
  const { user } = renderConnected();
  await user.press(await findButton('Test connection'));
  await screen.findByText('Test passed');
  await user.paste(await findEndpointInput(), ENDPOINT);

  await user.press(await findButton('Save changes'));

  await screen.findByText('Changes saved');
  expect(screen.queryByText('Test passed')).not.toBeOnTheScreen();
  expect(await findButton('Test connection')).toBeEnabled();
});

it('disconnects only after a confirmation', async () => {
  const { user, api } = renderConnected();
  await user.press(await findButton('Disconnect'));
  expect(api.getRequests('deleteAccountingConnection')).toEqual([]);

  await user.press(getDialogButton('Disconnect'));

  expect(await screen.findByText('Not connected')).toBeOnTheScreen();
  expect(await findEndpointInput()).toHaveDisplayValue('');
});

it('shows a failed disconnection in the dialog', async () => {
  const { user, api } = renderConnected();
  api.failNextRequest('deleteAccountingConnection', {
    status: 500,
    code: 'internal',
    message: 'Try later.',
  });
  await user.press(await findButton('Disconnect'));

  await user.press(getDialogButton('Disconnect'));

  expect(await screen.findByText('Try later.')).toBeOnTheScreen();
});

it('asks before leaving with unsaved changes', async () => {
  const { user } = renderApp(PATH);
  await user.paste(await findEndpointInput(), ENDPOINT);

  await user.press(await findButton('Back'));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('disables every request while offline', async () => {
  const { setOnline } = renderConnected();
  await findEndpointInput();

  await setOnline(false);

  for (const name of ['Save changes', 'Test connection', 'Disconnect']) {
    expect(await findButton(name)).toBeDisabled();
  }
});

it('refuses a member who is not the owner', async () => {
  const api = createFakeApi();
  api.failNextRequest('getAccountingConnection', {
    status: 403,
    code: 'forbidden',
    message: 'No access.',
  });
  renderApp(PATH, { api });

  expect(await screen.findByText("You don't have access")).toBeOnTheScreen();
});
