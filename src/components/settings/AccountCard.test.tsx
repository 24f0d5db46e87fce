import { screen } from '@testing-library/react-native';

import { buildMe } from '@dev/fake-api';
import { renderApp } from '@dev/testing/renderApp';

async function openRow(name: RegExp, me = buildMe()) {
  const app = renderApp('/settings', { rows: { me } });
  await app.user.press(await screen.findByRole('button', { name }));
  return app;
}

it('shows the new name after a save', async () => {
  const { user } = await openRow(/Edit name/);

  await user.paste(screen.getByLabelText('Your name'), 'Dana Ortiz');
  await user.press(screen.getByRole('button', { name: 'Save changes' }));

  expect(await screen.findByRole('heading', { name: 'Dana Ortiz' })).toBeOnTheScreen();
});

it('shows a wrong current password beside its field', async () => {
  const { user, api } = await openRow(/Change password/);
  const details = { fields: { currentPassword: 'Wrong password' } };
  api.failNextRequest('changePassword', { status: 422, message: 'Refused', details });

  await user.paste(screen.getByLabelText('Current password'), 'wrong');
  await user.paste(screen.getByLabelText('New password'), 'staple-battery');
  await user.press(screen.getByRole('button', { name: 'Set new password' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('Wrong password');
});

it('stays signed in when signing out everywhere fails', async () => {
  const { user, api, getPathname } = await openRow(/Sign out everywhere/);
  api.failNextRequest('signOutEverywhere', 'unreachable');

  await user.press(screen.getAllByRole('button', { name: 'Sign out everywhere' }).at(-1)!);

  expect(await screen.findByText("Can't reach server")).toBeOnTheScreen();
  expect(getPathname()).toBe('/settings');
});

it('tells the owner that deletion closes the organization', async () => {
  await openRow(/Delete my account/);

  expect(screen.getByText(/Lakeside Dental closes for good/)).toBeOnTheScreen();
});

it('returns to Sign in after deletion', async () => {
  const { user } = await openRow(/Delete my account/, buildMe({ role: 'staff' }));

  await user.paste(screen.getByLabelText('Confirm with your password'), 'correct-horse');
  await user.press(screen.getByRole('button', { name: 'Delete account' }));

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
