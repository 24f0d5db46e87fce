import { randomUUID } from 'node:crypto';

import type { TimelineEvent, Transfer, TransferLine } from '@/services/api/generated';

import { DEFAULT_LOCATION_ID } from './builders';

export function buildTransferLine(overrides: Partial<TransferLine> = {}): TransferLine {
  return {
    id: randomUUID(),
    variantId: randomUUID(),
    productName: 'Nitrile gloves',
    variantName: 'M',
    sku: 'GLV-NIT-M',
    unit: 'box',
    qtyRequested: 5,
    qtySent: 5,
    qtyReceived: null,
    available: 12,
    ...overrides,
  };
}

export function buildTransferEvent(
  action: string,
  memberName: string,
  reason?: string,
): TimelineEvent {
  return { action, memberName, reason, at: '2026-01-07T15:41:00Z' };
}

/** A request from the default location to Riverside, which the member may approve. */
export function buildTransfer(overrides: Partial<Transfer> = {}): Transfer {
  const { lines = [buildTransferLine()] } = overrides;
  return {
    id: randomUUID(),
    refNo: 'TR-000001',
    status: 'requested',
    fromLocationId: DEFAULT_LOCATION_ID,
    fromLocationName: 'Downtown',
    toLocationId: randomUUID(),
    toLocationName: 'Riverside',
    requestedBy: randomUUID(),
    requestedByName: 'Sam Okafor',
    createdAt: '2026-01-07T15:41:00Z',
    updatedAt: '2026-01-07T15:41:00Z',
    lineCount: lines.length,
    firstItemName: 'Nitrile gloves, M',
    totalSent: lines.reduce((sum, line) => sum + line.qtySent, 0),
    version: 1,
    allowedActions: ['approve', 'reject', 'cancel'],
    nextAction: 'approve',
    note: '',
    lines,
    timeline: [buildTransferEvent('requested', 'Sam Okafor')],
    ...overrides,
  };
}

export function buildApprovedTransfer(overrides: Partial<Transfer> = {}): Transfer {
  return buildTransfer({
    status: 'approved',
    version: 2,
    allowedActions: ['dispatch', 'cancel'],
    nextAction: 'dispatch',
    ...overrides,
  });
}

export function buildDispatchedTransfer(overrides: Partial<Transfer> = {}): Transfer {
  return buildTransfer({
    status: 'in_transit',
    version: 3,
    allowedActions: ['confirm'],
    nextAction: 'confirm',
    ...overrides,
  });
}
