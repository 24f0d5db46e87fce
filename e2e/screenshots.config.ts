import { defineConfig } from '@playwright/test';

import { createConfig } from './support/createConfig';

export default defineConfig(createConfig({ seedsDemo: true }), {
  testDir: 'screenshots',
  testMatch: '*.ts',
  // The files share the demo organization.
  workers: 1,
});
