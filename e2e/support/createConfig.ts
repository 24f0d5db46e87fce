import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import {
  API_URL,
  EXPORT_DIRECTORY,
  findChromium,
  getDatabaseUrl,
  PORTS,
  PREVIEW_URL,
  REPOSITORY_DIRECTORY,
  RUN_DIRECTORY,
} from './environment';

const STARTUP_TIMEOUT_MS = 600_000;

/** Runs the static export of the preview against the development server on an empty database. */
export function createConfig({ seedsDemo }: { seedsDemo: boolean }): PlaywrightTestConfig {
  const databaseName = `parwell_${seedsDemo ? 'screenshots' : 'e2e'}_${PORTS.server}`;
  const dropCommand = `npx tsx e2e/support/dropDatabase.ts ${databaseName} && `;
  const exportCommand = 'npm run export:preview && ';

  return {
    outputDir: path.join(RUN_DIRECTORY, 'results'),
    reporter: 'list',
    forbidOnly: Boolean(process.env.CI),
    timeout: 60_000,
    expect: { timeout: 10_000 },
    use: {
      baseURL: PREVIEW_URL,
      locale: 'en-US',
      timezoneId: 'America/Chicago',
      hasTouch: true,
      screenshot: 'only-on-failure',
      launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
    },
    projects: [
      { name: 'tablet', use: { viewport: { width: 1194, height: 834 } } },
      { name: 'phone', use: { viewport: { width: 390, height: 844 } } },
    ],
    webServer: [
      {
        name: 'server',
        command: `${process.env.E2E_KEEP_DATABASE ? '' : dropCommand}npm run dev:server`,
        cwd: REPOSITORY_DIRECTORY,
        env: {
          PORT: String(PORTS.server),
          DATABASE_URL: getDatabaseUrl(databaseName),
          SEED_DEMO: String(seedsDemo),
        },
        url: `${API_URL}/readyz`,
        timeout: STARTUP_TIMEOUT_MS,
      },
      {
        name: 'preview',
        command:
          (process.env.E2E_SKIP_EXPORT ? '' : exportCommand) +
          `npx serve --single --no-clipboard --listen tcp://127.0.0.1:${PORTS.preview} "${EXPORT_DIRECTORY}"`,
        cwd: REPOSITORY_DIRECTORY,
        env: { NO_UPDATE_CHECK: '1' },
        url: PREVIEW_URL,
        timeout: STARTUP_TIMEOUT_MS,
      },
    ],
  };
}
