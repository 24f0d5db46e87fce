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

it('resets the password of the address typed on Sign in', async () => {
  const { user, api, getPathname } = await renderCodeStep();

  await user.paste(screen.getByLabelText('Reset code'), '7KQ4-M9XD');
  await user.paste(screen.getByLabelText('New password'), 'staple-battery');
  await user.press(screen.getByRole('button', { name: 'Set new password' }));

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
