import { screen } from '@testing-library/react-native';

import type { Transfer } from '@/services/api/generated';
import { buildLocation, createFakeApi } from '@dev/fake-api';
import { buildBadges } from '@dev/fake-api/dashboardBuilders';
import {
  buildTransfer,
  buildTransferEvent,
  buildTransferLine,
} from '@dev/fake-api/transferBuilders';
import { renderApp } from '@dev/testing/renderApp';

const riverside = buildLocation({ name: 'Riverside' });
const locations = [buildLocation(), riverside];
const request = buildTransfer();
const completed = buildTransfer({
  refNo: 'TR-000002',
  status: 'completed',
  totalReceived: 4,
  lines: [buildTransferLine({ qtyReceived: 4 })],
  allowedActions: [],
  nextAction: undefined,
});
const rows = { locations, transfers: [completed, request] };
const OPEN_STATUSES = ['requested', 'approved', 'in_transit'];

describe('the list', () => {
  it('starts with the open transfers', async () => {
    renderApp('/transfers', { rows });

    expect(
      await screen.findByRole('button', {
        name: /^TR-000001, Requested, from Downtown to Riverside, 5 × Nitrile gloves, M/,
      }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('TR-000002')).toBeNull();
  });

  it('counts the transfers that wait for the member', async () => {
    const api = createFakeApi(rows);
    api.setHandler('getBadges', () => buildBadges({ transferTaskCount: 2 }));
    renderApp('/transfers', { api });

    expect(await screen.findByText('2 need you')).toBeOnTheScreen();
  });

  it.each([
    ['incoming', { status: OPEN_STATUSES, direction: 'incoming' }],
    ['outgoing', { status: OPEN_STATUSES, direction: 'outgoing' }],
    ['in_transit', { status: ['in_transit'] }],
    ['unknown', { status: OPEN_STATUSES }],
  ])('applies the status param %s', async (status, expectedQuery) => {
    const { api } = renderApp(`/transfers?status=${status}`, { rows });

    await screen.findByRole('heading', { name: 'Transfers' });

    expect(api.getRequests('listTransfers')[0]?.query).toEqual(expectedQuery);
  });

  it('shows the loss of a completed transfer under Done', async () => {
    const { user } = renderApp('/transfers', { rows });

    await user.press(await screen.findByText('Done'));

    expect(await screen.findByText(/^4 of 5 arrived · 1 recorded as lost/)).toBeOnTheScreen();
  });

  it('searches every status', async () => {
    const { user } = renderApp('/transfers', { rows });

    await user.type(await screen.findByLabelText('Search reference'), '002');

    expect(await screen.findByText('TR-000002')).toBeOnTheScreen();
  });

  it('clears a search without results', async () => {
    const { user } = renderApp('/transfers', { rows });
    await user.type(await screen.findByLabelText('Search reference'), '99');

    await user.press(await screen.findByRole('button', { name: 'Clear filters' }));

    expect(await screen.findByText('TR-000001')).toBeOnTheScreen();
  });

  it.each(['phone', 'tablet'] as const)('filters by location on a %s', async (size) => {
    const { user, api } = renderApp('/transfers', { rows, size });

    await user.press(await screen.findByRole('button', { name: 'Location: All locations' }));
    await user.press(await screen.findByRole('radio', { name: 'Riverside' }));

    expect(api.getRequests('listTransfers').at(-1)?.query.locationId).toBe(riverside.id);
  });

  it('offers to add a location when there is only one', async () => {
    renderApp('/transfers');

    expect(await screen.findByRole('button', { name: 'Add a location' })).toBeOnTheScreen();
  });

  it('disables the actions while offline and says why', async () => {
    const { setOnline } = renderApp('/transfers', { rows });
    await screen.findByText('TR-000001');

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Approve TR-000001' })).toBeDisabled();
    expect(screen.getByText("You're offline. Connect to act on transfers.")).toBeOnTheScreen();
  });
});

describe('the detail', () => {
  const renderDetail = (transfer: Transfer) =>
    renderApp(`/transfers?transferId=${transfer.id}`, {
      rows: { locations, transfers: [transfer] },
    });

  it('opens from a card', async () => {
    const { user } = renderApp('/transfers', { rows });

    await user.press(await screen.findByRole('button', { name: /^TR-000001/ }));

    expect(await screen.findByText('Downtown has 12 boxes')).toBeOnTheScreen();
  });

  it('says whom it waits for and offers no action that the server does not allow', async () => {
    renderDetail(buildTransfer({ allowedActions: [], nextAction: undefined }));

    expect(
      await screen.findByText('Waiting for a manager at Downtown to approve'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Approve|Reject|Cancel/ })).toBeNull();
  });

  it('warns about a line that exceeds what the source has', async () => {
    renderDetail(buildTransfer({ lines: [buildTransferLine({ available: 1 })] }));

    expect(await screen.findByText('Downtown has only 1 box')).toBeOnTheScreen();
  });

  it('shows what a line lost', async () => {
    renderDetail(completed);

    expect(await screen.findByText('5 sent · 1 lost')).toBeOnTheScreen();
  });

  it('shows the reason of a rejection', async () => {
    const timeline = [
      ...request.timeline,
      buildTransferEvent('rejected', 'Lee Chen', 'None to spare'),
    ];
    renderDetail(buildTransfer({ status: 'rejected', allowedActions: [], timeline }));

    expect(await screen.findByText('None to spare')).toBeOnTheScreen();
  });

  it('explains a link to an unknown transfer', async () => {
    renderApp(`/transfers?transferId=${buildTransfer().id}`, { rows });

    expect(await screen.findByText("We couldn't find that")).toBeOnTheScreen();
  });
});
