import { screen } from '@testing-library/react-native';

import { createFakeApi } from '@dev/fake-api';
import { buildActivityEntry } from '@dev/fake-api/dashboardBuilders';
import { renderApp } from '@dev/testing/renderApp';

const gloveEntry = buildActivityEntry({ note: 'Room 2' });
const maskEntry = buildActivityEntry({
  memberName: 'Priya Nair',
  entityName: 'Face masks',
  at: '2026-01-06T15:00:00Z',
});
const rows = { activityEntries: [gloveEntry, maskEntry] };

it('shows who changed what, with the values, the reason and the note', async () => {
  renderApp('/activity', { rows: { activityEntries: [gloveEntry] } });

  expect(await screen.findByText('Used 3 × Nitrile gloves, M')).toBeOnTheScreen();
  expect(screen.getByText('On hand 12 → 9 · Reason: Used')).toBeOnTheScreen();
  expect(screen.getByText('“Room 2”')).toBeOnTheScreen();
  expect(screen.getByText('Sam Reyes · Downtown · 9:41 AM')).toBeOnTheScreen();
});

it('shows one heading per day', async () => {
  renderApp('/activity', {
    rows: { activityEntries: [buildActivityEntry(), gloveEntry, maskEntry] },
  });

  expect(await screen.findAllByRole('heading', { name: /January/ })).toHaveLength(2);
});

it('filters by user', async () => {
  const { user, api } = renderApp('/activity', { rows });

  await user.press(await screen.findByRole('button', { name: 'User: Everyone' }));
  await user.press(await screen.findByRole('radio', { name: 'Priya Nair' }));

  expect(api.getRequests('listActivity').at(-1)?.query).toEqual({ memberId: maskEntry.memberId });
});

it('filters by a date range that ends today in the time zone of the organization', async () => {
  const { user, api } = renderApp('/activity', { rows });
  jest.setSystemTime(Date.parse('2026-01-11T03:00:00Z'));

  await user.press(await screen.findByRole('button', { name: 'Date: Any date' }));
  await user.press(screen.getByRole('button', { name: 'Last 7 days' }));

  expect(api.getRequests('listActivity').at(-1)?.query).toEqual({
    from: '2026-01-04',
    to: '2026-01-10',
  });
});

it('offers Clear filters when nothing matches', async () => {
  const { user } = renderApp('/activity', { rows });
  await user.press(await screen.findByRole('button', { name: 'Type: All types' }));
  await user.press(screen.getByRole('radio', { name: 'Imports' }));

  await user.press(await screen.findByRole('button', { name: 'Clear filters' }));

  expect(await screen.findByText('Used 3 × Face masks')).toBeOnTheScreen();
});

it('explains an empty log', async () => {
  renderApp('/activity');

  expect(await screen.findByRole('heading', { name: 'No activity yet' })).toBeOnTheScreen();
});

it('does not present the entries of a previous filter as results while offline', async () => {
  const { user, setOnline } = renderApp('/activity', { rows });
  await screen.findByText('Used 3 × Face masks');
  await setOnline(false);

  await user.press(screen.getByRole('button', { name: 'Type: All types' }));
  await user.press(screen.getByRole('radio', { name: 'Imports' }));

  expect(await screen.findByRole('heading', { name: "You're offline" })).toBeOnTheScreen();
});

it('loads the next page again after it failed', async () => {
  const api = createFakeApi(rows);
  api.setHandler('listActivity', ({ query }) => {
    if (query.cursor) return { items: [maskEntry], nextCursor: null };
    api.failNextRequest('listActivity', 'unreachable');
    return { items: [gloveEntry], nextCursor: 'second-page' };
  });
  const { user } = renderApp('/activity', { api });

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Used 3 × Face masks')).toBeOnTheScreen();
});
