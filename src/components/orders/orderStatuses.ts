import type { OrderStatus } from '@/services/api/generated';

export const openStatuses: OrderStatus[] = [
  'draft',
  'submitted',
  'approved',
  'sent',
  'partially_received',
  'received',
];

const sentStatuses: OrderStatus[] = ['sent', 'partially_received', 'received', 'reconciled'];

/** True once the vendor has the order, which is when received quantities have a meaning. */
export const hasBeenSent = (status: OrderStatus) => sentStatuses.includes(status);

/** True while goods can still arrive, which is when the expected date has a meaning. */
export const isAwaitingGoods = (status: OrderStatus) =>
  status !== 'received' && openStatuses.includes(status);
