import { screen, waitFor } from '@testing-library/react-native';

import { buildMe } from '@dev/fake-api';
import { renderApp } from '@dev/testing/renderApp';

async function renderForm() {
  const me = { ...buildMe(), member: null, organization: null };
  const app = renderApp('/', { rows: { me } });
  const submitButton = await screen.findByRole('button', { name: 'Create organization' });

  async function fillAndSubmit() {
    await app.user.paste(screen.getByLabelText('Organization name'), 'Lakeside Dental');
    await app.user.paste(screen.getByLabelText('First location'), 'Downtown');
    await app.user.press(submitButton);
  }
  return { ...app, submitButton, fillAndSubmit };
}

it("sends the device's currency and time zone", async () => {
  const { fillAndSubmit, api } = await renderForm();

  await fillAndSubmit();

  await waitFor(() =>
    expect(api.getRequests('createOrganization')[0]?.body).toEqual({
      name: 'Lakeside Dental',
      currency: 'CAD',
      timeZone: 'America/Toronto',
      firstLocation: { name: 'Downtown', type: 'clinic' },
    }),
  );
});

it('sends the currency that the user chose', async () => {
  const { fillAndSubmit, api, user } = await renderForm();
  await user.press(screen.getByRole('button', { name: /^Currency/ }));
  await user.paste(screen.getByLabelText('Search'), 'euro');
  await user.press(await screen.findByRole('radio', { name: 'Euro (EUR)' }));

  await fillAndSubmit();

  await waitFor(() => expect(api.getRequests('createOrganization')[0]?.body.currency).toBe('EUR'));
});

it('opens the dashboard', async () => {
  const { fillAndSubmit, getPathname } = await renderForm();

  await fillAndSubmit();

  await waitFor(() => expect(getPathname()).toBe('/dashboard'));
});

it('requires both names', async () => {
  const { user, submitButton } = await renderForm();

  await user.press(submitButton);

  expect(await screen.findAllByText('Required')).toHaveLength(2);
});

it('signs out', async () => {
  const { user } = await renderForm();

  await user.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
