import { t } from 'i18next';

import type { ActivityEntry } from '@/services/api/generated';
import { buildActivityEntry } from '@dev/fake-api/dashboardBuilders';

import { describeInvitation } from './describeInvitation';
import { describeMember } from './describeMember';
import { describeOrganization } from './describeOrganization';
import type { Describer } from './describer';

const formatters = { formatNumber: String, formatUnitCost: String };

function getLines(describer: Describer, overrides: Partial<ActivityEntry>) {
  const description = describer(buildActivityEntry(overrides), { t, formatters });
  return [description?.sentence, ...(description?.details ?? [])].filter(Boolean);
}

it('describes changed grants as additions and removals', () => {
  const lines = getLines(describeMember, {
    action: 'updated',
    entityName: 'Sam',
    before: { role: 'staff', screens: ['dashboard', 'inventory'], permissions: [] },
    after: {
      role: 'manager',
      screens: ['inventory', 'purchase_orders'],
      permissions: ['manageUsers'],
    },
  });

  expect(lines).toEqual([
    "Changed Sam's access",
    'Role Staff → Manager',
    'Screens added: Purchase orders',
    'Screens removed: Dashboard',
    'Permissions added: Manage users',
  ]);
});

it('describes a changed name', () => {
  const lines = getLines(describeMember, {
    action: 'updated',
    before: { displayName: 'Sam' },
    after: { displayName: 'Samira' },
  });

  expect(lines).toEqual(['Changed their name', 'Name Sam → Samira']);
});

it("lists an invitation's grants", () => {
  const lines = getLines(describeInvitation, {
    action: 'created',
    entityName: 'jo@example.com',
    before: undefined,
    after: { role: 'staff', locations: ['Downtown', 'Uptown'], permissions: [] },
  });

  expect(lines).toEqual(['Invited jo@example.com', 'Role: Staff', 'Locations: Downtown, Uptown']);
});

it('describes a changed time zone', () => {
  const lines = getLines(describeOrganization, {
    action: 'updated',
    before: { timeZone: 'America/Chicago' },
    after: { timeZone: 'America/New_York' },
  });

  expect(lines).toContain('Time zone America/Chicago → America/New York');
});

it('names the endpoint of a removed accounting connection', () => {
  const lines = getLines(describeOrganization, {
    action: 'accounting_disconnected',
    before: { endpointHost: 'books.example.com' },
    after: undefined,
  });

  expect(lines).toEqual([
    'Disconnected the accounting system',
    'Endpoint books.example.com → none',
  ]);
});
