import { screen, waitFor } from '@testing-library/react-native';

import { buildMe } from '@dev/fake-api';
import { renderApp } from '@dev/testing/renderApp';

const buildRows = () => ({ me: { ...buildMe(), member: null, organization: null } });

async function submitCode({ user }: ReturnType<typeof renderApp>) {
  await user.paste(await screen.findByLabelText('Invitation code'), '7KQ4-M9XD-2HTB');
  await user.press(screen.getByRole('button', { name: 'Join team' }));
}

it('continues from sign-in to the code', async () => {
  const { user } = renderApp('/join', { isSignedIn: false, rows: buildRows() });

  await user.press(await screen.findByRole('radio', { name: 'I have an account' }));
  await user.paste(screen.getByLabelText('Email'), 'dana@example.com');
  await user.paste(screen.getByLabelText('Password'), 'correct-horse');
  await user.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByLabelText('Invitation code')).toBeOnTheScreen();
});

it('keeps the typed address when switching to sign-in', async () => {
  const { user } = renderApp('/join', { isSignedIn: false });
  await user.paste(await screen.findByLabelText('Email'), 'dana@example.com');

  await user.press(screen.getByRole('radio', { name: 'I have an account' }));

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('dana@example.com');
});

it("leads from Create organization to the new member's home screen", async () => {
  const app = renderApp('/', { rows: buildRows() });

  await app.user.press(await screen.findByRole('button', { name: 'I have an invitation code' }));
  await submitCode(app);

  await waitFor(() => expect(app.getPathname()).toBe('/inventory'));
});

it('shows a refused code beside its field', async () => {
  const app = renderApp('/join', { rows: buildRows() });
  const details = { fields: { code: 'This invitation has expired' } };
  app.api.failNextRequest('acceptInvitation', { status: 422, message: 'Refused', details });

  await submitCode(app);

  expect(await screen.findByRole('alert')).toHaveTextContent(details.fields.code);
});
