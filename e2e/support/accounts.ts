import { randomUUID } from 'node:crypto';

import {
  acceptInvitation,
  createInvitation,
  createOrganization,
  listLocations,
  type Member,
  signIn,
  signUp,
} from '@/services/api/generated';
import { type Client, createClient } from '@/services/api/generated/client';
import { DEMO_EMAILS, DEMO_PASSWORD } from '@dev/demoLogins';

import { API_URL } from './environment';

export interface Account {
  email: string;
  password: string;
  token: string;
  /** Pass it to a generated function to call the API as this account. */
  client: Client;
}

export interface Owner extends Account {
  /** The first location, named Downtown. */
  locationId: string;
}

export type MemberGrants = Partial<
  Pick<
    Member,
    'displayName' | 'email' | 'role' | 'locationIds' | 'screens' | 'homeScreen' | 'permissions'
  >
>;

const createApiClient = (token?: string) =>
  createClient({ baseURL: API_URL, auth: token, throwOnError: true });

export const createCredentials = () => ({
  email: `${randomUUID().slice(0, 8)}@example.com`,
  password: 'correct-horse-battery',
});

/** Signs up a user who has no organization. */
export async function createUser({
  email = createCredentials().email,
  displayName = 'Dana Whitfield',
} = {}): Promise<Account> {
  const credentials = { ...createCredentials(), email };
  const { data } = await signUp({
    client: createApiClient(),
    body: { ...credentials, displayName },
  });
  return { ...credentials, token: data.token, client: createApiClient(data.token) };
}

export async function createOwner(): Promise<Owner> {
  const user = await createUser();
  await createOrganization({
    client: user.client,
    body: {
      name: 'Lakeside Dental',
      currency: 'USD',
      timeZone: 'America/Chicago',
      firstLocation: { name: 'Downtown', type: 'clinic' },
    },
  });
  const [location] = (await listLocations({ client: user.client })).data.items;
  if (!location) throw new Error(`the organization of ${user.email} has no location`);
  return { ...user, locationId: location.id };
}

/** Invites an address: by default a new one, as staff at the first location. */
export async function inviteMember(owner: Owner, grants: Omit<MemberGrants, 'displayName'> = {}) {
  const { data: invitation } = await createInvitation({
    client: owner.client,
    body: {
      email: createCredentials().email,
      role: 'staff',
      locationIds: [owner.locationId],
      screens: ['dashboard', 'alerts', 'inventory', 'catalog', 'activity'],
      homeScreen: grants.screens?.[0] ?? 'inventory',
      ...grants,
    },
  });
  return invitation;
}

/** Adds a member to the owner's organization by invitation, with the defaults of `inviteMember`. */
export async function createMember(
  owner: Owner,
  { displayName = 'Sam Okafor', ...grants }: MemberGrants = {},
): Promise<Account & { memberId: string }> {
  const { email, code } = await inviteMember(owner, grants);
  const user = await createUser({ email, displayName });
  const { data: member } = await acceptInvitation({ client: user.client, body: { code } });
  return { ...user, memberId: member.id };
}

/** Signs in to the demo organization, which only the screenshot run seeds. */
export async function getDemoAccount(role: keyof typeof DEMO_EMAILS): Promise<Account> {
  const credentials = { email: DEMO_EMAILS[role], password: DEMO_PASSWORD };
  const { data } = await signIn({ client: createApiClient(), body: credentials });
  return { ...credentials, token: data.token, client: createApiClient(data.token) };
}
