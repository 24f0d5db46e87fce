import type { OrderStatus, PurchaseOrder } from '@/services/api/generated';

import { getPage, getRow } from '../helpers';
import { buildOrder } from '../orderBuilders';
import type { FakeRows } from '../rows';
import type { FakeHandlers } from '../types';

function insertDraft(rows: FakeRows): PurchaseOrder {
  const refNo = `PO-${String(rows.orders.length + 1).padStart(6, '0')}`;
  const draft = buildOrder({ refNo, allowedActions: ['edit', 'submit'], nextAction: 'submit' });
  rows.orders = [draft, ...rows.orders];
  return draft;
}

function updateOrder(rows: FakeRows, id: string, changes: Partial<PurchaseOrder> = {}) {
  const order = getRow(rows.orders, id);
  const updatedOrder = { ...order, ...changes, version: order.version + 1 };
  rows.orders = rows.orders.map((row) => (row.id === id ? updatedOrder : row));
  return updatedOrder;
}

const createStatusHandler =
  (status: OrderStatus) =>
  ({ path }: { path: { id: string } }, rows: FakeRows) =>
    updateOrder(rows, path.id, { status, allowedActions: ['copy'], nextAction: undefined });

export const orderHandlers: FakeHandlers = {
  listPurchaseOrders: ({ query }, rows) =>
    getPage(
      rows.orders.filter(
        (order) =>
          (!query.locationId || order.locationId === query.locationId) &&
          (!query.status || query.status.includes(order.status)) &&
          (!query.overdue || order.isOverdue) &&
          `${order.refNo} ${order.vendorName}`.includes(query.search ?? ''),
      ),
      query,
    ),

  getOrderSummary: (_request, rows) => ({
    openCount: rows.orders.length,
    overdueCount: rows.orders.filter(({ isOverdue }) => isOverdue).length,
    statusCounts: [],
    tasks: [],
  }),

  getPurchaseOrder: ({ path }, rows) => getRow(rows.orders, path.id),
  createPurchaseOrder: (_request, rows) => insertDraft(rows),
  copyPurchaseOrder: (_request, rows) => insertDraft(rows),
  addToDraftOrder: (_request, rows) => insertDraft(rows),
  updatePurchaseOrder: ({ path }, rows) => updateOrder(rows, path.id),
  setOrderExpectedDate: ({ path, body }, rows) =>
    updateOrder(rows, path.id, { expectedDate: body.expectedDate ?? undefined }),

  submitPurchaseOrder: createStatusHandler('submitted'),
  approvePurchaseOrder: createStatusHandler('approved'),
  rejectPurchaseOrder: createStatusHandler('rejected'),
  sendPurchaseOrder: createStatusHandler('sent'),
  cancelPurchaseOrder: createStatusHandler('cancelled'),
  receivePurchaseOrder: createStatusHandler('received'),
  reconcilePurchaseOrder: createStatusHandler('reconciled'),

  createOrderPdfLink: ({ path }) => ({
    path: `/downloads/${path.id}`,
    expiresAt: '2027-01-11T15:05:00Z',
  }),
};
