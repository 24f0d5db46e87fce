import { screen, waitFor } from '@testing-library/react-native';

import { STORAGE_KEYS } from '@/services/session/storageKeys';
import { buildMe, createFakeApi } from '@dev/fake-api';
import { renderApp } from '@dev/testing/renderApp';

const SESSION_ENDED = { status: 401, message: 'Your access was turned off' };

it('sends a signed-out user from a deep link to sign-in', async () => {
  renderApp('/activity', { isSignedIn: false });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('keeps a deep link while the session loads', async () => {
  renderApp('/activity');

  expect(await screen.findByRole('heading', { name: 'Activity log' })).toBeOnTheScreen();
});

it("opens the member's home screen", async () => {
  const { getPathname } = renderApp('/', { rows: { me: buildMe({ homeScreen: 'activity' }) } });

  await waitFor(() => expect(getPathname()).toBe('/activity'));
});

it('recovers with Retry when the server is unreachable at start', async () => {
  const api = createFakeApi();
  api.failNextRequest('getMe', 'unreachable');
  const { user } = renderApp('/', { api });
  await screen.findByText("Can't reach server");

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('heading', { name: 'Dashboard' })).toBeOnTheScreen();
});

it("signs out with the server's explanation after a 401 on an open screen", async () => {
  const api = createFakeApi();
  api.failNextRequest('getDashboard', SESSION_ENDED);

  const { device } = renderApp('/dashboard', { api });

  await screen.findByRole('button', { name: 'Sign in' });
  expect(screen.getByText(SESSION_ENDED.message)).toBeOnTheScreen();
  expect(device.storedValues.has(STORAGE_KEYS.token)).toBe(false);
});

it('leads from an unknown link to the home screen', async () => {
  const { user, getPathname } = renderApp('/no-such-page');

  await user.press(await screen.findByRole('button', { name: 'Go to home screen' }));

  await waitFor(() => expect(getPathname()).toBe('/dashboard'));
});
