import { screen, waitFor } from '@testing-library/react-native';

import { buildMe } from '@dev/fake-api';
import { renderApp } from '@dev/testing/renderApp';

it("shows the member's profile and organization", async () => {
  renderApp('/settings');

  expect(await screen.findByText('dana@example.com')).toBeOnTheScreen();
  expect(screen.getByText('US Dollar (USD)')).toBeOnTheScreen();
  expect(screen.getByText('America/Chicago')).toBeOnTheScreen();
});

it('opens Locations for the owner', async () => {
  const { user, getPathname } = renderApp('/settings');

  await user.press(await screen.findByRole('button', { name: /Locations/ }));

  await waitFor(() => expect(getPathname()).toBe('/settings/locations'));
});

it('lists locations without a link for staff', async () => {
  renderApp('/settings', { rows: { me: buildMe({ role: 'staff' }, ['createLocation']) } });

  expect(await screen.findByText('Your locations')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /locations/i })).toBeNull();
});

it('signs out after a confirmation', async () => {
  const { user } = renderApp('/settings');

  await user.press(await screen.findByRole('button', { name: 'Sign out' }));
  expect(screen.getByText('Sign out of Parwell?')).toBeOnTheScreen();
  await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('saves a time zone found by search', async () => {
  const { user } = renderApp('/settings');
  await user.press(await screen.findByRole('button', { name: 'Edit organization' }));

  await user.press(screen.getByRole('button', { name: 'Time zone: America/Chicago' }));
  await user.paste(screen.getByLabelText('Search'), 'new york');
  await user.press(await screen.findByRole('radio', { name: 'America/New York' }));
  await user.press(screen.getByRole('button', { name: 'Save changes' }));

  await screen.findByText('Organization saved');
  expect(await screen.findByText('America/New York')).toBeOnTheScreen();
});

it("hides the owner's settings from staff", async () => {
  const me = buildMe({ role: 'staff' }, ['updateOrganization', 'setAccountingConnection']);
  renderApp('/settings', { rows: { me } });

  await screen.findByText('America/Chicago');
  expect(
    screen.queryByRole('button', { name: /Edit organization|Accounting|Time zone/ }),
  ).toBeNull();
});
