import { fireEvent, screen, within } from '@testing-library/react-native';

import type { Transfer } from '@/services/api/generated';
import {
  buildApprovedTransfer,
  buildDispatchedTransfer,
  buildTransfer,
  buildTransferEvent,
  buildTransferLine,
} from '@dev/fake-api/transferBuilders';
import { renderApp } from '@dev/testing/renderApp';

const gloves = buildTransferLine();
const masks = buildTransferLine({
  productName: 'Face masks',
  variantName: '',
  qtyRequested: 2,
  qtySent: 2,
});

function renderTransfer(transfer: Transfer, path = '/transfers') {
  const app = renderApp(path, { rows: { transfers: [transfer] } });
  // An overlay's button comes after a page's button of the same name.
  async function pressButton(name: string | RegExp) {
    const [button] = (await screen.findAllByRole('button', { name })).reverse();
    await app.user.press(button!);
  }
  return { ...app, pressButton };
}

async function enterQuantity(quantity: number) {
  fireEvent.changeText(
    await screen.findByLabelText('Quantity of Nitrile gloves, M'),
    String(quantity),
  );
}

describe('Approve', () => {
  it('sends the version', async () => {
    const { api, pressButton } = renderTransfer(buildTransfer());

    await pressButton('Approve TR-000001');

    expect(await screen.findByText('TR-000001 approved')).toBeOnTheScreen();
    expect(api.getRequests('approveTransfer')[0]?.body).toEqual({ version: 1 });
  });

  it('offers Dispatch without waiting for a refresh', async () => {
    const { api, pressButton } = renderTransfer(buildTransfer());
    await screen.findByText('TR-000001');
    api.suspendResponses('listTransfers');

    await pressButton('Approve TR-000001');

    expect(await screen.findByRole('button', { name: 'Dispatch TR-000001' })).toBeOnTheScreen();
  });

  it('shows a failure', async () => {
    const { api, pressButton } = renderTransfer(buildTransfer());
    api.failNextRequest('approveTransfer', 'unreachable');

    await pressButton('Approve TR-000001');

    expect(await screen.findByText("Can't reach server")).toBeOnTheScreen();
  });

  it.each(['wrong_status', 'version_conflict'])(
    'refreshes and says what changed on %s',
    async (code) => {
      const transfer = buildTransfer();
      const { api, pressButton } = renderTransfer(transfer);
      await screen.findByText('TR-000001');
      api.rows.transfers = [
        buildApprovedTransfer({
          id: transfer.id,
          timeline: [buildTransferEvent('approved', 'Lee Chen')],
        }),
      ];
      api.failNextRequest('approveTransfer', { status: 409, code, message: 'Conflict' });

      await pressButton('Approve TR-000001');

      expect(
        await screen.findByText('TR-000001 was already approved by Lee Chen. Nothing was saved.'),
      ).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Dispatch TR-000001' })).toBeOnTheScreen();
    },
  );
});

it('rejects with a reason and the version', async () => {
  const { api, user, pressButton } = renderTransfer(buildTransfer());
  await pressButton('Reject TR-000001');

  await user.type(await screen.findByLabelText('Reason'), 'No');
  await pressButton('Reject TR-000001');

  expect(api.getRequests('rejectTransfer')[0]?.body).toEqual({ reason: 'No', version: 1 });
});

describe('Cancel', () => {
  const transfer = buildApprovedTransfer();

  it.each([
    ['Cancel transfer', [{ version: 2 }]],
    ['Keep transfer', []],
  ])('follows the answer %s', async (answer, expectedBodies) => {
    const { api, pressButton } = renderTransfer(transfer, `/transfers?transferId=${transfer.id}`);
    await pressButton('Cancel transfer');

    await pressButton(answer);

    expect(api.getRequests('cancelTransfer').map(({ body }) => body)).toEqual(expectedBodies);
  });
});

