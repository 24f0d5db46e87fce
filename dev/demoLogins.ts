/** The accounts that the development server seeds. */
export const DEMO_EMAILS = {
  owner: 'owner@parwell.test',
  manager: 'manager@parwell.test',
  staff: 'staff@parwell.test',
} as const;

export const DEMO_PASSWORD = 'parwell-demo';
