import { randomUUID } from 'node:crypto';

import type { ActivityEntry, Badges, Dashboard, StockTotals } from '@/services/api/generated';

import { DEFAULT_LOCATION_ID } from './builders';

export function buildActivityEntry(overrides: Partial<ActivityEntry> = {}): ActivityEntry {
  return {
    id: randomUUID(),
    at: '2026-01-07T15:41:00Z',
    memberId: randomUUID(),
    memberName: 'Sam Reyes',
    entityType: 'stock_level',
    entityId: randomUUID(),
    entityName: 'Nitrile gloves, M',
    action: 'adjusted',
    before: { onHand: 12 },
    after: { onHand: 9 },
    reason: 'used',
    locationNames: ['Downtown'],
    ...overrides,
  };
}

export function buildDashboard(overrides: Partial<Dashboard> = {}): Dashboard {
  const totals: StockTotals = {
    itemCount: 214,
    unitCount: 2304,
    value: '11902.40',
    lowStockCount: 7,
    outOfStockCount: 2,
  };
  return {
    hasProducts: true,
    stock: {
      totals,
      locations: [{ locationId: DEFAULT_LOCATION_ID, locationName: 'Downtown', totals }],
    },
    orders: { openCount: 0, overdueCount: 0, statusCounts: [], tasks: [] },
    transfers: {
      pendingCount: 0,
      statusCounts: [],
      tasks: [],
      inTransitUnitCount: 0,
      inTransitValue: '0.00',
    },
    activeAlertCount: 5,
    recentActivity: [],
    ...overrides,
  };
}

export function buildBadges(overrides: Partial<Badges> = {}): Badges {
  return {
    activeAlertCount: 0,
    orderTaskCount: 0,
    transferTaskCount: 0,
    failedJournalEntryCount: 0,
    ...overrides,
  };
}
