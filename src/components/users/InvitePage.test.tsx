import { screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_LOCATION_ID } from '@dev/fake-api';
import { renderApp } from '@dev/testing/renderApp';

async function renderFilledForm() {
  const app = renderApp('/users/invite');
  await app.user.paste(await screen.findByLabelText('Email'), 'jo@example.com');
  const submitForm = () => app.user.press(screen.getByRole('button', { name: 'Send invitation' }));
  return { ...app, submitForm };
}

it("sends the default role's grants and the only location", async () => {
  const { submitForm, api } = await renderFilledForm();

  await submitForm();

  await waitFor(() =>
    expect(api.getRequests('createInvitation')[0]?.body).toEqual({
      email: 'jo@example.com',
      role: 'staff',
      locationIds: [DEFAULT_LOCATION_ID],
      screens: ['alerts', 'inventory'],
      homeScreen: 'inventory',
      permissions: [],
    }),
  );
});

it('shows the code', async () => {
  const { submitForm } = await renderFilledForm();

  await submitForm();

  expect(await screen.findByLabelText(/^Invitation code/)).toHaveTextContent('7KQ4-M9XD-2HTB');
});

it('shows a refused address beside its field', async () => {
  const { submitForm, api } = await renderFilledForm();
  const details = { fields: { email: 'Already invited' } };
  api.failNextRequest('createInvitation', { status: 409, message: 'Conflict', details });

  await submitForm();

  expect(await screen.findByText('Already invited')).toBeOnTheScreen();
});

it('starts the next invitation with the same grants and no address', async () => {
  const { submitForm, user } = await renderFilledForm();
  await user.press(screen.getByRole('checkbox', { name: 'Vendors' }));
  await submitForm();

  await user.press(await screen.findByRole('button', { name: 'Invite someone else' }));

  expect(screen.getByRole('checkbox', { name: 'Vendors' })).toBeChecked();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('');
});
