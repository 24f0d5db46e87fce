import { randomUUID } from 'node:crypto';

import type {
  Category,
  Location,
  Me,
  Member,
  Organization,
  StockLevel,
} from '@/services/api/generated';
import { zScreen } from '@/services/api/generated/zod.gen';
import type { OperationId } from '@/services/api/OperationId';

import { OPERATION_IDS } from './operations';

export const DEFAULT_LOCATION_ID = '00000000-0000-4000-8000-000000000001';

export function buildOrganization(overrides: Partial<Organization> = {}): Organization {
  return {
    id: randomUUID(),
    name: 'Lakeside Dental',
    currency: 'USD',
    currencyDigits: 2,
    timeZone: 'America/Chicago',
    createdAt: '2026-01-05T15:00:00Z',
    ...overrides,
  };
}

/** An owner who may call every operation except `deniedActions`. */
export function buildMe(member: Partial<Member> = {}, deniedActions: OperationId[] = []): Me {
  const user = { id: randomUUID(), email: 'dana@example.com', displayName: 'Dana Whitfield' };
  const organization = buildOrganization();
  return {
    user,
    organization,
    member: {
      ...user,
      id: randomUUID(),
      userId: user.id,
      orgId: organization.id,
      role: 'owner',
      locationIds: [DEFAULT_LOCATION_ID],
      screens: zScreen.options,
      homeScreen: 'dashboard',
      permissions: ['manageUsers'],
      active: true,
      ...member,
    },
    allowedActions: OPERATION_IDS.filter((operationId) => !deniedActions.includes(operationId)),
  };
}

/** The default location, or a new one when `overrides` has a name. */
export function buildLocation(overrides: Partial<Location> = {}): Location {
  return {
    id: overrides.name ? randomUUID() : DEFAULT_LOCATION_ID,
    name: 'Downtown',
    type: 'clinic',
    address: '',
    archived: false,
    isAssigned: true,
    ...overrides,
  };
}

export function buildCategory(overrides: Partial<Category> = {}): Category {
  return {
    id: randomUUID(),
    name: 'Gloves',
    icon: 'gloves',
    archived: false,
    productCount: 0,
    ...overrides,
  };
}

export function buildStockLevel(overrides: Partial<StockLevel> = {}): StockLevel {
  const { locationId = DEFAULT_LOCATION_ID, variantId = randomUUID() } = overrides;
  return {
    id: `${locationId}#${variantId}`,
    locationId,
    locationName: 'Downtown',
    variantId,
    productId: randomUUID(),
    productName: 'Nitrile gloves',
    variantName: 'M',
    sku: 'GLV-NIT-M',
    unit: 'box',
    onHand: 12,
    reorderThreshold: 10,
    isLow: false,
    value: '174.00',
    archived: false,
    version: 1,
    updatedAt: '2026-01-07T15:41:00Z',
    ...overrides,
  };
}
