import { defineConfig } from '@playwright/test';

import { createConfig } from './support/createConfig';

export default defineConfig(createConfig({ seedsDemo: false }), {
  testMatch: '*.spec.ts',
  // Every test has its own organization.
  fullyParallel: true,
});
