import { screen, waitFor } from '@testing-library/react-native';

import type { TeamMember } from '@/services/api/generated';
import { buildTeamMember } from '@dev/fake-api/teamBuilders';
import { renderApp } from '@dev/testing/renderApp';

async function renderEditor(overrides: Partial<TeamMember> = {}) {
  const member = buildTeamMember(overrides);
  const members = [member, buildTeamMember({ displayName: 'Lee Chen' })];
  const app = renderApp(`/users?selectedId=${member.id}`, { rows: { members }, size: 'tablet' });
  await screen.findByRole('button', { name: 'Save changes' });

  const pressControl = (role: 'button' | 'checkbox' | 'radio' | 'switch', name: string | RegExp) =>
    app.user.press(screen.getByRole(role, { name }));

  async function saveAndGetBody() {
    await pressControl('button', 'Save changes');
    await screen.findByText(/access applies now/);
    return app.api.getRequests('updateMember').at(-1)?.body;
  }
  return { ...app, member, pressControl, saveAndGetBody };
}

it('refuses to save without a home screen', async () => {
  const { pressControl, api } = await renderEditor({ homeScreen: 'dashboard' });

  await pressControl('checkbox', 'Dashboard');
  await pressControl('button', 'Save changes');

  expect(await screen.findByText(/^Choose a home screen from/)).toBeOnTheScreen();
  expect(api.getRequests('updateMember')).toHaveLength(0);
});

it('moves a removed home screen to Dashboard', async () => {
  const { pressControl } = await renderEditor();

  await pressControl('checkbox', 'Inventory');

  expect(screen.getByRole('button', { name: 'Home screen: Dashboard' })).toBeOnTheScreen();
});

it("fills in a role's defaults", async () => {
  const { pressControl, saveAndGetBody } = await renderEditor();

  await pressControl('radio', 'Manager');

  expect(await saveAndGetBody()).toMatchObject({
    screens: ['dashboard', 'inventory', 'vendors', 'users'],
    homeScreen: 'dashboard',
    permissions: ['manageUsers'],
  });
});

it('restores the saved screens with the saved role', async () => {
  const { pressControl } = await renderEditor();

  await pressControl('radio', 'Manager');
  await pressControl('radio', 'Staff');

  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
});

it('removes the Users screen together with manageUsers', async () => {
  const { pressControl, saveAndGetBody } = await renderEditor({
    role: 'manager',
    screens: ['inventory', 'users'],
    permissions: ['manageUsers'],
  });

  await pressControl('switch', 'Manage users');

  expect(await saveAndGetBody()).toMatchObject({ screens: ['inventory'], permissions: [] });
});

it('keeps a granted screen that the app does not offer', async () => {
  const { pressControl, saveAndGetBody } = await renderEditor({
    screens: ['inventory', 'reports'],
  });

  await pressControl('checkbox', 'Alerts');

  expect(await saveAndGetBody()).toMatchObject({ screens: ['alerts', 'inventory', 'reports'] });
});

it('deactivates only after a confirmation', async () => {
  const { pressControl, api, user } = await renderEditor();
  await pressControl('switch', 'Active');
  await pressControl('button', 'Save changes');
  const confirmButton = await screen.findByRole('button', { name: 'Deactivate' });
  expect(api.getRequests('updateMember')).toHaveLength(0);

  await user.press(confirmButton);

  await waitFor(() => expect(api.getRequests('updateMember')[0]?.body.active).toBe(false));
});

it('saves against the latest version after a conflict', async () => {
  const { pressControl, saveAndGetBody, member, api, user } = await renderEditor();
  await pressControl('checkbox', 'Alerts');
  member.version = 2;
  api.failNextRequest('updateMember', { status: 409, message: 'Changed' });
  await pressControl('button', 'Save changes');

  await user.press(await screen.findByRole('button', { name: 'Load latest' }));
  await pressControl('checkbox', 'Catalog');

  expect(await saveAndGetBody()).toMatchObject({
    version: 2,
    screens: ['dashboard', 'inventory', 'catalog'],
  });
});

it('keeps unsaved changes when leaving is cancelled', async () => {
  const { pressControl } = await renderEditor();
  await pressControl('checkbox', 'Alerts');

  await pressControl('button', /Lee Chen/);
  await pressControl('button', 'Keep editing');

  expect(screen.getByRole('checkbox', { name: 'Alerts' })).toBeChecked();
});

it('opens the other member after Discard', async () => {
  const { pressControl } = await renderEditor();
  await pressControl('checkbox', 'Alerts');

  await pressControl('button', /Lee Chen/);
  await pressControl('button', 'Discard');

  expect(screen.getByRole('heading', { name: 'Lee Chen' })).toBeOnTheScreen();
});

it('disables saving while offline, with the reason', async () => {
  const { pressControl, setOnline } = await renderEditor();
  await pressControl('checkbox', 'Alerts');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
  expect(screen.getByText(/Reconnect to make changes/)).toBeOnTheScreen();
});
