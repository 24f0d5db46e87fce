import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '@dev/testing/renderApp';

async function renderCodeStep() {
  const app = renderApp('/sign-in', { isSignedIn: false });
  await app.user.paste(await screen.findByLabelText('Email'), 'dana@example.com');
  await app.user.press(screen.getByRole('button', { name: 'Forgot password?' }));
  await app.user.press(await screen.findByRole('button', { name: 'Send code' }));
  await screen.findByLabelText('Reset code');
  return app;
}

async function skipToCodeStep() {
  const app = renderApp('/sign-in', { isSignedIn: false });
  await app.user.press(await screen.findByRole('button', { name: 'Forgot password?' }));
  await app.user.paste(await screen.findByLabelText('Email'), 'dana@example.com');
  await app.user.press(screen.getByRole('button', { name: 'I already have a code' }));
  await screen.findByLabelText('Reset code');
  return app;
}

async function submitReset(user: ReturnType<typeof renderApp>['user']) {
  await user.paste(screen.getByLabelText('Reset code'), '7KQ4-M9XD');
  await user.paste(screen.getByLabelText('New password'), 'staple-battery');
  await user.press(screen.getByRole('button', { name: 'Set new password' }));
}

it('resets the password of the address typed on Sign in', async () => {
  const { user, api, getPathname } = await renderCodeStep();

  await submitReset(user);

  await waitFor(() => expect(getPathname()).toBe('/sign-in'));
  expect(api.getRequests('resetPassword')[0]?.body).toEqual({
    email: 'dana@example.com',
    code: '7KQ4-M9XD',
    newPassword: 'staple-battery',
  });
});

it('shows why a new code was refused', async () => {
  const { user, api } = await renderCodeStep();
  api.failNextRequest('requestPasswordReset', { status: 429, message: 'Too many tries' });

  await user.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText('Too many tries')).toBeOnTheScreen();
});

it('asks for a code that was already mailed without replacing it', async () => {
  const { api } = await skipToCodeStep();

  expect(api.getRequests('requestPasswordReset')).toHaveLength(0);
});

it('returns to Sign in with the address filled in', async () => {
  const { user } = await skipToCodeStep();

  await submitReset(user);

  expect(await screen.findByDisplayValue('dana@example.com')).toBeOnTheScreen();
});
