import { randomUUID } from 'node:crypto';

import type { Alert, StockLevel, StockMovement } from '@/services/api/generated';

export function buildStockMovement(overrides: Partial<StockMovement> = {}): StockMovement {
  return {
    id: randomUUID(),
    quantity: -3,
    value: '-43.50',
    onHandAfter: 12,
    reason: 'used',
    note: '',
    sourceType: 'adjustment',
    sourceId: randomUUID(),
    sourceLabel: '',
    memberName: 'Sam Okafor',
    at: '2026-01-07T15:41:00Z',
    isReversal: false,
    isReversed: false,
    allowedActions: [],
    ...overrides,
  };
}

export function buildAlert(stockLevel: StockLevel): Alert {
  return {
    id: randomUUID(),
    stockLevelId: stockLevel.id,
    state: 'active',
    raisedAt: '2026-01-07T15:41:00Z',
    stockLevel,
  };
}
