import { screen } from '@testing-library/react-native';

import { renderApp } from '@dev/testing/renderApp';

async function renderFilledForm(password = 'correct-horse') {
  const app = renderApp('/create-account', { isSignedIn: false });
  await app.user.paste(await screen.findByLabelText('Your name'), 'Dana Whitfield');
  await app.user.paste(screen.getByLabelText('Email'), 'dana@example.com');
  await app.user.paste(screen.getByLabelText('Password'), password);
  const submitForm = () => app.user.press(screen.getByRole('button', { name: 'Create account' }));
  return { ...app, submitForm };
}

it('continues to Create organization', async () => {
  const { submitForm } = await renderFilledForm();

  await submitForm();

  expect(await screen.findByRole('button', { name: 'Create organization' })).toBeOnTheScreen();
});

it("applies the contract's minimum password length", async () => {
  const { submitForm } = await renderFilledForm('short');

  await submitForm();

  expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 8 characters');
});

it("shows the server's field error in place of a banner", async () => {
  const { submitForm, api } = await renderFilledForm();
  const details = { fields: { email: 'This email already has an account' } };
  api.failNextRequest('signUp', { status: 422, message: 'Check the form', details });

  await submitForm();

  expect(await screen.findByRole('alert')).toHaveTextContent(details.fields.email);
});

it('shows a banner when the error names a field that the form lacks', async () => {
  const { submitForm, api } = await renderFilledForm();
  const details = { fields: { locale: 'Unknown' } };
  api.failNextRequest('signUp', { status: 422, message: 'Check the form', details });

  await submitForm();

  expect(await screen.findByRole('alert')).toHaveTextContent('Check the form');
});
