import type {
  Transfer,
  TransferAction,
  TransferInput,
  TransferStatus,
} from '@/services/api/generated';

import { getPage, getRow } from '../helpers';
import type { FakeRows } from '../rows';
import { buildTransfer, buildTransferLine } from '../transferBuilders';
import type { FakeHandlers } from '../types';

function insertTransfer(rows: FakeRows, input: TransferInput, status: TransferStatus): Transfer {
  const transfer = buildTransfer({
    status,
    fromLocationName: getRow(rows.locations, input.fromLocationId).name,
    toLocationName: getRow(rows.locations, input.toLocationId).name,
    lines: input.lines.map(({ variantId, quantity }) =>
      buildTransferLine({ variantId, qtyRequested: quantity, qtySent: quantity }),
    ),
  });
  rows.transfers = [transfer, ...rows.transfers];
  return transfer;
}

function setStatus(
  rows: FakeRows,
  id: string,
  status: TransferStatus,
  nextAction?: TransferAction,
) {
  const transfer = getRow(rows.transfers, id);
  const allowedActions = nextAction ? [nextAction] : [];
  const updated = {
    ...transfer,
    status,
    nextAction,
    allowedActions,
    version: transfer.version + 1,
  };
  rows.transfers = rows.transfers.map((row) => (row === transfer ? updated : row));
  return updated;
}

export const transferHandlers: FakeHandlers = {
  listTransfers: ({ query }, rows) =>
    getPage(
      rows.transfers.filter(
        ({ refNo, status }) =>
          refNo.includes(query.search ?? '') && (query.status?.includes(status) ?? true),
      ),
      query,
    ),

  getTransfer: ({ path }, rows) => getRow(rows.transfers, path.id),
  createTransfer: ({ body }, rows) => insertTransfer(rows, body, 'requested'),
  sendTransferNow: ({ body }, rows) => insertTransfer(rows, body, 'in_transit'),
  approveTransfer: ({ path }, rows) => setStatus(rows, path.id, 'approved', 'dispatch'),
  rejectTransfer: ({ path }, rows) => setStatus(rows, path.id, 'rejected'),
  dispatchTransfer: ({ path }, rows) => setStatus(rows, path.id, 'in_transit', 'confirm'),
  confirmTransfer: ({ path }, rows) => setStatus(rows, path.id, 'completed'),
  cancelTransfer: ({ path }, rows) => setStatus(rows, path.id, 'cancelled'),
};
