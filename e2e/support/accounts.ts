import { randomUUID } from 'node:crypto';

import {
  createOrganization,
  listLocations,
  type Member,
  type SessionToken,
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
  Pick<Member, 'displayName' | 'role' | 'locationIds' | 'screens' | 'homeScreen'>
>;

const createApiClient = (token?: string) =>
  createClient({ baseURL: API_URL, auth: token, throwOnError: true });

export const createCredentials = () => ({
  email: `${randomUUID().slice(0, 8)}@example.com`,
  password: 'correct-horse-battery',
});

/** Signs up a user who has no organization. */
export async function createUser(): Promise<Account> {
  const credentials = createCredentials();
  const { data } = await signUp({
    client: createApiClient(),
    body: { ...credentials, displayName: 'Dana Whitfield' },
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

/** Adds a member to the owner's organization: by default, staff at the first location. */
export async function createMember(owner: Owner, grants: MemberGrants = {}): Promise<Account> {
  const credentials = createCredentials();
  const { data } = await owner.client.post<{ 201: SessionToken }, unknown, true>({
    url: '/dev/members',
    security: [{ scheme: 'bearer', type: 'http' }],
    body: {
      ...credentials,
      displayName: 'Sam Okafor',
      role: 'staff',
      locationIds: [owner.locationId],
      screens: ['dashboard', 'alerts', 'inventory', 'catalog', 'activity'],
      homeScreen: grants.screens?.[0] ?? 'inventory',
      ...grants,
    },
  });
  return { ...credentials, token: data.token, client: createApiClient(data.token) };
}

/** Signs in to the demo organization, which only the screenshot run seeds. */
export async function getDemoAccount(role: keyof typeof DEMO_EMAILS): Promise<Account> {
  const credentials = { email: DEMO_EMAILS[role], password: DEMO_PASSWORD };
  const { data } = await signIn({ client: createApiClient(), body: credentials });
  return { ...credentials, token: data.token, client: createApiClient(data.token) };
}
