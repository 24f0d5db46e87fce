import { execFileSync } from 'node:child_process';

import { EXPORT_DIRECTORY, REPOSITORY_DIRECTORY } from './environment';

execFileSync(
  'npx',
  ['expo', 'export', '--platform', 'web', '--output-dir', EXPORT_DIRECTORY, 'dev/preview'],
  {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  },
);