describe('Dispatch', () => {
  async function openSheet(lines = [masks, gloves]) {
    const app = renderTransfer(buildApprovedTransfer({ lines }));
    await app.pressButton('Dispatch TR-000001');
    return app;
  }

  it('sends less than was requested', async () => {
    const { api, pressButton } = await openSheet();

    await enterQuantity(3);
    await pressButton('Dispatch 5 units');

    expect(api.getRequests('dispatchTransfer')[0]?.body).toEqual({
      version: 2,
      lines: [
        { lineId: masks.id, qtySent: 2 },
        { lineId: gloves.id, qtySent: 3 },
      ],
    });
  });

  it('shows "Only N available" on the line that is short', async () => {
    const { api, pressButton } = await openSheet();
    api.failNextRequest('dispatchTransfer', {
      status: 422,
      code: 'insufficient_stock',
      message: 'Only 1 available',
      details: { variantId: gloves.variantId, itemName: 'Nitrile gloves, M', available: 1 },
    });

    await pressButton('Dispatch 7 units');

    expect(await screen.findAllByText('Only 1 available')).toHaveLength(1);
    expect(
      within(screen.getByLabelText('Nitrile gloves, M')).getByText('Only 1 available'),
    ).toBeOnTheScreen();
  });

  it('sums the lines of one variant when it warns', async () => {
    const line = { variantId: gloves.variantId, qtyRequested: 3, qtySent: 3, available: 5 };

    await openSheet([buildTransferLine(line), buildTransferLine(line)]);

    expect(await screen.findAllByText('Downtown has only 5 boxes')).toHaveLength(2);
  });

  it('is disabled when every quantity is 0', async () => {
    await openSheet([gloves]);

    await enterQuantity(0);

    expect(await screen.findByRole('button', { name: 'Nothing to dispatch' })).toBeDisabled();
  });

  it('offers Retry when the lines fail to load', async () => {
    const { api, pressButton } = renderTransfer(buildApprovedTransfer());
    api.failNextRequest('getTransfer', 'timeout');
    await pressButton('Dispatch TR-000001');

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Dispatch 5 units' })).toBeOnTheScreen();
  });
});

describe('Confirm', () => {
  async function openSheet(lines = [gloves]) {
    const app = renderTransfer(buildDispatchedTransfer({ lines }));
    await app.pressButton('Confirm delivery TR-000001');
    return app;
  }

  it('is prefilled with what was sent, without the lines that were not', async () => {
    const { api, pressButton } = await openSheet([
      { ...masks, qtySent: 0 },
      { ...gloves, qtySent: 4 },
    ]);

    await pressButton('Confirm all arrived');

    expect(api.getRequests('confirmTransfer')[0]?.body).toEqual({
      version: 3,
      note: '',
      lines: [{ lineId: gloves.id, qtyReceived: 4 }],
    });
  });

  it('shows the loss before saving', async () => {
    await openSheet();

    await enterQuantity(4);

    expect(await screen.findByText(/^1 unit will be recorded as lost/)).toBeOnTheScreen();
  });

  it('accepts 0', async () => {
    const { api, pressButton } = await openSheet();

    await enterQuantity(0);
    await pressButton('Confirm 0 of 5 arrived');

    expect(api.getRequests('confirmTransfer')[0]?.body?.lines).toEqual([
      { lineId: gloves.id, qtyReceived: 0 },
    ]);
  });

  it('refuses more than was sent', async () => {
    await openSheet();

    await enterQuantity(6);

    expect(await screen.findByText('Only 5 sent')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm all arrived' })).toBeDisabled();
  });

  it('keeps the quantities after a failure', async () => {
    const { api, pressButton } = await openSheet();
    api.failNextRequest('confirmTransfer', 'timeout');
    await enterQuantity(4);

    await pressButton('Confirm 4 of 5 arrived');

    expect(await screen.findByText('The server took too long to answer')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('4')).toBeOnTheScreen();
  });
});
