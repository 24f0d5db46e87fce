import { defineConfig } from '@playwright/test';

import { createConfig } from './support/createConfig';

// Every test runs at phone size. The main flows and the shell run at tablet size too, and the rest
// on request, which keeps CI within 25 minutes on two cores.
const TABLET_TESTS = /acceptance check|an invitee joins|password reset|shell\.spec/;

export default defineConfig(createConfig({ seedsDemo: false }), {
  testMatch: '*.spec.ts',
  // Every test has its own organization.
  fullyParallel: true,
  workers: 2,
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  projects: [{ name: 'tablet', grep: process.env.E2E_ALL_SIZES ? undefined : TABLET_TESTS }],
});
