import { screen, waitFor } from '@testing-library/react-native';

import { STORAGE_KEYS } from '@/services/session/storageKeys';
import { FAKE_TOKEN } from '@dev/fake-api/handlers/account';
import { renderApp } from '@dev/testing/renderApp';

async function renderFilledForm(email = 'dana@example.com') {
  const app = renderApp('/sign-in', { isSignedIn: false });
  await app.user.paste(await screen.findByLabelText('Email'), email);
  await app.user.paste(screen.getByLabelText('Password'), 'correct-horse');
  const submitForm = () => app.user.press(screen.getByRole('button', { name: 'Sign in' }));
  return { ...app, submitForm };
}

it('opens the home screen', async () => {
  const { submitForm, getPathname } = await renderFilledForm();

  await submitForm();

  await waitFor(() => expect(getPathname()).toBe('/dashboard'));
});

it('stores the token', async () => {
  const { submitForm, device } = await renderFilledForm();

  await submitForm();

  await waitFor(() => expect(device.storedValues.get(STORAGE_KEYS.token)).toBe(FAKE_TOKEN));
});

it('rejects a malformed email without a request', async () => {
  const { submitForm, api } = await renderFilledForm('dana@example');

  await submitForm();

  expect(await screen.findByText('Enter an email address like name@example.com')).toBeOnTheScreen();
  expect(api.getRequests('signIn')).toHaveLength(0);
});

it("shows the server's refusal as given", async () => {
  const { submitForm, api } = await renderFilledForm();
  api.failNextRequest('signIn', { status: 401, message: 'Email or password is incorrect' });

  await submitForm();

  expect(await screen.findByRole('alert')).toHaveTextContent('Email or password is incorrect');
});

it.each([
  ['unreachable', "Can't reach server"],
  ['timeout', 'The server took too long to answer'],
] as const)('signs in with Retry after the failure %s', async (failure, message) => {
  const { submitForm, api, user, getPathname } = await renderFilledForm();
  api.failNextRequest('signIn', failure);
  await submitForm();
  await screen.findByText(message);

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(getPathname()).toBe('/dashboard'));
});

it('fails at once while offline instead of pausing the request', async () => {
  const { submitForm, api, setOnline } = await renderFilledForm();
  await setOnline(false);
  api.failNextRequest('signIn', 'unreachable');

  await submitForm();

  expect(await screen.findByText("Can't reach server")).toBeOnTheScreen();
});

it('disables the button until the server answers', async () => {
  const { submitForm, api } = await renderFilledForm();
  api.suspendResponses('signIn');

  await submitForm();

  await waitFor(() => expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled());
});

it('lets a deactivated member leave the organization', async () => {
  const { submitForm, api, user, getPathname } = await renderFilledForm();
  api.failNextRequest('signIn', { status: 401, code: 'member_deactivated', message: 'Turned off' });
  await submitForm();

  await user.press(await screen.findByRole('button', { name: 'Leave organization' }));
  await user.press(screen.getByRole('button', { name: 'Leave' }));

  await waitFor(() => expect(getPathname()).toBe('/create-organization'));
});
