import { screen } from '@testing-library/react-native';

import { buildLocation, buildMe, DEFAULT_LOCATION_ID } from '@dev/fake-api';
import { renderApp } from '@dev/testing/renderApp';

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

async function renderNewLocation() {
  const app = renderApp('/settings/locations');
  await app.user.press(await findButton('New location'));
  await app.user.paste(screen.getByLabelText('Location name'), 'Riverside');
  return app;
}

it('adds an empty location', async () => {
  const { user, api } = await renderNewLocation();

  await user.press(screen.getByRole('radio', { name: 'Storeroom' }));
  await user.press(await findButton('Add location'));

  expect(await screen.findByText('Riverside')).toBeOnTheScreen();
  expect(api.getRequests('createLocation')[0]?.body).toEqual({
    name: 'Riverside',
    type: 'storeroom',
    address: '',
  });
});

it('sends the location to copy', async () => {
  const { user, api } = await renderNewLocation();

  await user.press(await findButton(/^Copy items from/));
  await user.press(await screen.findByRole('radio', { name: 'Downtown' }));
  await user.press(await findButton('Add location'));

  await screen.findByText('Riverside');
  expect(api.getRequests('createLocation')[0]?.body.copyFromLocationId).toBe(DEFAULT_LOCATION_ID);
});

it('asks before discarding input', async () => {
  const { user } = await renderNewLocation();

  await user.press(await findButton('Close'));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('edits an address', async () => {
  const { user } = renderApp('/settings/locations');

  await user.press(await findButton(/Clinic/));
  await user.paste(screen.getByLabelText('Address'), '12 Main Street');
  await user.press(await findButton('Save changes'));

  expect(await screen.findByText('Clinic · 12 Main Street')).toBeOnTheScreen();
});

it("shows the server's refusal to archive", async () => {
  const { user, api } = renderApp('/settings/locations');
  api.failNextRequest('setLocationArchived', { status: 409, message: 'Downtown holds stock.' });

  await user.press(await findButton(/Clinic/));
  await user.press(await findButton('Archive location'));
  await user.press(await findButton('Archive'));

  expect(await screen.findByRole('alert')).toHaveTextContent('Downtown holds stock.');
});

it('restores a location', async () => {
  const locations = [buildLocation(), buildLocation({ name: 'Riverside', archived: true })];
  const { user } = renderApp('/settings/locations', { rows: { locations } });

  await user.press(await findButton('Restore Riverside'));

  expect(await screen.findByText('Riverside restored')).toBeOnTheScreen();
});

it('denies a member who may not add locations', async () => {
  const me = buildMe({ role: 'manager' }, ['createLocation']);
  renderApp('/settings/locations', { rows: { me } });

  expect(await screen.findByText("You don't have access")).toBeOnTheScreen();
});
