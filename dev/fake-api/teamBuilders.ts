import { randomUUID } from 'node:crypto';

import type { GrantOptions, Invitation, Location, TeamMember } from '@/services/api/generated';
import { zScreen } from '@/services/api/generated/zod.gen';

import { DEFAULT_LOCATION_ID } from './builders';

export const FAKE_INVITATION_CODE = '7KQ4-M9XD-2HTB';

const buildStaffGrants = () =>
  ({
    role: 'staff',
    locationIds: [DEFAULT_LOCATION_ID],
    locationNames: ['Downtown'],
    screens: ['dashboard', 'inventory'],
    homeScreen: 'inventory',
    permissions: [],
  }) satisfies Partial<TeamMember>;

export function buildTeamMember(overrides: Partial<TeamMember> = {}): TeamMember {
  return {
    ...buildStaffGrants(),
    id: randomUUID(),
    orgId: randomUUID(),
    email: 'sam@example.com',
    displayName: 'Sam Okafor',
    active: true,
    version: 1,
    allowedActions: ['updateMember'],
    ...overrides,
  };
}

export function buildInvitation(overrides: Partial<Invitation> = {}): Invitation {
  return {
    ...buildStaffGrants(),
    id: randomUUID(),
    email: 'jo@example.com',
    status: 'pending',
    invitedByName: 'Dana Whitfield',
    sentAt: '2026-01-08T15:00:00Z',
    expiresAt: '2026-01-15T15:00:00Z',
    allowedActions: ['resendInvitation', 'revokeInvitation'],
    ...overrides,
  };
}

/** What an owner may grant. */
export function buildGrantOptions(locations: Location[]): GrantOptions {
  const screens = zScreen.exclude(['users']).options.map((screen) => ({ screen }));
  return {
    locations: locations.map(({ id, name }) => ({ id, name })),
    roles: [
      {
        role: 'staff',
        screens,
        permissions: [],
        defaultScreens: ['alerts', 'inventory'],
        defaultHomeScreen: 'inventory',
        defaultPermissions: [],
      },
      {
        role: 'manager',
        screens: [...screens, { screen: 'users', requiredPermission: 'manageUsers' }],
        permissions: ['manageUsers'],
        defaultScreens: ['dashboard', 'inventory', 'vendors', 'users'],
        defaultHomeScreen: 'dashboard',
        defaultPermissions: ['manageUsers'],
      },
    ],
  };
}
